import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsShortLayout } from '../../contexts/CompactLayoutContext';
import { MILESTONES } from '../../domain/navigation';
import { messages } from '../../i18n';
import { fixedColors, radius, spacing } from '../../theme';
import { Text } from '../ui';

interface TrackingProgressProps {
  percent: number;
}

const MARK_SIZE = 12;

export function TrackingProgress({ percent }: TrackingProgressProps): ReactElement {
  const palette = usePalette();
  const isShort = useIsShortLayout();
  const reachedColors = { backgroundColor: palette.onFill, borderColor: palette.primary };
  const pendingColors = { backgroundColor: palette.surface, borderColor: palette.onSurfaceVariant };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={messages.navigation.routeProgress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <View style={[styles.track, { backgroundColor: palette.outline }]}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
        {MILESTONES.map((milestone) => (
          <View
            key={milestone}
            style={[
              styles.mark,
              { left: `${milestone}%` },
              percent >= milestone ? reachedColors : pendingColors,
            ]}
          />
        ))}
      </View>
      <Text
        variant={isShort ? 'small' : 'body'}
        weight="bold"
        color="primaryLabel"
        align="right"
        style={styles.percent}
      >
        {messages.navigation.percent(percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, height: 6, justifyContent: 'center', borderRadius: radius.pill },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: fixedColors.primary },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  percent: { minWidth: 36 },
});
