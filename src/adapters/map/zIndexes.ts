/** Android draws overlays by these values. iOS draws them in the order of their last update. */
export const Z_INDEXES = { tiles: 1, casing: 2, line: 3, topMarker: 100 };
