import type {Coordinates} from '../../models/coordinates';

/** One reading of the sensors. Distances are horizontal. */
export type Aim = {
  position: Coordinates;
  accuracyM: number;
  /** From true north. */
  headingDeg: number;
  /** Negative below the horizon. */
  pitchDeg: number;
  eyeHeightM: number;
  /** Distance to a detected wall or a depth sample. */
  measuredDistanceM: number | null;
  /** The slider's distance; null in Auto. */
  manualDistanceM: number | null;
};
