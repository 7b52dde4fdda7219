import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import {
  type ColorName,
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
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
