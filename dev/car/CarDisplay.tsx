import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CarActionContext } from './CarControls';
import { CAR_HEIGHT, CAR_MARGIN, CAR_WIDTH, SIDE_PANEL_WIDTH } from './carLayout';
import { CarMap } from './CarMap';
import { DestinationsView } from './DestinationsView';
import { MapOverlay } from './MapOverlay';
import { GuidancePanel } from './MapPanels';
import { MessageView } from './MessageView';
import type { OnScreenCarSurface } from './onScreenCarSurface';
import { PlaceEditorView } from './PlaceEditorView';
import { SearchView } from './SearchView';
import { ThemesView } from './ThemesView';
import { usePalette } from '../../src/contexts/ColorSchemeContext';
import { getFloatingShadow, radius, spacing } from '../../src/theme';
import type { CarTemplate } from '../../src/types/car';

interface CarDisplayProps {
  carSurface: OnScreenCarSurface;
  width: number;
}

/** Draws the current template on an 800×480 head unit, scaled to `width`. */
export function CarDisplay({ carSurface, width }: CarDisplayProps): ReactElement {
  const palette = usePalette();
  const template = useStore(carSurface.store, (state) => state.template);
  const scale = width / CAR_WIDTH;

  return (
    <View
      role="region"
      aria-label="Car display"
      style={[
        styles.frame,
        { width, height: CAR_HEIGHT * scale, boxShadow: getFloatingShadow(palette.shadow) },
      ]}
    >
      <View
        style={[styles.screen, { backgroundColor: palette.background, transform: [{ scale }] }]}
      >
        <CarActionContext value={(action) => carSurface.dispatchAction(action)}>
          {template === null || template.kind === 'message' ? (
            <MessageView text={template?.text} />
          ) : (
            <SubscriberView template={template} />
          )}
        </CarActionContext>
      </View>
    </View>
  );
}

/** The map stays mounted under every template of a subscriber, as a head unit's root view does. */
function SubscriberView({ template }: { template: CarTemplate }): ReactElement {
  return (
    <>
      <CarMap template={template} />
      {template.kind === 'map' && <MapOverlay {...template} />}
      {template.kind === 'search' && <SearchView {...template} />}
      {template.kind === 'destinations' && <DestinationsView {...template} />}
      {template.kind === 'placeEditor' && <PlaceEditorView {...template} />}
      {template.kind === 'themes' && <ThemesView {...template} />}
      {template.kind !== 'search' && 'guidance' in template && template.guidance && (
        <View style={styles.guidance}>
          <GuidancePanel guidance={template.guidance} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  guidance: {
    position: 'absolute',
    top: CAR_MARGIN,
    right: CAR_MARGIN,
    width: SIDE_PANEL_WIDTH,
    gap: spacing.sm,
  },
  screen: {
    position: 'absolute',
    width: CAR_WIDTH,
    height: CAR_HEIGHT,
    transformOrigin: 'top left',
  },
});
