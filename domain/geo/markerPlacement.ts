import type {Coordinates} from '../../models/coordinates';
import type {Orientation} from '../../models/sensors';
import {createLocalFrame, toLocalPoint, type LocalFrame} from './localFrame';
import {getCameraAxes, type CameraAxes} from './orientation';
import {projectToScreen, type ScreenPoint, type Viewport} from './projection';

/** Computed once a frame and shared by all markers. */
export type ViewerPose = {
  axes: CameraAxes;
  /** Its origin is the viewer's position. */
  frame: LocalFrame;
  eyeHeightM: number;
  /** The clockwise rotation that keeps a marker upright in the world. */
  markerRotationRad: number;
};

/** `heightM` is above the ground, which is taken as level. GPS altitude is never used. */
export type MarkerAnchor = Coordinates & {heightM: number};

export const createViewerPose = (
  orientation: Orientation,
  position: Coordinates,
  eyeHeightM: number,
): ViewerPose => {
  'worklet';
  const axes = getCameraAxes(orientation);
  return {
    axes,
    frame: createLocalFrame(position),
    eyeHeightM,
    markerRotationRad: Math.atan2(axes.right.up, axes.up.up),
  };
};

/** Null behind the camera. */
export const getMarkerPlacement = (
  pose: ViewerPose,
  viewport: Viewport,
  anchor: MarkerAnchor,
): ScreenPoint | null => {
  'worklet';
  const {east, north} = toLocalPoint(pose.frame, anchor);
  return projectToScreen(
    pose.axes,
    viewport,
    east,
    north,
    anchor.heightM - pose.eyeHeightM,
  );
};
