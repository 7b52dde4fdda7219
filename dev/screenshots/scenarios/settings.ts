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
    name: 'settings-preferences',
    action: ({ phone }) =>
      phone.getText(settings.speedUnit).evaluate((row) => row.scrollIntoView({ block: 'center' })),
    expectedText: settings.searchNearby.title,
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

export const settingsScenarios: Scenario[] = [{ initialUrl: '/settings', steps: settingsSteps }];
