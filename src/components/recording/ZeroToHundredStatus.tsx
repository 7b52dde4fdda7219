import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import type { LiveDrive } from '../../stores/recordingState';
import { type ColorName, spacing } from '../../theme';
import type { DriveStats } from '../../types/drive';
import { formatQuantity, formatRunTime } from '../../utils/format';
import { Card, Icon, Label, Text } from '../ui';

type Phase = LiveDrive['zeroToHundredPhase'];

interface ZeroToHundredStatusProps {
  phase: Phase;
  stats: DriveStats;
}

const PHASE_COLORS: Record<Phase, ColorName> = {
  unarmed: 'primaryLabel',
  ready: 'success',
  timing: 'warning',
};

export function ZeroToHundredStatus({ phase, stats }: ZeroToHundredStatusProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const text = messages.recordingControls.zeroToHundred;
  const isMph = useSpeedUnit() === 'mph';
  const bestTimesS = isMph ? [stats.zeroToSixtyMphS, stats.zeroToHundredS] : [stats.zeroToHundredS];
  const hasBestTime = bestTimesS.some((timeS) => timeS !== null);
  const bestTimes = bestTimesS.map((timeS) => formatQuantity(formatRunTime(timeS))).join(' · ');

  return (
    <Card variant="inset" accessible style={styles.status}>
      {!isCompact && <Icon name="stopwatch-outline" color={PHASE_COLORS[phase]} />}
      <View style={styles.texts}>
        <Label numberOfLines={1}>{isMph ? text.labelWithMph : text.label}</Label>
        <View style={styles.values}>
          {phase !== 'unarmed' && (
            <Text weight="bold" color={PHASE_COLORS[phase]}>
              {text[phase]}
            </Text>
          )}
          {hasBestTime && (
            <Text weight="bold">{isMph && isCompact ? bestTimes : text.best(bestTimes)}</Text>
          )}
          {phase === 'unarmed' && !hasBestTime && (
            <Text color="onSurfaceVariant">{text.unarmed}</Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  texts: { flex: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
