/**
 * The lowest zIndex of each group of shapes. Android draws overlays by these values. iOS draws them
 * in the order of their last update.
 */
export const Z_INDEXES = { tiles: 1, alternativeRoute: 10, route: 20, arrow: 30, topMarker: 100 };
