import type { CarSnapshot } from './carSnapshot';
import { buildDestinationsTemplate } from './destinationsTemplate';
import { buildMapTemplate } from './mapTemplate';
import { buildPlaceEditorTemplate } from './placeEditorTemplate';
import { buildSearchTemplate } from './searchTemplate';
import { buildGuidance } from './tripPanels';
import { messages } from '../../i18n';
import { AUTO_THEME_ID, mapThemes } from '../../theme';
import type { CarGuidance, CarTemplate, CarThemesTemplate } from '../../types/car';

/** The template that a subscriber's car shows. */
export function buildCarTemplate(snapshot: CarSnapshot): CarTemplate {
  const { screen, placeEdit, recordingResult } = snapshot.view;
  const { plan } = snapshot.destination;
  // Only the map template can show an alert.
  if (recordingResult !== null) return buildMapTemplate(snapshot);
  if (placeEdit !== null) return addGuidance(buildPlaceEditorTemplate(placeEdit), snapshot);
  if (screen === 'search') return addGuidance(buildSearchTemplate(snapshot), snapshot);
  if (screen === 'themes') return addGuidance(buildThemesTemplate(snapshot), snapshot);
  if (screen === 'destinations' && plan !== null) {
    return addGuidance(buildDestinationsTemplate(plan, snapshot), snapshot);
  }
  return buildMapTemplate(snapshot);
}

function addGuidance<List>(
  list: List,
  snapshot: CarSnapshot,
): List & { guidance: CarGuidance | null } {
  const { trip } = snapshot.navigation;
  return { ...list, guidance: trip && buildGuidance(trip, snapshot) };
}

function buildThemesTemplate({ settings }: CarSnapshot): CarThemesTemplate {
  const themes = [
    { id: AUTO_THEME_ID, name: messages.settings.autoTheme.name },
    ...Object.values(mapThemes),
  ];
  return {
    kind: 'themes',
    title: messages.car.themes,
    rows: themes.map(({ id, name }) => ({
      themeId: id,
      title: name,
      action: { type: 'selectTheme', themeId: id },
    })),
    selectedIndex: themes.findIndex(({ id }) => id === settings.themeId),
  };
}
