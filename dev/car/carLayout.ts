import { spacing } from '../../src/theme';

export const CAR_WIDTH = 800;
export const CAR_HEIGHT = 480;
export const CAR_MARGIN = spacing.lg;
/** The bottom margin leaves room for the map's attribution. */
export const CAR_BOTTOM_MARGIN = spacing.xl;
/** Width of the left column: guidance, estimates and lists. */
export const SIDE_PANEL_WIDTH = 360;
