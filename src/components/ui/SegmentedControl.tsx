import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { radius, spacing, touchTarget } from '../../theme';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const selectedColors = {
    backgroundColor: palette.primaryContainer,
    borderColor: palette.primary,
  };
  const unselectedColors = {
    backgroundColor: palette.surfaceVariant,
    borderColor: palette.surfaceVariant,
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected ? selectedColors : unselectedColors]}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'primaryLabel' : 'onSurfaceVariant'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: spacing.xs },
  segment: {
    minWidth: 48,
    minHeight: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.small,
    borderWidth: 1,
  },
});
