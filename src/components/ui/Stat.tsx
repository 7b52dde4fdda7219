import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { QuantityText } from './QuantityText';
import type { FontWeight, TextVariant } from '../../theme';
import type { Quantity } from '../../types/quantity';
import { formatQuantity } from '../../utils/format';

interface StatProps {
  label: string;
  quantity: Quantity;
  icon?: IconName;
  variant?: TextVariant;
  weight?: FontWeight;
  style?: StyleProp<ViewStyle>;
}

/** A value under its label, read by screen readers as `label: value`. */
export function Stat({ label, quantity, icon, variant, weight, style }: StatProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${formatQuantity(quantity)}`}
      style={[styles.stat, style]}
    >
      <View style={styles.labelRow}>
        {icon && <Icon name={icon} size={16} color="primaryLabel" />}
        <Label numberOfLines={1} style={styles.label}>
          {label}
        </Label>
      </View>
      <QuantityText quantity={quantity} variant={variant} weight={weight} />
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
