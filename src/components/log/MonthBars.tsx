import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { spacing, textVariants } from '../../theme';
import { formatQuantity } from '../../utils/format';
import { formatMonth, formatShortMonth } from '../../utils/formatDate';
import { formatMonthDistance } from '../../utils/formatDrive';
import { listRecentMonthStartsMs } from '../../utils/months';
import { Text } from '../ui';

const MIN_BAR_HEIGHT = 3;

/** The distance of each of the last six months, with the current month highlighted. */
export function MonthBars({ todayMs }: { todayMs: number }): ReactElement {
  const palette = usePalette();
  const speedUnit = useSpeedUnit();
  const maxBarHeight = useIsCompactLayout() ? 32 : 52;
  const monthTotals = useAppStore('driveLog', (state) => state.monthTotals);
  const months = listRecentMonthStartsMs(todayMs).map((startMs) => ({
    startMs,
    distanceM: monthTotals.get(startMs)?.distanceM ?? 0,
  }));
  const maxDistanceM = Math.max(1, ...months.map(({ distanceM }) => distanceM));

  return (
    <View role="group" aria-label={messages.log.recentMonths} style={styles.bars}>
      {months.map(({ startMs, distanceM }, index) => {
        const isCurrent = index === months.length - 1;
        const textColor = isCurrent ? 'onSurface' : 'onSurfaceVariant';
        const distance = formatMonthDistance(distanceM, speedUnit);
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (maxBarHeight * distanceM) / maxDistanceM),
          backgroundColor: isCurrent ? palette.primaryLabel : palette.primaryOutline,
        };
        return (
          <View
            key={startMs}
            accessible
            role="img"
            aria-label={`${formatMonth(startMs)}: ${formatQuantity(distance)}`}
            style={styles.month}
          >
            <View style={[styles.plot, { height: maxBarHeight + textVariants.small.lineHeight }]}>
              {distanceM > 0 && (
                <Text variant="small" color={textColor} align="center" allowFontScaling={false}>
                  {distance.value}
                </Text>
              )}
              <View style={[styles.bar, barStyle]} />
            </View>
            <Text variant="small" weight="regular" color={textColor} align="center">
              {formatShortMonth(startMs)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: spacing.sm },
  month: { flex: 1, gap: spacing.xs },
  plot: { justifyContent: 'flex-end' },
  bar: { borderRadius: 6 },
});
