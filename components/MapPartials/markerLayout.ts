export const MARKER_ANCHORS = {
  center: {x: 0.5, y: 0.5},
  bottom: {x: 0.5, y: 1},
  bottomLeft: {x: 0, y: 1},
  bottomRight: {x: 1, y: 1},
};

/** The user's marker is lowest because on Android its transparent box takes presses. */
export const MARKER_Z_INDEXES = {user: 1, memo: 2, bookmark: 3, emphasized: 4};
