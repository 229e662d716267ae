import type {ReactElement} from 'react';
import type {DerivedValue} from 'react-native-reanimated';
import type {MapCamera} from '../../domain/map/mapCamera';
import type {MapSize} from '../../domain/map/worldCamera';
import type {Coordinates} from '../../models/coordinates';

export type MapMarker = {
  /** Must change whenever `content` or `zIndex` does: Android draws a marker once. */
  key: string;
  position: Coordinates;
  /** Android clips whatever overflows its layout box, shadows included. */
  content: ReactElement;
  /** The point of `content` that lies on `position`, in fractions of its size. */
  anchor: {x: number; y: number};
  zIndex: number;
  /** Rotates `content` clockwise around its centre, without a render. */
  rotationDeg?: DerivedValue<number>;
  /** Absent for a marker that is not a control. `label` is the accessible name. */
  button?: {label: string; onPress(): void};
};

/** Implemented by the phone's map and by OutlineMap. Both fill their parent. */
export type MapSurfaceProps = {
  /** The size of the parent. */
  size: MapSize;
  /** The map animates to each new object, unless a gesture is in progress. */
  camera: MapCamera;
  markers: MapMarker[];
  isDark: boolean;
  /** Called when a gesture ends. Without it the map ignores gestures. */
  onCameraChange?(camera: MapCamera): void;
  /** Called when the map's tiles cannot be downloaded. */
  onTileError?(): void;
};
