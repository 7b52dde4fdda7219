import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import type { Drive } from '../../types/drive';
import type { Quantity } from '../../types/quantity';
import { formatDuration, formatSpeed, formatRunTime } from '../../utils/format';
import { Card, type IconName, Stat } from '../ui';

interface GridStat {
  icon: IconName;
  label: string;
  quantity: Quantity;
}

/** From 10:00:00, the larger numerals do not fit a card on a small phone with large text. */
const LONG_DURATION_S = 10 * 3600;

export function StatGrid({ drive }: { drive: Drive }): ReactElement {
  const speedUnit = useSpeedUnit();
  const labels = messages.log.stats;
  const zeroToSixtyStat: GridStat = {
    icon: 'stopwatch-outline',
    label: labels.zeroToSixty,
    quantity: formatRunTime(drive.zeroToSixtyMphS),
  };
  const stats: GridStat[] = [
    {
      icon: 'speedometer-outline',
      label: labels.topSpeed,
      quantity: formatSpeed(drive.topSpeedKmh, speedUnit),
    },
    {
      icon: 'pulse-outline',
      label: labels.average,
      quantity: formatSpeed(drive.avgSpeedKmh, speedUnit),
    },
    {
      icon: 'stopwatch-outline',
      label: labels.zeroToHundred,
      quantity: formatRunTime(drive.zeroToHundredS),
    },
    ...(speedUnit === 'mph' ? [zeroToSixtyStat] : []),
    { icon: 'time-outline', label: labels.duration, quantity: formatDuration(drive.durationS) },
  ];

  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <Card key={stat.label} style={styles.card}>
          <Stat {...stat} variant={drive.durationS < LONG_DURATION_S ? 'headline' : 'title'} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md, paddingRight: 0 },
});
