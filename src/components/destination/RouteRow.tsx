import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteTags } from './RouteTags';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { radius, spacing } from '../../theme';
import type { RouteSummary } from '../../types/routeSummary';
import { formatQuantity } from '../../utils/format';
import { QuantityText, Text, Touchable } from '../ui';

interface RouteRowProps extends RouteSummary {
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a route choice. A compact row has its tags under the time, to widen the texts. */
export function RouteRow({
  time,
  title,
  subtitle,
  tags,
  isSelected,
  onPress,
}: RouteRowProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();
  const colors = isSelected
    ? { backgroundColor: palette.primaryContainer, borderColor: palette.primary }
    : { borderColor: palette.outline };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatQuantity(time), title, subtitle, ...tags].join(', ')}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compactRow, colors]}
    >
      <View style={isCompact ? styles.compactTime : styles.time}>
        <QuantityText
          quantity={time}
          variant={isCompact ? 'subtitle' : 'title'}
          weight="bold"
          color={isSelected ? 'primaryLabel' : 'onSurface'}
          unitColor={isSelected ? 'primaryLabel' : 'onSurfaceVariant'}
        />
        {isCompact && <RouteTags tags={tags} />}
      </View>
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      {!isCompact && <RouteTags tags={tags} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  compactRow: { paddingVertical: 3 },
  time: { minWidth: 72 },
  compactTime: { minWidth: 54, alignItems: 'flex-start' },
  texts: { flex: 1 },
});
