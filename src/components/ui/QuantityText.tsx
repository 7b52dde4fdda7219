import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';
import { type ColorName, type TextVariant, textVariants } from '../../theme';
import type { Quantity } from '../../types/quantity';

interface QuantityTextProps extends Omit<TextProps, 'children'> {
  quantity: Quantity;
  unitColor?: ColorName;
}

const UNIT_VARIANTS: Record<TextVariant, TextVariant> = {
  speed: 'subtitle',
  hero: 'title',
  display: 'title',
  headline: 'caption',
  title: 'caption',
  subtitle: 'caption',
  body: 'small',
  overlay: 'small',
  caption: 'small',
  small: 'small',
};

/** A value on one line with its smaller, muted unit. */
export function QuantityText({
  quantity,
  variant = 'title',
  unitColor = 'onSurfaceVariant',
  ...textProps
}: QuantityTextProps): ReactElement {
  // A nested line height applies to the whole line on a phone, so the unit keeps the value's.
  const { lineHeight } = textVariants[variant];

  return (
    <Text variant={variant} numberOfLines={1} {...textProps}>
      {quantity.unit === undefined ? quantity.value : `${quantity.value} `}
      {quantity.unit !== undefined && (
        <Text
          variant={UNIT_VARIANTS[variant]}
          weight="semibold"
          color={unitColor}
          maxFontSizeMultiplier={textProps.maxFontSizeMultiplier}
          style={{ lineHeight }}
        >
          {quantity.unit}
        </Text>
      )}
    </Text>
  );
}
