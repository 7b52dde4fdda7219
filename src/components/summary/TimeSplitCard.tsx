import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { messages } from '../../i18n';
import { fixedColors, radius, spacing } from '../../theme';
import type { Drive } from '../../types/drive';
import { formatDuration } from '../../utils/format';
import { Card, Stat } from '../ui';

const BAR_HEIGHT = 8;

/** Moving time against stoppage time. */
export function TimeSplitCard({ drive }: { drive: Drive }): ReactElement {
  const { movingS, stoppedS } = drive;
  const labels = messages.log.stats;

  return (
    <Card style={styles.card}>
      <View style={styles.bar}>
        {movingS > 0 && <View style={[styles.segment, styles.moving, { flexGrow: movingS }]} />}
        {stoppedS > 0 && <View style={[styles.segment, styles.stopped, { flexGrow: stoppedS }]} />}
      </View>
      <View style={styles.stats}>
        <Stat label={labels.moving} quantity={formatDuration(movingS)} />
        <Stat label={labels.stoppage} quantity={formatDuration(stoppedS)} style={styles.trailing} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: BAR_HEIGHT, flexBasis: BAR_HEIGHT, borderRadius: radius.pill },
  moving: { backgroundColor: fixedColors.primary },
  stopped: { backgroundColor: fixedColors.warningFill },
  stats: { flexDirection: 'row', justifyContent: 'space-between' },
  trailing: { alignItems: 'flex-end' },
});
