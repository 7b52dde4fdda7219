import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../contexts/AppContext';
import { useIsCompactLayout, useIsLandscape } from '../../contexts/CompactLayoutContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { getEndedAt } from '../../services/recording/driveResult';
import { spacing } from '../../theme';
import type { Drive, FinalDriveStats } from '../../types/drive';
import { formatDistances, formatQuantity, formatSpeed, formatTravelTime } from '../../utils/format';
import { formatTimeOfDay } from '../../utils/formatDate';
import { Button, Card, Icon, IconTile, QuantityText, Text, Touchable } from '../ui';
import { DialogFrame } from '../ui/DialogFrame';

interface EarlierEndDialogProps {
  drive: Drive;
  earlierEnd: FinalDriveStats;
  onChosen: () => void;
}

const texts = messages.recording.earlierEnd;

/**
 * Offers both end times of a drive whose recording continued after parking. Closing it postpones
 * the choice.
 */
export function EarlierEndDialog({
  drive,
  earlierEnd,
  onChosen,
}: EarlierEndDialogProps): ReactElement {
  const { driveLogService, operatingSystem } = useApp();
  const isCompact = useIsCompactLayout();
  const isLandscape = useIsLandscape();
  const [isVisible, setIsVisible] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const parkedAt = formatTimeOfDay(
    getEndedAt(drive.startedAt, earlierEnd),
    operatingSystem.uses24HourClock(),
  );

  async function chooseEnd(stats: FinalDriveStats): Promise<void> {
    if (await driveLogService.chooseDriveEnd(drive, stats)) onChosen();
    else setHasFailed(true);
  }

  return (
    <DialogFrame isVisible={isVisible} onRequestClose={() => setIsVisible(false)}>
      {!isCompact && <IconTile icon="local-parking" />}
      <View style={styles.group}>
        <Text variant="title" role="heading">
          {texts.title}
        </Text>
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color={hasFailed ? 'error' : 'onSurfaceVariant'}
        >
          {hasFailed ? texts.failed : texts.body(parkedAt)}
        </Text>
      </View>
      <View style={[styles.group, isLandscape && styles.row]}>
        <EndOption
          label={texts.endAt(parkedAt)}
          stats={earlierEnd}
          variant="accent"
          onChoose={chooseEnd}
        />
        <EndOption label={texts.keepAll} stats={drive} variant="outlined" onChoose={chooseEnd} />
      </View>
      {hasFailed && (
        <Button
          label={messages.common.notNow}
          variant="tonal"
          onPress={() => setIsVisible(false)}
        />
      )}
    </DialogFrame>
  );
}

interface EndOptionProps {
  label: string;
  stats: FinalDriveStats;
  variant: 'accent' | 'outlined';
  onChoose: (stats: FinalDriveStats) => Promise<void>;
}

function EndOption({ label, stats, variant, onChoose }: EndOptionProps): ReactElement {
  const speedUnit = useSpeedUnit();
  const [distance, secondaryDistance] = formatDistances(stats.distanceM, speedUnit);
  const duration = formatTravelTime(stats.durationS);
  const average = texts.average(formatQuantity(formatSpeed(stats.avgSpeedKmh, speedUnit)));

  return (
    <Touchable onPress={() => void onChoose(stats)} style={styles.option}>
      <Card variant={variant} style={styles.card}>
        <View style={styles.heading}>
          <Text weight="semibold" color="primaryLabel" style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-forward" size={18} color="primaryLabel" />
        </View>
        <View style={styles.quantities}>
          <QuantityText quantity={duration} />
          <QuantityText quantity={distance} />
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {`${formatQuantity(secondaryDistance)} · ${average}`}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  option: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  quantities: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
