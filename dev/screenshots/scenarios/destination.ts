import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { common, destination, navigation, search } = messages;

/** The arrival time, which shows for one route and for several. */
export const READY_PLAN_TEXT = /arrive/i;

async function selectLongestResult({ phone }: AppDriver, query: string): Promise<void> {
  const names = phone.root.getByRole('button').getByText(query);
  await phone.typeQuery(query);
  await names.first().waitFor();
  const texts = await names.allInnerTexts();
  await phone.getText(texts.sort((first, second) => second.length - first.length)[0]).click();
}

const routeSteps: Step[] = [
  {
    name: 'destination-several-routes',
    action: async (app, query) => {
      await app.waitForFix();
      await app.selectDestination(query);
    },
    expectedText: destination.routes,
  },
  {
    name: 'destination-alternative-selected',
    action: ({ phone }) => phone.root.getByRole('radio').nth(1).click(),
    expectedText: destination.routes,
  },
  {
    name: 'destination-long-name',
    action: async (app) => {
      await app.phone.pressButton(common.close);
      await app.phone.pressButton(search.placeholder);
      await selectLongestResult(app, 'muse');
    },
    expectedText: READY_PLAN_TEXT,
  },
];

const pinSteps: Step[] = [
  {
    name: 'destination-routing-failed',
    action: async (app) => {
      await app.phone.pressButton(common.close);
      await app.panel.selectOption('Network', '5xx');
      await app.dropPin([0.75, 0.42]);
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
    expectedText: READY_PLAN_TEXT,
  },
  {
    name: 'destination-road-ends-short',
    action: async (app) => {
      await app.phone.pressButton(common.close);
      await app.zoomMapOut(3);
      await app.dropPin([0.85, 0.3]);
    },
    expectedText: /^The road ends/,
  },
  {
    name: 'destination-no-road-nearby',
    action: async (app) => {
      await app.phone.pressButton(common.close);
      await app.zoomMapOut(8);
      await app.dropPin([0.85, 0.3]);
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

const oneRouteStep: Step = {
  name: 'destination-one-route',
  action: (app) => app.selectDestination('Café Zoë'),
  expectedText: new RegExp(`^${navigation.arrive}$`),
};

const carStep: Step = {
  name: 'car-destination-routes',
  area: 'car',
  action: async ({ car, panel }, query) => {
    await panel.setSwitch('Has subscription', true);
    await panel.setSwitch('Connect car', true);
    await car.pressButton(messages.car.search.open);
    await car.selectPlace(query);
  },
  expectedText: destination.routes,
};

export const destinationScenarios: Scenario[] = [
  { steps: [...routeSteps, ...pinSteps] },
  { steps: [oneRouteStep] },
  { initialUrl: '/log', steps: [carStep] },
];
