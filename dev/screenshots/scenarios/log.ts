import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { backup, common, log, settings } = messages;

const LONG_TITLE = 'Over the pass to the airport, and back by the coast road';

/** `index` counts the sample drives from the newest. */
async function openDrive({ phone }: AppDriver, index: number): Promise<void> {
  await phone.root.getByRole('button', { name: log.stats.topSpeed }).nth(index).click();
}

const steps: Step[] = [
  {
    name: 'log-load-failed',
    action: async (app) => {
      await app.waitForFix();
      await app.panel.setSwitch('Storage works', false);
      await app.openTab('Log');
    },
    expectedText: log.loadFailed.title,
  },
  {
    name: 'log-empty',
    action: async ({ panel, phone }) => {
      await panel.setSwitch('Storage works', true);
      await phone.pressButton(common.retry);
    },
    expectedText: log.empty,
  },
  {
    name: 'log-list',
    action: (app) => app.panel.pressButton('Add sample drives'),
    expectedText: log.stats.topSpeed,
  },
  {
    name: 'summary-personal-best',
    action: (app) => openDrive(app, 0),
    expectedText: log.summary.quickestZeroToHundred,
  },
  {
    name: 'summary-without-zero-to-hundred',
    action: async (app) => {
      await app.phone.pressButton(common.done);
      await openDrive(app, 1);
    },
    expectedText: log.summary.speedChart,
  },
  {
    name: 'summary-with-zero-to-hundred',
    action: async (app) => {
      await app.phone.pressButton(common.done);
      await openDrive(app, 2);
    },
    expectedText: log.summary.speedChart,
  },
  {
    name: 'summary-without-gps',
    action: async (app) => {
      await app.phone.pressButton(common.done);
      await openDrive(app, 3);
    },
    expectedText: log.summary.noSignal.body,
  },
  {
    name: 'summary-renaming',
    action: (app) => app.phone.pressButton(new RegExp(log.summary.rename)),
    expectedText: log.summary.rename,
    area: 'dialog',
  },
  {
    name: 'summary-long-title',
    action: async ({ dialog }) => {
      await dialog.root.getByLabel(log.summary.titleLabel).fill(LONG_TITLE);
      await dialog.pressButton(common.save);
      await dialog.root.waitFor({ state: 'hidden' });
    },
    expectedText: new RegExp(`^${LONG_TITLE}, ${log.summary.rename}`),
  },
  {
    name: 'log-clear-confirmation',
    action: async ({ phone }) => {
      await phone.pressButton(common.done);
      await phone.pressButton(log.clearHistory);
    },
    expectedText: log.clearDialog.title,
    area: 'dialog',
  },
  {
    name: 'log-swiped',
    action: async (app) => {
      await app.dialog.pressButton(common.cancel);
      const row = app.phone.getButton(new RegExp(log.stats.topSpeed));
      await row.dragTo(row, {
        sourcePosition: { x: 240, y: 40 },
        targetPosition: { x: 80, y: 40 },
        steps: 8,
      });
      await app.phone.getButton(log.delete).waitFor();
    },
    expectedText: log.delete,
  },
  {
    name: 'log-undo-toast',
    action: (app) => app.phone.pressButton(log.delete),
    expectedText: log.undo,
  },
  {
    name: 'log-mph',
    action: async (app) => {
      await app.phone.getButton(log.undo).waitFor({ state: 'hidden' });
      await app.openTab('Settings');
      await app.phone.selectOption(settings.speedUnit, common.speedUnits.mph);
      await app.openTab('Log');
      await app.phone.getText(log.stats.bestZeroToSixty).scrollIntoViewIfNeeded();
    },
    expectedText: log.stats.bestZeroToSixty,
  },
  { name: 'summary-mph', action: (app) => openDrive(app, 1), expectedText: log.stats.zeroToSixty },
  {
    name: 'log-exporting',
    action: async (app) => {
      await app.phone.pressButton(common.done);
      await app.pressWithTimersPaused(backup.exportLog);
    },
    expectedText: backup.exporting,
  },
];

const recordingInMph: Step = {
  name: 'recording-mph',
  action: async (app) => {
    await app.phone.selectOption(settings.speedUnit, common.speedUnits.mph);
    await app.openTab('Map');
    await app.waitForFix();
    await app.startRecording();
    await app.phone.waitForText(messages.recordingControls.zeroToHundred.ready);
    await app.panel.pressButton('Launch 0–100');
  },
  expectedText: /\d s · \d/,
};

export const logScenarios: Scenario[] = [
  { steps },
  { initialUrl: '/settings', steps: [recordingInMph] },
  {
    initialUrl: '/drive/unknown',
    steps: [{ name: 'summary-not-found', expectedText: log.summary.notFound.title }],
  },
];
