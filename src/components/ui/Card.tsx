import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { type ColorName, getFloatingShadow, radius, spacing } from '../../theme';

/** `inset` is for use inside another card or a sheet, and `floating` over the map. */
type CardVariant = 'outlined' | 'accent' | 'inset' | 'floating';

interface CardProps extends ViewProps {
  variant?: CardVariant;
}

const VARIANT_COLORS: Record<CardVariant, { fill: ColorName; border: ColorName }> = {
  outlined: { fill: 'surface', border: 'outline' },
  floating: { fill: 'surface', border: 'outline' },
  accent: { fill: 'primaryContainer', border: 'primaryOutline' },
  inset: { fill: 'surfaceVariant', border: 'surfaceVariant' },
};

export function Card({ variant = 'outlined', style, ...viewProps }: CardProps): ReactElement {
  const palette = usePalette();
  const { fill, border } = VARIANT_COLORS[variant];

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        variant === 'inset' && styles.inset,
        variant === 'floating' && { boxShadow: getFloatingShadow(palette.shadow) },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
  inset: { paddingVertical: spacing.md, borderRadius: radius.button },
});
