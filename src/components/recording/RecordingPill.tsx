import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordingDot } from './RecordingStatus';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useHasGpsSignal } from '../../hooks/useLiveSpeed';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { radius, spacing, touchTarget } from '../../theme';
import type { DriveStats } from '../../types/drive';
import { formatDistances, formatDuration, formatQuantity } from '../../utils/format';
import { Card, Icon, Text, Touchable } from '../ui';

interface RecordingPillProps {
  stats: DriveStats;
  onExpand: () => void;
}

/** The pill shares its row with the speed badge. */
const MAX_FONT_SCALE = 1.15;

/** The collapsed recording overlay. */
export function RecordingPill({ stats, onExpand }: RecordingPillProps): ReactElement {
  const hasGpsSignal = useHasGpsSignal();
  const isCompact = useIsCompactLayout();
  const [distance, secondaryDistance] = formatDistances(stats.distanceM, useSpeedUnit());
  const title = formatQuantity(distance);
  const details = [secondaryDistance, formatDuration(stats.durationS)]
    .map(formatQuantity)
    .join(' · ');
  const subtitle = hasGpsSignal ? details : messages.recordingControls.waitingForGps;

  return (
    <Touchable
      aria-label={messages.recordingControls.expand}
      aria-valuetext={`${title}, ${subtitle}`}
      onPress={onExpand}
    >
      <Card variant="floating" style={[styles.pill, isCompact && styles.compactPill]}>
        <RecordingDot />
        <View>
          <Text
            variant={isCompact ? 'body' : 'subtitle'}
            weight="bold"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            variant="small"
            color={hasGpsSignal ? 'onSurfaceVariant' : 'warning'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-up" size={18} color="onSurfaceVariant" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touchTarget.driving,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compactPill: {
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  },
});
