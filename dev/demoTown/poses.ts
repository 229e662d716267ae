import type {Coordinates} from '../../models/coordinates';

/** Where the phone is and where its camera points. `pitchDeg` is negative below the horizon. */
export type Pose = {
  position: Coordinates;
  headingDeg: number;
  pitchDeg: number;
};

export const DEMO_POSES = {
  /** Aims at the door of 17 Linden Street, 12.3 m away. */
  terrace: {
    position: {lat: 51.4626, lng: -2.5626},
    headingDeg: 50,
    pitchDeg: 0,
  },
} satisfies Record<string, Pose>;
