import { messages } from '../../../src/i18n';
import type { Scenario } from '../scenario';

const { app, common } = messages;

export const appScenarios: Scenario[] = [
  {
    initialUrl: '/?fault=database-hang',
    steps: [{ name: 'app-splash', expectedText: common.appName }],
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
