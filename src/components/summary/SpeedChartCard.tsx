import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPEED_AXIS_WIDTH, SpeedPlot } from './SpeedPlot';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import type { Drive } from '../../types/drive';
import { convertSpeed, formatDuration } from '../../utils/format';
import { Card, Icon, Label, Text } from '../ui';

const TIME_TICK_FRACTIONS = [0, 0.5, 1];

export function SpeedChartCard({ drive }: { drive: Drive }): ReactElement {
  const speedUnit = useSpeedUnit();
  const { summary } = messages.log;

  if (drive.speedProfileKmh.length < 2) {
    return (
      <Card style={[styles.card, styles.emptyCard]}>
        <Icon name="analytics-outline" size={28} color="onSurfaceVariant" />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {summary.noSpeedProfile}
        </Text>
      </Card>
    );
  }

  return (
    <Card accessible role="img" aria-label={summary.speedChart} style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <Label>{summary.speed}</Label>
        <Text variant="small" color="onSurfaceVariant">
          {messages.common.speedUnits[speedUnit]}
        </Text>
      </View>
      <SpeedPlot
        speeds={drive.speedProfileKmh.map((speedKmh) => convertSpeed(speedKmh, speedUnit))}
      />
      <View style={[styles.row, styles.timeAxis]}>
        {TIME_TICK_FRACTIONS.map((fraction) => (
          <Text key={fraction} variant="small" weight="regular" color="onSurfaceVariant">
            {formatDuration(drive.durationS * fraction).value}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: 280, paddingVertical: spacing.md },
  emptyCard: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  header: { marginBottom: spacing.xs },
  timeAxis: { marginRight: SPEED_AXIS_WIDTH },
});
