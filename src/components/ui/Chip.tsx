import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { radius, spacing } from '../../theme';

interface ChipProps {
  icon: IconName;
  label: string;
  trailingIcon?: IconName;
}

export function Chip({ icon, label, trailingIcon }: ChipProps): ReactElement {
  const palette = usePalette();

  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: palette.primaryContainer, borderColor: palette.primary },
      ]}
    >
      <Icon name={icon} size={16} color="primaryLabel" />
      <Text variant="caption" weight="semibold" color="primaryLabel" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color="primaryLabel" />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
