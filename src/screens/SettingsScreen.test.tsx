import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildDrives } from '../../test/builders/drives';
import {
  createFakeDependencies,
  createTestApp,
  type FakeDependencies,
} from '../../test/fakes/createTestApp';
import { advanceTime, pressButton, openTab, pressControl } from '../../test/screens/actions';
import { getMapProps } from '../../test/screens/fakeMapView';
import { renderAppWithDrives } from '../../test/screens/logActions';
import { renderApp } from '../../test/screens/renderApp';
import { serializeBackup } from '../services/backup/backupFormat';

function renderSettings(dependencies?: FakeDependencies) {
  return renderApp({ dependencies, initialUrl: '/settings' });
}

describe('map theme', () => {
  it('applies to the map without a relaunch', async () => {
    await renderSettings();
    await pressControl('radio', 'Ember');
    expect(screen.getByRole('radio', { name: 'Ember' })).toBeChecked();
    await openTab('Map');
    expect(getMapProps().tileUrlTemplate).toContain('/mapbox/dark-v11/');
  });

  it('is previewed with the tile at the default center', async () => {
    const dependencies = await createFakeDependencies();
    dependencies.config.defaultCenter = { lat: 51.5074, lon: -0.1278 };
    await renderSettings(dependencies);
    const { uri } = screen.getByTestId('preview-tile-paper').props.source;
    expect(uri).toContain('/mapbox/light-v11/tiles/256/15/16372/10896@2x');
  });

  it('requests a failed preview tile again when Settings is reopened', async () => {
    await renderSettings();
    fireEvent(screen.getByTestId('preview-tile-paper'), 'error');
    expect(screen.queryByTestId('preview-tile-paper')).not.toBeOnTheScreen();
    await openTab('Log');
    await openTab('Settings');
    expect(screen.getByTestId('preview-tile-paper')).toBeOnTheScreen();
  });
});

it.each([
  ['switch', 'Voice guidance', { voiceOn: false }],
  ['radio', 'mi', { routeUnits: 'mi' }],
  ['radio', 'Dark', { appearance: 'dark' }],
  ['radio', 'Orbit', { themeId: 'orbit' }],
])('persists the %s "%s" across a relaunch', async (role, name, expectedSettings) => {
  const dependencies = await createFakeDependencies();
  await renderSettings(dependencies);
  await pressControl(role, name);
  const relaunchedApp = await createTestApp(dependencies);
  expect(relaunchedApp.stores.settings.getState()).toMatchObject(expectedSettings);
});

describe('subscription row', () => {
  async function createSubscriberDependencies() {
    const dependencies = await createFakeDependencies();
    await dependencies.billing.setSubscribed(true);
    return dependencies;
  }

  it('shows a subscriber the end of the paid period', async () => {
    await renderSettings(await createSubscriberDependencies());
    expect(screen.getByText(/^Subscribed until \d+ Jan 2028$/)).toBeOnTheScreen();
  });

  it('opens the store’s subscription page on Manage', async () => {
    const app = await renderSettings(await createSubscriberDependencies());
    await pressButton('Manage');
    expect(app.operatingSystem.openedPages).toEqual(['subscriptionSettings']);
  });

  it('shows a cached subscription without a date', async () => {
    const dependencies = await createSubscriberDependencies();
    await createTestApp(dependencies);
    dependencies.billing.outcome = 'offline';
    await renderSettings(dependencies);
    expect(screen.getByText('Subscribed')).toBeOnTheScreen();
  });

  it('shows the unknown status when the store is offline and no cache exists', async () => {
    const dependencies = await createSubscriberDependencies();
    dependencies.billing.outcome = 'offline';
    await renderSettings(dependencies);
    expect(screen.getByText('Couldn’t check with the store')).toBeOnTheScreen();
  });

  it('shows progress while restoring', async () => {
    const app = await renderSettings();
    app.billing.latencyMs = 500;
    await pressButton('Restore');
    expect(screen.getByText('Restoring…')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('Not subscribed')).toBeOnTheScreen();
  });

  it('shows a toast on Restore without a subscription', async () => {
    await renderSettings();
    await pressButton('Restore');
    expect(screen.getByText(/^No subscription to restore/)).toBeOnTheScreen();
  });

  it('restores a subscription bought on another phone', async () => {
    const app = await renderSettings();
    await app.billing.setSubscribed(true);
    await pressButton('Restore');
    expect(screen.getByText(/^Subscribed until/)).toBeOnTheScreen();
  });
});

describe('information', () => {
  it.each([
    ['About', 'Every drive on record'],
    ['Privacy', 'What leaves this phone'],
    ['Terms of use', 'The 0–100 timer'],
    ['Licences', /© OpenStreetMap contributors/],
  ])('opens %s and returns', async (linkName, expectedText) => {
    await renderSettings();
    await pressButton(linkName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('expands a package to its license text', async () => {
    await renderApp({ initialUrl: '/licenses' });
    await pressButton('axios, MIT');
    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('backup', () => {
  const DRIVES = buildDrives(3);
  const BACKUP_TEXT = serializeBackup(
    { settings: {}, savedPlaces: [], drives: DRIVES },
    '2025-01-10T12:00:00.000Z',
  );

  it('shows progress while a backup is being shared', async () => {
    const app = await renderAppWithDrives(DRIVES, '/settings');
    jest.spyOn(app.fileAccess, 'shareFile').mockReturnValue(new Promise(() => {}));
    await pressButton('Back up to a file');
    expect(screen.getByRole('progressbar', { name: 'Backing up' })).toBeOnTheScreen();
  });

  it('reports the drives that a restore added and those already stored', async () => {
    const app = await renderAppWithDrives(DRIVES.slice(2), '/settings');
    app.fileAccess.pickedContent = BACKUP_TEXT;
    await pressButton('Restore from a file');
    expect(screen.getByText('Added 2 drives. 1 drive was already here.')).toBeOnTheScreen();
  });

  it('shows the malformed-file message for a truncated backup', async () => {
    const app = await renderAppWithDrives([], '/settings');
    app.fileAccess.pickedContent = BACKUP_TEXT.slice(0, 200);
    await pressButton('Restore from a file');
    expect(screen.getByText('That backup is cut short or damaged')).toBeOnTheScreen();
  });
});
