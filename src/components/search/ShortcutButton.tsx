import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlaceIcon } from './placeIcons';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { radius, spacing, touchTarget } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface ShortcutButtonProps {
  category: string;
  label: string;
  onPress: () => void;
}

/** Five labels fit a width of 320 pt up to this text scale. */
const MAX_LABEL_SCALE = 1.15;

/** A round button in a row of equal buttons. */
export function ShortcutButton({ category, label, onPress }: ShortcutButtonProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, { backgroundColor: palette.primaryContainer }]}>
        <Icon name={getPlaceIcon({ category })} size={26} color="primaryLabel" />
      </View>
      <Text
        variant={isCompact ? 'small' : 'caption'}
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: touchTarget.driving - spacing.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
