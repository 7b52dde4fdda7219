import { beforeEach, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakeNativeMap } from '../../../test/fakes/fakeReactNativeMaps';
import { renderPhoneMap } from '../../../test/screens/renderPhoneMap';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../../../test/fakes/fakeReactNativeMaps').reactNativeMapsModule,
);

beforeEach(() => {
  jest.useFakeTimers();
});

async function isMapReplacedAfter(events: string[]) {
  const { emitEvent, nativeMap, updateProps } = await renderPhoneMap({}, false);
  for (const event of events) {
    if (event === 'ready') await emitEvent('mapReady');
    else updateProps({ isHidden: event === 'hide' });
  }
  return screen.UNSAFE_queryByType(FakeNativeMap)?.instance !== nativeMap;
}

it.each([
  [['hide', 'show']],
  [['hide', 'ready', 'show']],
  [['ready', 'hide', 'show', 'hide', 'show']],
])('replaces only an Android map that was hidden before it was ready: %j', async (events) => {
  expect(await isMapReplacedAfter(events)).toBe(Platform.OS === 'android');
});

it('keeps a map that was ready each time it was hidden', async () => {
  const events = ['ready', 'hide', 'show', 'ready', 'hide', 'show'];

  expect(await isMapReplacedAfter(events)).toBe(false);
});
