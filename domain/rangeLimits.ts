/** The limits of every distance that the reticle shows, and of the distance slider. */
export const MIN_RANGE_M = 1;
export const MAX_RANGE_M = 100;
