import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { common, log } = messages;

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
];

export const logScenarios: Scenario[] = [
  { steps },
  {
    initialUrl: '/drive/unknown',
    steps: [{ name: 'summary-not-found', expectedText: log.summary.notFound.title }],
  },
];
