import {
  createLocalFrame,
  toCoordinates,
  type LocalFrame,
} from '../../domain/geo/localFrame';
import type {Coordinates} from '../../models/coordinates';

/** Where the phone is and where its camera points. `pitchDeg` is negative below the horizon. */
export type Pose = {
  position: Coordinates;
  headingDeg: number;
  pitchDeg: number;
};

export const EASTON_FRAME = createLocalFrame({lat: 51.4626, lng: -2.5626});
export const LANE_FRAME = createLocalFrame({lat: 51.4728, lng: -2.546});
export const TOKYO_FRAME = createLocalFrame({lat: 35.6818, lng: 139.7708});

const createPose = (
  frame: LocalFrame,
  east: number,
  north: number,
  headingDeg: number,
): Pose => ({
  position: toCoordinates(frame, {east, north}),
  headingDeg,
  pitchDeg: 0,
});

export const DEMO_POSES = {
  /** Outside number 14, aiming at the door of 17 Linden Street, 12.3 m away. */
  terrace: {position: EASTON_FRAME.origin, headingDeg: 50, pitchDeg: 0},
  /** Aims at the building between 24 and 28 Linden Street, which has no number. */
  unnumbered: createPose(EASTON_FRAME, 31.2, 6.5, 180),
  /** Aims at 7 Hazel Grove, which has no mapped entrance. */
  detached: createPose(EASTON_FRAME, 20, -117, 20),
  /** Aims at block 5 of Yaesu 1-chome, whose numbers are survey points. */
  tokyo: createPose(TOKYO_FRAME, 22, 37, 135),
  /** Aims at a house that the map data lacks. */
  unmapped: createPose(LANE_FRAME, -6, 2, 160),
} satisfies Record<string, Pose>;
