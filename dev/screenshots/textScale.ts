import { textVariants } from '../../src/theme/typography';

/** Excludes icons, the status bar, the panel and the car display. */
const APP_TEXT_SELECTOR =
  ":is([data-testid='phone-frame'], [aria-modal]) [style*='SourceSans3']:not([aria-hidden=true] *)";

/**
 * A browser has no system text size, so this scales the inline styles of the app's text. It also
 * scales text with `allowFontScaling={false}`, which has no attribute in the DOM.
 */
export function buildTextScaleCss(textScale: number): string {
  return Object.values(textVariants)
    .map(({ fontSize, lineHeight, maxFontScale }) => {
      const scale = Math.min(textScale, maxFontScale);
      const bySize = `${APP_TEXT_SELECTOR}[style*='font-size: ${fontSize}px']`;
      const byHeight = `[style*='line-height: ${lineHeight}px']`;
      // The more specific selector distinguishes variants that share a `fontSize`.
      return `${bySize}, ${bySize}${byHeight} { font-size: ${fontSize * scale}px !important }
        ${APP_TEXT_SELECTOR}${byHeight} { line-height: ${lineHeight * scale}px !important }`;
    })
    .join('\n');
}
