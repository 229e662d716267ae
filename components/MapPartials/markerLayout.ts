export const MARKER_ANCHORS = {
  center: {x: 0.5, y: 0.5},
  bottom: {x: 0.5, y: 1},
  bottomLeft: {x: 0, y: 1},
  bottomRight: {x: 1, y: 1},
};

/** The user's marker is lowest because on Android its transparent box takes presses. */
export const MARKER_Z_INDEXES = {
  user: 1,
  memo: 2,
  cluster: 3,
  bookmark: 4,
  emphasized: 5,
};

export const MARKER_SHADOW = '0px 1px 3px rgba(7, 18, 52, 0.35)';
/** Keeps MARKER_SHADOW inside the marker's layout box. */
export const MARKER_SHADOW_MARGIN = 4;
