import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { PermissionsAndroid, Platform } from 'react-native';

import { LocationPermissions } from './locationPermissions';
import { GRANTED, nativeLocation, resetNativeLocation } from '../../test/fakes/fakeExpoLocation';
import { describeOnPlatform } from '../../test/platform';

jest.mock(
  'expo-location',
  () => jest.requireActual('../../test/fakes/fakeExpoLocation').expoLocationModule,
);

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

let permissions: LocationPermissions;

beforeEach(() => {
  resetNativeLocation();
  permissions = new LocationPermissions();
});

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['undetermined', UNDETERMINED, UNDETERMINED],
  ['denied', DENIED, DENIED],
  ['whileUsing', GRANTED, DENIED],
  ['always', GRANTED, GRANTED],
])('reports the permission %s', async (permission, foregroundPermission, backgroundPermission) => {
  Object.assign(nativeLocation, { foregroundPermission, backgroundPermission });

  expect(await permissions.getAccess()).toMatchObject({ permission });
});

it('reports an expired one-time grant as undetermined', async () => {
  nativeLocation.foregroundPermission = { ...DENIED, canAskAgain: true };

  expect(await permissions.getAccess()).toMatchObject({ permission: 'undetermined' });
});

it('reports denied after a declined prompt, even when canAskAgain is true', async () => {
  nativeLocation.foregroundPermission = { ...DENIED, canAskAgain: true };

  await permissions.requestForegroundPermission();

  expect(await permissions.getAccess()).toMatchObject({ permission: 'denied' });
});

it.each([
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
])('reports %j as isPrecise %s', async (details, isPrecise) => {
  nativeLocation.foregroundPermission = { ...GRANTED, ...details };

  expect(await permissions.getAccess()).toMatchObject({ isPrecise });
});

it('reports disabled location services', async () => {
  nativeLocation.isServiceEnabled = false;

  expect(await permissions.getAccess()).toMatchObject({ isServiceEnabled: false });
});

describeOnPlatform('android', () => {
  it.each([
    [1, 33, false],
    [0, 33, true],
    [0, 32, false],
  ])(
    'shows %d notification prompts per launch at API level %d with isGranted %s',
    async (expectedCount, apiLevel, isGranted) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
      const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

      await permissions.requestNotificationPermission();
      await permissions.requestNotificationPermission();

      expect(request).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
