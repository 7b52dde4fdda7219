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
    .flatMap(({ fontSize, lineHeight, maxFontScale }) =>
      Object.entries({ 'font-size': fontSize, 'line-height': lineHeight }).map(
        ([property, sizePx]) =>
          `${APP_TEXT_SELECTOR}[style*='${property}: ${sizePx}px'] {
            ${property}: ${sizePx * Math.min(textScale, maxFontScale)}px !important;
          }`,
      ),
    )
    .join('\n');
}
