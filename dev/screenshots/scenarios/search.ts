import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { common, navigation, search } = messages;

/** The start of many names, in the sample town and in most real regions. */
const COMMON_QUERY = 'mar';

async function searchOnNetwork(app: AppDriver, condition: string, query: string): Promise<void> {
  await app.panel.selectOption('Network', condition);
  await app.phone.typeQuery(query);
}

async function selectLongestResult({ phone }: AppDriver, query: string): Promise<void> {
  const names = phone.root.getByRole('button').getByText(query);
  await phone.typeQuery(query);
  await names.first().waitFor();
  const texts = await names.allInnerTexts();
  await phone.getText(texts.sort((first, second) => second.length - first.length)[0]).click();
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
];

const destinationSteps: Step[] = [
  {
    name: 'destination-long-name',
    action: (app) => selectLongestResult(app, 'muse'),
    expectedText: navigation.arrive,
  },
  {
    name: 'destination-ready',
    action: async (app, destination) => {
      await app.phone.pressButton(common.close);
      await app.selectDestination(destination);
    },
    expectedText: navigation.arrive,
  },
  {
    name: 'search-recents',
    action: async ({ phone }) => {
      await phone.pressButton(common.close);
      await phone.pressButton(search.placeholder);
    },
    expectedText: search.recent,
  },
  {
    name: 'destination-routing-failed',
    action: async (app) => {
      await app.phone.pressButton(common.cancel);
      await app.panel.selectOption('Network', '5xx');
      await app.dropPin([0.75, 0.3]);
    },
    expectedText: navigation.routeFailures.server.body,
  },
  {
    name: 'destination-calculating',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Network', 'Slow');
      await phone.pressButton(common.retry);
    },
    expectedText: navigation.calculating,
  },
  {
    name: 'destination-dropped-pin',
    action: (app) => app.panel.selectOption('Network', 'Online'),
    expectedText: navigation.arrive,
  },
  {
    name: 'destination-no-road-nearby',
    action: async (app) => {
      await app.phone.pressButton(common.close);
      await app.zoomMapOut(8);
      await app.dropPin([0.1, 0.3]);
    },
    expectedText: navigation.routeFailures.noRoadNearDestination.title,
  },
  {
    name: 'destination-no-location',
    action: async (app) => {
      await app.panel.selectOption('Permission', 'Denied');
      await app.launchApp();
      await app.panel.setSwitch('GPS signal', false);
      await app.panel.selectOption('Permission', 'Always');
      await app.dropPin([0.6, 0.45]);
    },
    expectedText: navigation.noLocation.title,
  },
];

export const searchScenarios: Scenario[] = [{ steps: [...searchSteps, ...destinationSteps] }];
