import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from './CarControls';
import { SIDE_PANEL_WIDTH } from './carLayout';
import { StatRow } from './StatRow';
import { ManeuverCard } from '../../src/components/navigation/ManeuverCard';
import { StatusCard } from '../../src/components/navigation/StatusCard';
import { TrackingProgress } from '../../src/components/navigation/TrackingProgress';
import { Card } from '../../src/components/ui';
import { radius, spacing } from '../../src/theme';
import type { CarGuidance, CarPanel, CarTrip } from '../../src/types/car';

export function GuidancePanel({ guidance }: { guidance: CarGuidance }): ReactElement {
  if (guidance.kind === 'status') {
    return (
      <>
        <StatusCard status={guidance.status} />
        {guidance.retryButton && <ActionButton button={guidance.retryButton} />}
      </>
    );
  }
  return (
    <ManeuverCard
      step={guidance.maneuver}
      thenStep={guidance.thenManeuver}
      lanes={guidance.lanes}
      drivingSide={guidance.maneuver.drivingSide}
      distance={guidance.formattedDistance}
    />
  );
}

export function EtaPanel({ etaPanel, percent }: CarTrip): ReactElement {
  return (
    <Card variant="floating" style={[styles.panel, styles.etaPanel]}>
      {percent !== null && <TrackingProgress percent={percent} />}
      <PanelContent {...etaPanel} />
    </Card>
  );
}

export function RecordingPanel(panel: CarPanel): ReactElement {
  if (panel.stats.length === 0) {
    return (
      <Card variant="floating" style={[styles.pill, styles.buttonCard]}>
        <ActionButton button={panel.button} style={styles.pill} />
      </Card>
    );
  }
  return (
    <Card variant="floating" style={[styles.panel, styles.recordingPanel]}>
      <PanelContent {...panel} />
    </Card>
  );
}

function PanelContent({ stats, button }: CarPanel): ReactElement {
  return (
    <View style={styles.row}>
      <StatRow stats={stats} isCompact style={styles.stats} />
      <ActionButton button={button} style={styles.panelButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  etaPanel: { marginTop: 'auto' },
  recordingPanel: { width: SIDE_PANEL_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stats: { flex: 1 },
  panelButton: { minWidth: 72, paddingHorizontal: spacing.md },
  pill: { borderRadius: radius.pill },
  buttonCard: { padding: 0, borderWidth: 0 },
});
