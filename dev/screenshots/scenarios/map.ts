import { messages } from '../../../src/i18n';
import type { Scenario, Step } from '../scenario';

const { map } = messages;

const steps: Step[] = [
  { name: 'map-following', action: (app) => app.waitForFix(), expectedText: map.recenter },
  {
    name: 'map-panned',
    action: (app) => app.dragMouse([0.7, 0.6], [0.45, 0.4]),
    expectedText: map.recenter,
  },
  {
    name: 'map-car-upgrade-prompt',
    action: (app) => app.panel.setSwitch('Connect car', true),
    expectedText: messages.app.carUpgrade.title,
  },
  {
    name: 'map-permission-explanation',
    action: async (app) => {
      await app.panel.selectOption('Permission', 'Ask');
      await app.launchApp();
    },
    expectedText: map.locationBlockers.undetermined.title,
  },
  {
    name: 'map-permission-denied',
    action: (app) => app.panel.selectOption('Permission', 'Denied'),
    expectedText: map.locationBlockers.denied.title,
  },
  {
    name: 'map-locating',
    action: async ({ panel }) => {
      await panel.setSwitch('GPS signal', false);
      await panel.selectOption('Permission', 'Always');
    },
    expectedText: map.locating,
  },
  {
    name: 'map-approximate-location',
    action: (app) => app.panel.setSwitch('Precise location', false),
    expectedText: map.locationBlockers.approximate.title,
  },
  {
    name: 'map-location-services-off',
    action: (app) => app.panel.setSwitch('Location services', false),
    expectedText: map.locationBlockers.servicesOff.title,
  },
  {
    name: 'map-tiles-unavailable',
    action: async (app) => {
      await app.panel.setSwitch('Location services', true);
      await app.panel.setSwitch('Precise location', true);
      // The theme previews are plain images, which the simulated network does not affect.
      await app.page.route('**/styles/v1/**', (route) => route.abort());
      await app.launchApp();
    },
    expectedText: map.tilesUnavailable,
  },
  {
    name: 'settings-themes-offline',
    action: (app) => app.openTab('Settings'),
    expectedText: messages.settings.sections.mapTheme,
  },
];

export const mapScenarios: Scenario[] = [{ steps }];
