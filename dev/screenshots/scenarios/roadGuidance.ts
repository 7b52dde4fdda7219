import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Point } from '../../servers/planarGeometry';
import { toCoordinate } from '../../servers/sampleTown/landmarks';
import { driveRouteUntil } from '../pausableTime';
import type { Scenario, Step } from '../scenario';

const { car, common, map, navigation, recording, recordingControls, search } = messages;

const LANES_LABEL = /^Use lane/;
const EXIT_BADGE = /^Exit \d/;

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
      await app.phone.root
        .getByLabel(/^Speed: [1-9]\d/)
        .last()
        .waitFor();
    },
    expectedText: `${map.speedLimit}: 50`,
  },
  {
    name: 'navigation-then',
    action: (app) => driveRouteUntil(app, app.phone.getText(navigation.then)),
    expectedText: new RegExp(`^${navigation.then}$`),
  },
  {
    name: 'navigation-limit-exceeded',
    action: (app) => app.panel.selectOption('Speed, km/h', '80'),
    expectedText: map.speedLimitExceeded,
  },
  {
    name: 'navigation-signpost',
    action: async (app) => {
      await app.panel.selectOption('Speed, km/h', '50');
      await driveRouteUntil(app, app.phone.getText(EXIT_BADGE));
      await app.panel.pressButton('Park the car');
    },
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
      await driveRouteUntil(app, app.phone.getText(navigation.positionEstimated));
    },
    expectedText: navigation.positionEstimated,
  },
  {
    name: 'navigation-arrived-while-recording',
    action: (app) => app.fastForwardUntil(app.phone.getText(navigation.arrived)),
    expectedText: navigation.stopRecording,
  },
];

/** Replays one fix a second, heading west at 3 m/s from `start`. */
async function replayWestboundTrace(app: AppDriver, start: Point): Promise<void> {
  const rows = Array.from({ length: 60 }, (_, index) => {
    const { lat, lon } = toCoordinate([start[0] - 3 * index, start[1]]);
    return [Date.now() + index * 1000, lat, lon, 11, 5, 270].join();
  });
  const buffer = Buffer.from(['ts,lat,lon,speedKmh,accuracyM,headingDeg', ...rows].join('\n'));
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.panel.pressButton('Replay a CSV trace');
  await (await fileChooser).setFiles({ name: 'trace.csv', mimeType: 'text/csv', buffer });
}

const uTurnStep: Step = {
  name: 'navigation-turn-round',
  action: async (app, destination) => {
    // The route leaves eastwards. With server errors, no reroute replaces it.
    await app.startTrip(destination);
    await app.panel.selectOption('Network', '5xx');
    await replayWestboundTrace(app, [0, 0]);
  },
  expectedText: navigation.uTurn,
};

/** This trip reaches 50% on High Street, 130 m before a turn that has lanes and a close successor. */
const allElementsStep: Step = {
  name: 'navigation-all-elements',
  action: async (app) => {
    await replayWestboundTrace(app, [-290, -45]);
    await app.phone.root.getByLabel('Speed: 11').waitFor();
    await app.launchApp();
    await app.waitForFix();
    await app.phone.pressButton(search.placeholder);
    const { lat, lon } = toCoordinate([160, -60]);
    await app.phone.typeQuery(`${lat}, ${lon}`);
    await app.phone.pressButton(new RegExp(navigation.droppedPin));
    await app.phone.setSwitch(navigation.trackRoute, true);
    await app.phone.pressButton(navigation.start);
    await app.startRecording();
    await driveRouteUntil(app, app.phone.getText(navigation.milestoneToast(50)));
  },
  expectedText: LANES_LABEL,
};

const recordingFailureSteps: Step[] = [
  {
    name: 'navigation-recording-not-stored',
    action: async ({ panel, phone }) => {
      await panel.pressButton('Park the car');
      await phone.getText(navigation.milestoneToast(50)).waitFor({ state: 'hidden' });
      await panel.setSwitch('Storage works', false);
    },
    expectedText: recording.warnings.notStored,
  },
  {
    name: 'navigation-recording-save-failed',
    action: async ({ phone }) => {
      await phone.pressButton(recordingControls.expand);
      await phone.pressButton(recordingControls.stop);
      await phone.waitForText(recording.warnings.saveFailed.title);
      await phone.pressButton(map.showDetails);
    },
    expectedText: map.hideDetails,
  },
];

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
      await driveRouteUntil(app, app.car.getText(EXIT_BADGE));
    },
    expectedText: EXIT_BADGE,
  },
  {
    name: 'car-tunnel',
    action: (app) => driveRouteUntil(app, app.car.getText(navigation.positionEstimated)),
    expectedText: navigation.positionEstimated,
  },
];

export const roadGuidanceScenarios: Scenario[] = [
  { steps: phoneSteps },
  { steps: [uTurnStep] },
  { steps: [allElementsStep, ...recordingFailureSteps] },
  { steps: [roadEndsStep] },
  { initialUrl: '/log', steps: carSteps.map((step) => ({ ...step, area: 'car' })) },
];
