import { messages } from '../../../src/i18n';
import { mapThemes } from '../../../src/theme/mapThemes';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { about, common, settings, subscription } = messages;

async function openDocument({ phone }: AppDriver, title: string): Promise<void> {
  await phone.pressButton(common.back);
  await phone.pressButton(title);
}

async function waitForThemePreviews({ phone }: AppDriver): Promise<void> {
  for (const themeId of Object.keys(mapThemes)) {
    const image = phone.root.getByTestId(`preview-tile-${themeId}`).locator('img');
    await image.evaluate((element: HTMLImageElement) => element.decode());
  }
}

const settingsSteps: Step[] = [
  {
    name: 'settings-themes',
    action: waitForThemePreviews,
    expectedText: settings.sections.mapTheme,
  },
  {
    name: 'settings-about',
    action: (app) => app.phone.pressButton(about.title),
    expectedText: about.story,
  },
  {
    name: 'settings-privacy',
    action: (app) => openDocument(app, about.privacy.title),
    expectedText: common.back,
  },
  {
    name: 'settings-terms',
    action: (app) => openDocument(app, about.terms.title),
    expectedText: common.back,
  },
  {
    name: 'settings-licences',
    action: (app) => openDocument(app, about.licenses.title),
    expectedText: about.licenses.credits.title,
  },
  {
    name: 'settings-not-subscribed',
    action: async ({ phone }) => {
      await phone.pressButton(common.back);
      await phone
        .getText(settings.carDisplay)
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
    expectedText: subscription.status.notSubscribed,
  },
  {
    name: 'settings-restoring',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Network', 'Slow');
      await phone.pressButton(subscription.restore);
    },
    expectedText: subscription.status.restoring,
  },
  {
    name: 'settings-nothing-to-restore',
    expectedText: subscription.restoreResults.nothingToRestore,
  },
];

const paywallSteps: Step[] = [
  {
    name: 'paywall-offline',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'Offline');
      await phone.pressButton(subscription.subscribe);
    },
    expectedText: subscription.paywall.planFailures.offline.title,
  },
  {
    name: 'paywall-store-unavailable',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'No store');
      await phone.pressButton(common.retry);
    },
    expectedText: subscription.paywall.planFailures.unavailable.title,
  },
  {
    name: 'paywall-loading',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'Fails');
      await panel.selectOption('Network', 'Slow');
      await phone.pressButton(common.retry);
    },
    expectedText: subscription.paywall.loadingPlans,
  },
  { name: 'paywall-plans', expectedText: 'Yearly' },
  {
    name: 'paywall-purchasing',
    action: (app) => app.phone.pressButton(subscription.subscribe),
    expectedText: subscription.paywall.purchasing,
  },
  { name: 'paywall-failed', expectedText: subscription.paywall.purchaseFailures.failed.title },
  {
    name: 'paywall-subscribed',
    action: async ({ panel, phone }) => {
      await panel.selectOption('Billing', 'OK');
      await panel.selectOption('Network', 'Online');
      await phone.pressButton(subscription.subscribe);
    },
    expectedText: subscription.paywall.subscribed.title,
  },
  {
    name: 'settings-subscribed',
    action: (app) => app.phone.pressButton(common.done),
    expectedText: subscription.manage,
  },
];

export const settingsScenarios: Scenario[] = [
  { initialUrl: '/settings', steps: settingsSteps },
  { initialUrl: '/settings', steps: paywallSteps },
];
