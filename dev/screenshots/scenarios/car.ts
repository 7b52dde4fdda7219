import { READY_PLAN_TEXT } from './destination';
import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { car, common, navigation, recordingControls, savedPlaces } = messages;

async function searchOnNetwork(app: AppDriver, condition: string, query: string): Promise<void> {
  await app.panel.selectOption('Network', condition);
  await app.car.typeQuery(query);
}

const steps: Step[] = [
  {
    name: 'car-subscribe-message',
    action: (app) => app.panel.setSwitch('Connect car', true),
    expectedText: car.lockedMessages.notSubscribed,
  },
  {
    name: 'car-idle-map',
    action: async (app) => {
      await app.panel.setSwitch('Has subscription', true);
      // The position marker is the only SVG on this screen.
      await app.car.root.locator('svg').first().waitFor();
    },
    expectedText: recordingControls.record,
  },
  {
    name: 'car-theme-list',
    action: (app) => app.car.pressButton(car.themes),
    expectedText: 'Midnight',
  },
  {
    name: 'car-search-offline',
    action: async (app) => {
      await app.car.pressButton(common.back);
      await app.car.pressButton(car.search.open);
      await searchOnNetwork(app, 'Offline', 'station');
    },
    expectedText: 'Search needs a connection',
  },
  {
    name: 'car-search-no-results',
    action: (app) => searchOnNetwork(app, 'Online', 'Xyzzyville'),
    expectedText: 'No places found',
  },
  {
    name: 'car-search-results',
    action: (app) => app.car.typeQuery('mar'),
    expectedText: car.search.results,
  },
  {
    name: 'car-destination-list',
    action: (app) => app.car.pressButton(/^mar/i),
    expectedText: READY_PLAN_TEXT,
  },
  {
    name: 'car-navigating',
    action: async (app, destination) => {
      await app.car.pressButton(common.back);
      await app.car.selectPlace(destination);
      await app.car.pressButton(car.go);
      await app.panel.pressButton('Drive the route');
    },
    expectedText: navigation.mute,
  },
  {
    name: 'car-themes-during-trip',
    action: (app) => app.car.pressButton(car.themes),
    expectedText: 'Midnight',
  },
  {
    name: 'car-search-during-trip',
    action: async (app) => {
      await app.car.pressButton(common.back);
      await app.car.pressButton(car.search.open);
      await app.car.typeQuery('mar');
    },
    expectedText: car.search.results,
  },
  {
    name: 'car-destinations-during-trip',
    action: (app) => app.car.selectPlace('Market'),
    expectedText: car.go,
  },
  {
    name: 'car-recording',
    action: async (app) => {
      await app.car.pressButton(common.back);
      await app.car.pressButton(common.back);
      await app.car.pressButton(recordingControls.record);
      await app.fastForwardUntil(app.car.getRecordedDistance());
    },
    expectedText: recordingControls.stop,
  },
  {
    name: 'car-summary-card',
    action: async (app) => {
      await app.panel.pressButton('Park the car');
      await app.car.pressButton(recordingControls.stop);
    },
    expectedText: car.recording.saved.title,
  },
  {
    name: 'car-recalculating',
    action: async (app) => {
      await app.car.pressButton(common.done);
      await app.panel.selectOption('Network', 'Slow');
      await app.panel.pressButton('Leave the route');
    },
    expectedText: navigation.recalculating,
  },
  {
    name: 'car-no-signal',
    action: (app) => app.panel.selectOption('Network', 'Offline'),
    expectedText: navigation.noSignal,
  },
];

const savedPlaceSteps: Step[] = [
  {
    name: 'car-saved-destination',
    action: async (app, destination) => {
      await app.panel.setSwitch('Has subscription', true);
      await app.panel.setSwitch('Connect car', true);
      await app.car.pressButton(car.search.open);
      await app.car.selectPlace(destination);
      await app.car.pressButton(savedPlaces.save);
    },
    expectedText: READY_PLAN_TEXT,
  },
  {
    name: 'car-edit-home',
    action: async (app, destination) => {
      await app.car.pressButton(common.back);
      await app.car.typeQuery('');
      await app.car.pressButton(savedPlaces.setPreset.home);
      await app.car.root.getByRole('searchbox').fill(destination);
      await app.car.pressButton(new RegExp(destination));
      await app.car.pressButton(savedPlaces.presets.home);
      await app.car.pressButton(savedPlaces.editPlace(savedPlaces.presets.home));
    },
    expectedText: savedPlaces.changeAddress,
  },
];

export const carScenarios: Scenario[] = [
  // `/log` has no map, so only the car's map is rendered.
  { initialUrl: '/log', steps: steps.map((step) => ({ ...step, area: 'car' })) },
  { initialUrl: '/log', steps: savedPlaceSteps.map((step) => ({ ...step, area: 'car' })) },
];
