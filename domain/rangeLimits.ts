/** The limits of every distance that the reticle shows, and of the distance slider. */
export const MIN_RANGE_M = 1;
export const MAX_RANGE_M = 100;

/** Without the user's own tile, an unknown building can hide any address beyond this. */
export const MAX_RANGE_WITHOUT_OWN_TILE_M = 25;
