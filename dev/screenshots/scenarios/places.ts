import { messages } from '../../../src/i18n';
import type { AppDriver } from '../../browser/automation/appDriver';
import type { Scenario, Step } from '../scenario';

const { car, common, savedPlaces, search } = messages;

const CHIP_TEXT = /^near /;

async function selectFirstResult(area: AppDriver['phone'], query: string): Promise<void> {
  await area.root.getByRole('searchbox').fill(query);
  await area.root.getByRole('button', { name: query }).first().click();
}

async function reopenSearch({ phone }: AppDriver): Promise<void> {
  await phone.pressButton(common.close);
  await phone.pressButton(search.placeholder);
}

const phoneSteps: Step[] = [
  {
    name: 'search-setting-home',
    action: async (app) => {
      await app.waitForFix();
      await app.phone.pressButton(search.placeholder);
      await app.phone.pressButton(/^Home/);
    },
    expectedText: savedPlaces.useCurrentLocation,
  },
  {
    name: 'search-home-set',
    action: ({ phone }) => selectFirstResult(phone, '12 High Street'),
    expectedText: savedPlaces.hint,
  },
  {
    name: 'search-near-district',
    action: ({ phone }) => phone.pressButton(search.shortcuts.food),
    expectedText: /^Restaurant/,
  },
  {
    name: 'search-without-district',
    action: async ({ phone }) => {
      await phone.getText(CHIP_TEXT).click();
      await phone.typeQuery('parking');
    },
    expectedText: /Car Park$/,
  },
  {
    name: 'search-approximate-number',
    action: ({ phone }) => phone.typeQuery('85 High Street'),
    expectedText: new RegExp(`^${search.approximate}`),
  },
  {
    name: 'search-pasted-coordinates',
    action: ({ phone }) => phone.typeQuery(`52°06'15.6"N 5°04'19.6"E`),
    expectedText: search.pastedLocation,
  },
  {
    name: 'search-invalid-coordinates',
    action: ({ phone }) => phone.typeQuery('95.1043, 5.0721'),
    expectedText: search.invalidCoordinates.title,
  },
  {
    name: 'search-link-without-coordinates',
    action: ({ phone }) => phone.typeQuery('https://maps.app.goo.gl/Xy12AbC'),
    expectedText: search.linkWithoutCoordinates.title,
  },
  {
    name: 'destination-saved-place',
    action: async ({ phone }) => {
      await phone.selectPlace('Sports Centre');
      await phone.pressButton(savedPlaces.save);
    },
    expectedText: savedPlaces.unsave,
  },
  {
    name: 'search-saved-and-recent',
    action: async (app) => {
      for (const query of ['Museum', 'Central Station']) {
        await reopenSearch(app);
        await app.phone.selectPlace(query);
      }
      await reopenSearch(app);
    },
    expectedText: search.recent,
  },
  {
    name: 'search-editing-saved',
    action: ({ phone }) => phone.pressButton(savedPlaces.edit),
    expectedText: savedPlaces.clear,
  },
  {
    name: 'search-renaming-home',
    action: ({ phone }) => phone.pressButton(savedPlaces.editPlace('Home')),
    expectedText: savedPlaces.changeAddress,
    area: 'dialog',
  },
  {
    name: 'search-home-offline',
    action: async ({ dialog, panel, phone }) => {
      await dialog.pressButton(common.cancel);
      await panel.selectOption('Network', 'Offline');
      await phone.typeQuery('home');
    },
    expectedText: search.offline.title,
  },
];

const carSteps: Step[] = [
  {
    name: 'car-search-shortcuts',
    action: async (app) => {
      await app.panel.selectOption('Network', 'Online');
      await app.panel.setSwitch('Has subscription', true);
      await app.panel.setSwitch('Connect car', true);
      await app.car.pressButton(car.search.open);
    },
    expectedText: car.search.savedAndRecent,
  },
  {
    name: 'car-search-setting-work',
    action: (app) => app.car.pressButton(savedPlaces.setPreset.work),
    expectedText: savedPlaces.setPreset.work,
  },
  {
    name: 'car-search-near-district',
    action: async (app) => {
      await app.car.pressButton(common.back);
      await app.car.pressButton(search.shortcuts.fuel);
    },
    expectedText: car.search.results,
  },
  {
    name: 'car-saved-place',
    action: async (app) => {
      await app.car.pressButton(/Fuel station/);
      await app.car.pressButton(savedPlaces.save);
    },
    expectedText: savedPlaces.unsave,
  },
];

export const placeScenarios: Scenario[] = [
  { steps: [...phoneSteps, ...carSteps.map((step): Step => ({ ...step, area: 'car' }))] },
];
