import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { AxiosError } from 'axios';
import { notificationAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, AppState, Linking, Platform } from 'react-native';

import { createPhoneDependencies } from './createPhoneDependencies';
import { createSqlJsConnection, openSqlJsDatabase } from '../../dev/sql/sqlJsConnection';
import { ORIGIN } from '../../test/builders/fixes';
import { nativeLocation } from '../../test/fakes/fakeExpoLocation';
import { API_URL, TILE_BASE_URL } from '../../test/fakes/fakeNetwork';
import { createApp } from '../services/createApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock(
  'expo-location',
  () => jest.requireActual('../../test/fakes/fakeExpoLocation').expoLocationModule,
);
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('../../test/fakes/fakeExpoLocation').expoTaskManagerModule,
);
jest.mock('react-native-maps', () => ({}));
// Jest has no XMLHttpRequest.
jest.mock('./httpAdapter', () => ({ httpAdapter: jest.fn() }));

const dependencies = createPhoneDependencies({
  apiUrl: API_URL,
  tileBaseUrl: TILE_BASE_URL,
  mapboxToken: null,
  defaultCenter: ORIGIN,
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(openDatabaseAsync).mockImplementation(async () => {
    const { executeScript, runStatement, selectRows } = createSqlJsConnection(
      await openSqlJsDatabase(),
    );
    return { execAsync: executeScript, runAsync: runStatement, getAllAsync: selectRows };
  });
});

it('defines the location task synchronously', () => {
  expect(nativeLocation.definedTasks.size).toBe(1);
});

it('starts the app on the phone adapters', async () => {
  const app = createApp(dependencies);

  await app.startupService.startApp();

  expect(app.stores.startup.getState().status).toBe('ready');
});

it('binds SQL parameters', async () => {
  const connection = await dependencies.openSqlConnection('test.db');
  await connection.executeScript('CREATE TABLE places (name TEXT)');

  await connection.runStatement('INSERT INTO places VALUES (?)', ["King's Cross"]);

  const rows = await connection.selectRows('SELECT * FROM places WHERE name LIKE ?', ['King%']);
  expect(rows).toEqual([{ name: "King's Cross" }]);
});

it.each(['success', 'warning'] as const)('plays %s feedback', async (type) => {
  await dependencies.haptics.playFeedback(type);

  expect(notificationAsync).toHaveBeenCalledWith(type);
});

it('reports the plans as unavailable without a billing library', async () => {
  const { subscriptionService } = createApp(dependencies);

  expect(await subscriptionService.loadPlans()).toEqual({ status: 'unavailable' });
});

it('logs an HTTP error without its request body', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const error = new AxiosError('Network Error', 'ERR_NETWORK', { data: '{"lat":47.14}' });

  dependencies.logger.logError('Failed to request a route', error);

  expect(consoleError.mock.calls).toEqual([
    ['Failed to request a route', expect.stringMatching(/^(?!.*47\.14).*Network Error/s)],
  ]);
});

describe('appLifecycle', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('reports the state %s as isInForeground %s', (state, isInForeground) => {
    const listener = jest.fn();
    dependencies.appLifecycle.addChangeListener(listener);

    const [[, emitChange]] = jest.mocked(AppState.addEventListener).mock.calls;
    emitChange(state);

    expect(listener).toHaveBeenCalledWith(isInForeground);
  });
});

describe('operatingSystem', () => {
  const { operatingSystem } = dependencies;

  it.each([
    ['dark', 'dark'],
    [null, 'unspecified'],
  ] as const)('applies the color scheme override %s as %s', (colorScheme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    operatingSystem.overrideColorScheme(colorScheme);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  it.each([
    [false, false],
    [null, true],
  ])('reads uses24hourClock %s as %s', (uses24hourClock, expected) => {
    jest.mocked(getCalendars).mockReturnValueOnce([{ uses24hourClock }]);

    expect(operatingSystem.uses24HourClock()).toBe(expected);
  });

  it('opens the location settings on Android and the app settings on iOS', async () => {
    await operatingSystem.openLocationSettings();

    expect(
      Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings,
    ).toHaveBeenCalled();
  });

  it('opens the subscriptions page of the platform’s store', async () => {
    const expectedHost = Platform.OS === 'android' ? 'play.google.com' : 'apps.apple.com';

    await operatingSystem.openSubscriptionSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });
});
