import { messages } from '../../../src/i18n';
import type { Scenario, Step } from '../scenario';

const { common, recording, recordingControls } = messages;

const steps: Step[] = [
  {
    name: 'recording-background-permission',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Permission', 'While using');
      await phone.pressButton(recordingControls.record);
    },
    expectedText: recordingControls.backgroundPermission.title,
    area: 'dialog',
  },
  {
    name: 'recording-while-using-warning',
    action: (app) => app.dialog.pressButton(common.notNow),
    expectedText: recordingControls.lockWarning,
  },
  {
    name: 'recording-zero-to-hundred-ready',
    action: (app) => app.panel.selectOption('Permission', 'Always'),
    expectedText: recordingControls.zeroToHundred.ready,
  },
  {
    name: 'recording-discarded-toast',
    action: (app) => app.phone.pressButton(recordingControls.stop),
    expectedText: recording.discarded.tooShort,
  },
  {
    name: 'recording-zero-to-hundred-timing',
    action: async (app) => {
      await app.startRecording();
      await app.phone.getText(recording.discarded.tooShort).waitFor({ state: 'hidden' });
      await app.panel.pressButton('Launch 0–100');
    },
    expectedText: recordingControls.zeroToHundred.timing,
  },
  { name: 'recording-zero-to-hundred-best', expectedText: /^Best \d/ },
  {
    name: 'recording-expanded-on-map',
    action: (app) => app.fastForwardUntil(app.phone.getRecordedDistance()),
    expectedText: recordingControls.elapsed,
  },
  {
    name: 'recording-waiting-for-gps',
    action: (app) => app.panel.setSwitch('GPS signal', false),
    expectedText: recordingControls.waitingForGps,
  },
  {
    name: 'recording-no-signal',
    action: (app) => app.setTimeScale(20),
    expectedText: recording.warnings.noSignal.title,
  },
  {
    name: 'recording-not-stored',
    action: async ({ panel }) => {
      await panel.setSwitch('Storage works', false);
      await panel.setSwitch('GPS signal', true);
    },
    expectedText: recording.warnings.notStored,
  },
  {
    name: 'recording-save-failed',
    action: (app) => app.phone.pressButton(recordingControls.stop),
    expectedText: recording.warnings.saveFailed.title,
  },
  {
    name: 'recording-recovered-toast',
    action: (app) => app.launchApp(),
    expectedText: /^Recording was interrupted/,
  },
];

const forgottenStopSteps: Step[] = [
  {
    name: 'recording-on-search',
    action: async (app) => {
      await app.waitForFix();
      await app.startRecording();
      await app.panel.pressButton('Cruise the roads');
      await app.fastForwardUntil(app.phone.getRecordedDistance());
      await app.phone.pressButton('Where to?');
    },
    expectedText: recordingControls.recording,
  },
  {
    name: 'recording-on-log',
    action: async (app) => {
      await app.phone.pressButton(common.cancel);
      await app.panel.pressButton('Add sample drives');
      await app.openTab('Log');
    },
    expectedText: messages.log.stats.topSpeed,
  },
  {
    name: 'recording-forgotten-stop',
    action: async (app) => {
      await app.openTab('Map');
      await app.parkForOver15Minutes();
      await app.phone.pressButton(recordingControls.stop);
    },
    expectedText: recording.earlierEnd.title,
    area: 'dialog',
  },
];

export const recordingScenarios: Scenario[] = [{ steps }, { steps: forgottenStopSteps }];
