import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAR_MARGIN, SIDE_PANEL_WIDTH } from './carLayout';
import { DrivingMap } from '../../src/components/map/DrivingMap';
import { MapAttribution } from '../../src/components/map/MapAttribution';
import { useAppStore } from '../../src/contexts/AppContext';
import type { Insets } from '../../src/domain/map/camera';
import { touchTarget } from '../../src/theme';
import type { CarTemplate } from '../../src/types/car';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SIDE_PANEL_INSETS = { ...NO_INSETS, left: CAR_MARGIN + SIDE_PANEL_WIDTH };
const TRIP_INSETS = { ...SIDE_PANEL_INSETS, right: CAR_MARGIN + touchTarget.driving, bottom: 112 };
/** Beside a list, the guidance panel covers the top of the map. */
const TRIP_LIST_INSETS = { ...SIDE_PANEL_INSETS, top: 192 };

export function CarMap({ template }: { template: CarTemplate }): ReactElement {
  const plan = useAppStore('destination', (state) => (showsPlan(template) ? state.plan : null));

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.map]}>
        <DrivingMap
          cameraMode={getCameraMode(template)}
          insets={getInsets(template)}
          plan={plan}
          isPaused={template.kind === 'search'}
        />
      </View>
      <View style={styles.attribution}>
        <MapAttribution />
      </View>
    </>
  );
}

function showsPlan({ kind }: CarTemplate): boolean {
  return kind === 'destinations' || kind === 'placeEditor';
}

function getCameraMode(template: CarTemplate): 'headingUp' | 'overview' {
  if (template.kind === 'map') return template.cameraMode;
  return showsPlan(template) ? 'overview' : 'headingUp';
}

function getInsets(template: CarTemplate): Insets {
  if (template.kind === 'message') return NO_INSETS;
  if (template.kind !== 'map') return template.guidance ? TRIP_LIST_INSETS : SIDE_PANEL_INSETS;
  return template.trip ? TRIP_INSETS : NO_INSETS;
}

const styles = StyleSheet.create({
  map: { pointerEvents: 'none' },
  attribution: { position: 'absolute', left: CAR_MARGIN, right: CAR_MARGIN, bottom: 2 },
});
