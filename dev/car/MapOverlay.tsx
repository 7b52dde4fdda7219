import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapButton } from './CarControls';
import { CAR_BOTTOM_MARGIN, CAR_MARGIN, SIDE_PANEL_WIDTH } from './carLayout';
import { AlertOverlay, NoticeCard } from './MapMessages';
import { EtaPanel, GuidancePanel, RecordingPanel } from './MapPanels';
import { SpeedBadge } from '../../src/components/map/SpeedBadge';
import { TunnelPill } from '../../src/components/navigation/TunnelPill';
import { spacing, touchTarget } from '../../src/theme';
import type { CarMapTemplate } from '../../src/types/car';

/** The panels and buttons that the map template draws over the map. */
export function MapOverlay({
  mapButtons,
  trip,
  recordingPanel,
  notice,
  alert,
}: CarMapTemplate): ReactElement {
  return (
    <>
      {trip && (
        <View style={styles.speed}>
          <SpeedBadge {...trip.speedReading} />
        </View>
      )}
      {alert ? (
        <AlertOverlay alert={alert} isBesideGuidance={trip !== null} />
      ) : (
        <View style={[styles.column, styles.rightColumn]}>
          {mapButtons.map((button) => (
            <MapButton key={button.action.type} {...button} />
          ))}
          <View style={styles.recordingPanel}>
            <RecordingPanel {...recordingPanel} />
          </View>
        </View>
      )}
      <View style={[styles.column, styles.leftColumn]}>
        {trip && <GuidancePanel guidance={trip.guidance} />}
        {trip?.isPositionEstimated && <TunnelPill />}
        {notice && !alert && <NoticeCard {...notice} />}
        {trip && <EtaPanel {...trip} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: CAR_MARGIN,
    bottom: CAR_BOTTOM_MARGIN,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  speed: {
    position: 'absolute',
    top: CAR_MARGIN + spacing.xl,
    right: CAR_MARGIN + touchTarget.driving + spacing.md,
  },
  leftColumn: { left: CAR_MARGIN, width: SIDE_PANEL_WIDTH },
  rightColumn: { right: CAR_MARGIN, alignItems: 'flex-end' },
  recordingPanel: { marginTop: 'auto' },
});
