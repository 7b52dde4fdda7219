import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { messages } from '../../i18n';
import type { LiveDrive } from '../../stores/recordingState';
import { type ColorName, spacing } from '../../theme';
import { formatQuantity, formatRunTime } from '../../utils/format';
import { Card, Icon, Label, Text } from '../ui';

type Phase = LiveDrive['zeroToHundredPhase'];

interface ZeroToHundredStatusProps {
  phase: Phase;
  bestTimeS: number | null;
}

const PHASE_COLORS: Record<Phase, ColorName> = {
  unarmed: 'primaryLabel',
  ready: 'success',
  timing: 'warning',
};

export function ZeroToHundredStatus({ phase, bestTimeS }: ZeroToHundredStatusProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const text = messages.recordingControls.zeroToHundred;

  return (
    <Card variant="inset" accessible style={styles.status}>
      {!isCompact && <Icon name="stopwatch-outline" color={PHASE_COLORS[phase]} />}
      <View style={styles.texts}>
        <Label numberOfLines={1}>{text.label}</Label>
        <View style={styles.values}>
          {phase !== 'unarmed' && (
            <Text weight="bold" color={PHASE_COLORS[phase]}>
              {text[phase]}
            </Text>
          )}
          {bestTimeS !== null && (
            <Text weight="bold">{text.best(formatQuantity(formatRunTime(bestTimeS)))}</Text>
          )}
          {phase === 'unarmed' && bestTimeS === null && (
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
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
