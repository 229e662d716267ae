import type {AddressPoint} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import type {LocalPoint} from '../geo/localFrame';
import type {Viewport} from '../geo/projection';

/** A dot at (`anchor`, `heightM`), a stem that rises from it, and a plate centred on the stem. */
export type Label = {
  point: AddressPoint;
  /** In the frame of the scene that the label was laid out for. */
  anchor: LocalPoint;
  /** Above the ground. */
  heightM: number;
  /** dp. */
  plateHeight: number;
  /** dp. */
  stemLength: number;
};

export type LabelView = {
  position: Coordinates;
  headingDeg: number;
  eyeHeightM: number;
  viewport: Viewport;
  radiusM: number;
  maxLabels: number;
  targetId: string | null;
  destinationId: string | null;
};
