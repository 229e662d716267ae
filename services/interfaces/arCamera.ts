import type {ComponentType, Ref} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {Coordinates} from '../../models/coordinates';
import type {DepthSample, Orientation} from '../../models/sensors';

export type CameraState =
  | {status: 'starting'}
  /** `focalLengthRatio` is the focal length over the long side of the frame. */
  | {status: 'running'; focalLengthRatio: number; hasTorch: boolean}
  | {status: 'failed'; reason: 'noCamera' | 'interrupted' | 'sessionError'};

export type TrackingState =
  | {status: 'waiting'}
  | {status: 'ok'}
  | {status: 'failed'; reason: 'noOrientation' | 'magneticDisturbance'};

export type CameraHandle = {
  /** URI of an upright image that, drawn with `cover`, matches the preview. Silent. */
  takeStill(): Promise<string>;
};

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  /** False stops the camera and the depth sensor. */
  isActive: boolean;
  isTorchOn: boolean;
  onStateChange(state: CameraState): void;
  /** A sparse grid, a few times a second. Never called without absolute depth. */
  onDepthSamples(samples: DepthSample[]): void;
};

export type OrientationSensorProps = {
  /** Receives each finite sample, unsmoothed. */
  orientation: SharedValue<Orientation | null>;
  /** Determines the magnetic declination. */
  position: Coordinates | null;
  onTrackingChange(state: TrackingState): void;
};

/** The only owner of the camera and of orientation. */
export type ArCamera = {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Renders nothing. The sensors run while it is mounted. */
  OrientationSensor: ComponentType<OrientationSensorProps>;
};
