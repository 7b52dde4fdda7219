export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const SCREEN_MARGIN = spacing.lg;

export const radius = { small: 8, button: 12, card: 16, sheet: 24, pill: 999 } as const;

export const touchTarget = { minimum: 44, driving: 56 } as const;

export const motionDurationMs = { short: 150, medium: 250 } as const;

export const routeLineWidth = { line: 9, casing: 13 } as const;

/** The `boxShadow` of anything that floats over the map or a screen. */
export function getFloatingShadow(shadowColor: string): string {
  return `0px 4px 16px ${shadowColor}`;
}

/** Upper bound on the width of a screen's content, which keeps lines readable in landscape. */
export const MAX_CONTENT_WIDTH = 600;
