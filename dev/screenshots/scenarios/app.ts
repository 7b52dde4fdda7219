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
    initialUrl: '/?fault=map-error',
    steps: [{ name: 'app-error-boundary', expectedText: app.crash.title }],
  },
  { initialUrl: '/unknown', steps: [{ name: 'app-not-found', expectedText: app.notFound.title }] },
];
