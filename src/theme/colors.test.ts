import { describe, expect, it } from 'vitest';

import { type ColorName, palettes } from './colors';

/** WCAG 2 relative luminance of a `#rrggbb` color. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'] as const)('%s palette', (colorScheme) => {
  it.each<[ColorName, ColorName]>([
    ['onSurface', 'surfaceVariant'],
    ['onSurfaceVariant', 'surfaceVariant'],
    ['primaryLabel', 'surfaceVariant'],
    ['success', 'surfaceVariant'],
    ['warning', 'surface'],
    ['error', 'surface'],
    ['onFill', 'primaryFill'],
    ['onFill', 'errorFill'],
    ['onFill', 'successFill'],
    ['onWarningFill', 'warningFill'],
    ['onInverseSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
  ])('has a contrast ratio of at least 4.5 for %s on %s', (textColor, backgroundColor) => {
    const palette = palettes[colorScheme];
    expect(getContrastRatio(palette[textColor], palette[backgroundColor])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
