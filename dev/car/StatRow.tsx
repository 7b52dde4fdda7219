import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Stat, Text } from '../../src/components/ui';
import { spacing, type TextVariant } from '../../src/theme';
import type { CarStat } from '../../src/types/car';
import { formatQuantity } from '../../src/utils/format';

interface StatRowProps {
  stats: CarStat[];
  variant?: TextVariant;
  /** Puts a secondary quantity beside its value instead of under it. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatRow({ stats, variant, isCompact = false, style }: StatRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {stats.map(({ label, quantity, secondaryQuantity }) => (
        <View key={label} style={[styles.stat, isCompact && styles.compactStat]}>
          <Stat label={label} quantity={quantity} variant={variant} />
          {secondaryQuantity && (
            <Text
              variant="caption"
              weight="semibold"
              color="onSurfaceVariant"
              style={styles.secondary}
            >
              {formatQuantity(secondaryQuantity)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flexGrow: 1, flexShrink: 1 },
  compactStat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  // Aligns its baseline with the larger value's.
  secondary: { marginBottom: 3 },
});
