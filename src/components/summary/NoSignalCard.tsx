import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { messages } from '../../i18n';
import { spacing } from '../../theme';
import type { Drive } from '../../types/drive';
import { formatQuantity, formatTravelTime } from '../../utils/format';
import { Card, IconTile, Text } from '../ui';

const MAX_UNREPORTED_NO_SIGNAL_S = 60;

export function NoSignalCard({ drive }: { drive: Drive }): ReactElement | null {
  if (drive.noSignalS <= MAX_UNREPORTED_NO_SIGNAL_S) return null;
  const { title, body } = messages.log.summary.noSignal;

  return (
    <Card accessible style={styles.card}>
      <IconTile icon="locate-outline" tone="warning" />
      <View style={styles.texts}>
        <Text weight="semibold">{title(formatQuantity(formatTravelTime(drive.noSignalS)))}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {body}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
