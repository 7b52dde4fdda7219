import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import { toCoordinate } from '../../servers/sampleTown/landmarks';
import type { Scenario, Step } from '../scenario';

const { car, common, map, navigation, recordingControls } = messages;

const LANES_LABEL = /^Use lane/;
const EXIT_BADGE = /^Exit \d/;

/** Parks the car once `text` is visible, so that the state lasts until the capture. */
async function driveUntil(app: AppDriver, area: 'phone' | 'car', text: RegExp): Promise<void> {
  await app.panel.selectOption('Speed, km/h', '50');
  await app.panel.pressButton('Drive the route');
  await app.setTimeScale(5);
  await app[area].waitForText(text);
  // `pressButton` waits for stable frames, during which the vehicle can pass the maneuver.
  await app.panel.getButton('Park the car').dispatchEvent('click');
  await app.setTimeScale(1);
}

// These states follow the sample town's first trip: lanes, a roundabout, an exit and a tunnel.
const phoneSteps: Step[] = [
  {
    name: 'destination-toll',
    action: (app, destination) => app.selectDestination(destination),
    expectedText: messages.destination.toll,
  },
  {
    name: 'navigation-lanes',
    action: async (app) => {
      await app.phone.setSwitch(navigation.trackRoute, true);
      await app.phone.pressButton(navigation.start);
    },
    expectedText: LANES_LABEL,
  },
  {
    name: 'navigation-speed-limit',
    action: async (app) => {
      await app.startRecording();
      await app.panel.pressButton('Drive the route');
      await app.fastForwardUntil(app.phone.getText('Bridge Street'));
    },
    expectedText: `${map.speedLimit}: 50`,
  },
  { name: 'navigation-then', expectedText: new RegExp(`^${navigation.then}$`) },
  {
    name: 'navigation-limit-exceeded',
    action: (app) => app.panel.selectOption('Speed, km/h', '80'),
    expectedText: map.speedLimitExceeded,
  },
  {
    name: 'navigation-signpost',
    action: (app) => driveUntil(app, 'phone', EXIT_BADGE),
    expectedText: EXIT_BADGE,
  },
  {
    name: 'navigation-step-list-with-signpost',
    action: (app) => app.phone.pressButton(navigation.steps),
    expectedText: common.close,
  },
  {
    name: 'navigation-tunnel',
    action: async (app) => {
      await app.phone.pressButton(common.close);
      await app.panel.pressButton('Drive the route');
      await app.fastForwardUntil(app.phone.getText(navigation.positionEstimated));
    },
    expectedText: navigation.positionEstimated,
  },
  {
    name: 'navigation-arrived-while-recording',
    action: (app) => app.fastForwardUntil(app.phone.getText(navigation.arrived)),
    expectedText: navigation.stopRecording,
  },
];

/** A CSV trace that leaves the town center westwards at 3 m/s. */
function buildWestboundTrace(): string {
  const rows = Array.from({ length: 60 }, (_, index) => {
    const { lat, lon } = toCoordinate([-3 * index, 0]);
    return [Date.now() + index * 1000, lat, lon, 11, 5, 270].join();
  });
  return ['ts,lat,lon,speedKmh,accuracyM,headingDeg', ...rows].join('\n');
}

const uTurnStep: Step = {
  name: 'navigation-turn-round',
  action: async (app, destination) => {
    // The route leaves eastwards. Offline, no reroute replaces it.
    await app.startTrip(destination);
    await app.panel.selectOption('Network', 'Offline');
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.panel.pressButton('Replay a CSV trace');
    const buffer = Buffer.from(buildWestboundTrace());
    await (await fileChooser).setFiles({ name: 'trace.csv', mimeType: 'text/csv', buffer });
  },
  expectedText: navigation.uTurn,
};

const roadEndsStep: Step = {
  name: 'navigation-road-ends-short',
  action: async (app) => {
    await app.waitForFix();
    await app.zoomMapOut(3);
    await app.dropPin([0.85, 0.3]);
    await app.phone.pressButton(navigation.start);
    await app.panel.pressButton('Drive the route');
    await app.setTimeScale(20);
  },
  expectedText: navigation.roadEnds,
};

const carSteps: Step[] = [
  {
    name: 'car-lanes-and-turn-arrow',
    action: async (app, destination) => {
      await app.panel.setSwitch('Has subscription', true);
      await app.panel.setSwitch('Connect car', true);
      await app.car.pressButton(car.search.open);
      await app.car.selectPlace(destination);
      await app.car.pressButton(car.go);
    },
    expectedText: LANES_LABEL,
  },
  {
    name: 'car-signpost',
    action: async (app) => {
      await app.car.pressButton(recordingControls.record);
      await driveUntil(app, 'car', EXIT_BADGE);
    },
    expectedText: EXIT_BADGE,
  },
  {
    name: 'car-tunnel',
    action: async (app) => {
      await app.panel.pressButton('Drive the route');
      await app.fastForwardUntil(app.car.getText(navigation.positionEstimated));
    },
    expectedText: navigation.positionEstimated,
  },
];

export const roadGuidanceScenarios: Scenario[] = [
  { steps: phoneSteps },
  { steps: [uTurnStep] },
  { steps: [roadEndsStep] },
  { initialUrl: '/log', steps: carSteps.map((step) => ({ ...step, area: 'car' })) },
];
