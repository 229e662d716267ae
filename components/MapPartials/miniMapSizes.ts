/** Side of the square mini-map in dp, for each value of `settings.miniMapSize`. */
export const MINI_MAP_SIZES = {S: 84, M: 104, L: 140};
