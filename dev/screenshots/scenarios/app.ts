import { messages } from '../../../src/i18n';
import type { Scenario } from '../scenario';

const { app } = messages;

/** The splash screen has no text of its own. */
const STATUS_BAR_TIME = /^\d+:\d\d$/;

export const appScenarios: Scenario[] = [
  {
    initialUrl: '/?fault=database-hang',
    steps: [
      {
        name: 'app-splash',
        action: ({ phone }) => phone.root.locator('img[src*=splash]').waitFor(),
        expectedText: STATUS_BAR_TIME,
      },
    ],
  },
  {
    initialUrl: '/?fault=database-error',
    steps: [{ name: 'app-database-failed', expectedText: app.startupFailed.title }],
  },
  {
    steps: [
      {
        name: 'app-database-damaged',
        action: async (driver) => {
          await driver.panel.pressButton('Add sample drives');
          await driver.openTab('Log');
          await driver.phone.waitForText(messages.log.stats.topSpeed);
          await driver.launchApp('/?fault=database-damaged');
        },
        expectedText: app.databaseDamaged.title,
      },
      {
        name: 'app-database-repaired',
        action: ({ phone }) => phone.pressButton(app.databaseDamaged.action),
        expectedText: /^\d+ drives recovered$/,
        area: 'dialog',
      },
      {
        name: 'app-database-too-new',
        action: (driver) => driver.launchApp('/?fault=database-too-new'),
        expectedText: app.databaseTooNew.title,
      },
    ],
  },
  {
    initialUrl: '/?fault=map-error',
    steps: [{ name: 'app-error-boundary', expectedText: app.crash.title }],
  },
  { initialUrl: '/unknown', steps: [{ name: 'app-not-found', expectedText: app.notFound.title }] },
];
