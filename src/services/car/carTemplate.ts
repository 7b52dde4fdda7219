import type { CarSnapshot } from './carSnapshot';
import { buildDestinationsTemplate } from './destinationsTemplate';
import { buildMapTemplate } from './mapTemplate';
import { buildSearchTemplate } from './searchTemplate';
import { messages } from '../../i18n';
import { AUTO_THEME_ID, mapThemes } from '../../theme';
import type { CarTemplate, CarThemesTemplate } from '../../types/car';

/** The template that a subscriber's car shows. */
export function buildCarTemplate(snapshot: CarSnapshot): CarTemplate {
  const { screen, recordingResult } = snapshot.view;
  const { plan } = snapshot.destination;
  // Only the map template can show an alert.
  if (recordingResult !== null) return buildMapTemplate(snapshot);
  if (screen === 'search') return buildSearchTemplate(snapshot);
  if (screen === 'themes') return buildThemesTemplate(snapshot.settings.themeId);
  if (screen === 'destinations' && plan !== null) return buildDestinationsTemplate(plan, snapshot);
  return buildMapTemplate(snapshot);
}

function buildThemesTemplate(selectedThemeId: string): CarThemesTemplate {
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
    selectedIndex: themes.findIndex(({ id }) => id === selectedThemeId),
  };
}
