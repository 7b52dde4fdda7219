import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import {
  type ColorName,
  FONT_LINE_HEIGHT_EM,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  textVariants,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to the weight of `variant`. */
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const palette = usePalette();
  const { fontSize, lineHeight, maxFontScale, weight: variantWeight } = textVariants[variant];
  const fontFamily = fontFamilies[weight ?? variantWeight];

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        { fontFamily, fontSize, lineHeight, color: palette[color], textAlign: align },
        Platform.OS === 'ios' && getBaselineCorrection(fontSize, lineHeight),
        style,
      ]}
      {...textProps}
    />
  );
}

/**
 * When `lineHeight` is below the font's own, iOS removes the difference from the top, which raises
 * large text and clips its accents. This centers the glyphs without changing the layout.
 */
function getBaselineCorrection(fontSize: number, lineHeight: number): TextStyle | null {
  const offset = (fontSize * FONT_LINE_HEIGHT_EM - lineHeight) / 2;
  return offset > 1 ? { paddingTop: offset, marginBottom: -offset } : null;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
