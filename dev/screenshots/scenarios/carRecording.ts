import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { car, common, recording, recordingControls } = messages;

async function connectCar({ panel }: AppDriver): Promise<void> {
  await panel.setSwitch('Has subscription', true);
  await panel.setSwitch('Connect car', true);
}

async function recordCruise(app: AppDriver): Promise<void> {
  await app.car.pressButton(recordingControls.record);
  await app.panel.pressButton('Cruise the roads');
  await app.fastForwardUntil(app.car.getRecordedDistance());
}

const warningSteps: Step[] = [
  {
    name: 'car-location-unavailable',
    action: async (app) => {
      await connectCar(app);
      await app.panel.selectOption('Permission', 'Denied');
    },
    expectedText: car.locationBlocked.denied,
  },
  {
    name: 'car-recording-while-using-warning',
    action: async (app) => {
      await app.panel.selectOption('Permission', 'While using');
      await app.car.pressButton(recordingControls.record);
    },
    expectedText: car.recording.whileUsing,
  },
  {
    name: 'car-recording-discarded',
    action: (app) => app.car.pressButton(recordingControls.stop),
    expectedText: car.recording.discarded.tooShort.title,
  },
  {
    name: 'car-recording-no-signal',
    action: async (app) => {
      await app.car.pressButton(common.done);
      await app.panel.selectOption('Permission', 'Always');
      await recordCruise(app);
      await app.panel.setSwitch('GPS signal', false);
      await app.setTimeScale(20);
    },
    expectedText: recording.warnings.noSignal.title,
  },
  {
    name: 'car-recording-not-stored',
    action: async ({ panel }) => {
      await panel.setSwitch('Storage works', false);
      await panel.setSwitch('GPS signal', true);
    },
    expectedText: recording.warnings.notStored,
  },
  {
    name: 'car-recording-save-failed',
    action: (app) => app.car.pressButton(recordingControls.stop),
    expectedText: car.recording.saveFailed,
  },
];

const forgottenStopStep: Step = {
  name: 'car-recording-forgotten-stop',
  action: async (app) => {
    await connectCar(app);
    await recordCruise(app);
    await app.parkForOver15Minutes();
    await app.car.pressButton(recordingControls.stop);
  },
  expectedText: recording.earlierEnd.title,
  area: 'car',
};

export const carRecordingScenarios: Scenario[] = [
  { initialUrl: '/log', steps: warningSteps.map((step) => ({ ...step, area: 'car' })) },
  // Only the phone's Map screen shows how long the car has been stopped.
  { steps: [forgottenStopStep] },
];
