import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { common, search } = messages;

/** The start of many names, in the sample town and in most real regions. */
const COMMON_QUERY = 'mar';

async function searchOnNetwork(app: AppDriver, condition: string, query: string): Promise<void> {
  await app.panel.selectOption('Network', condition);
  await app.phone.typeQuery(query);
}

const searchSteps: Step[] = [
  {
    name: 'search-no-recents',
    action: async (app) => {
      await app.waitForFix();
      await app.phone.pressButton(search.placeholder);
    },
    expectedText: search.noRecent.title,
  },
  {
    name: 'search-too-short',
    action: (app) => app.phone.typeQuery('ma'),
    expectedText: search.tooShort(3),
  },
  {
    name: 'search-loading',
    action: (app) => searchOnNetwork(app, 'Slow', 'market'),
    expectedText: common.loading,
  },
  {
    name: 'search-offline',
    action: (app) => searchOnNetwork(app, 'Offline', 'station'),
    expectedText: search.offline.title,
  },
  {
    name: 'search-server-error',
    action: (app) => searchOnNetwork(app, '5xx', 'library'),
    expectedText: search.failed.title,
  },
  {
    name: 'search-no-results',
    action: (app) => searchOnNetwork(app, 'Online', 'Xyzzyville'),
    expectedText: search.noResults.title,
  },
  {
    name: 'search-results',
    action: (app) => app.phone.typeQuery(COMMON_QUERY),
    expectedText: /^mar.*, [\d.]+ k?m$/i,
  },
  {
    name: 'search-recents',
    action: async ({ phone }, destination) => {
      await phone.selectPlace(destination);
      await phone.pressButton(common.close);
      await phone.pressButton(search.placeholder);
    },
    expectedText: search.recent,
  },
];

export const searchScenarios: Scenario[] = [{ steps: searchSteps }];
