import { jest } from '@jest/globals';
import type { Coordinate } from '@pacenote/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getMapProps } from './fakeMapView';
import type { LocationFix } from '../../src/types/location';
import { buildFix, buildFixSequence } from '../builders/fixes';
import type { TestApp } from '../fakes/createTestApp';

let doubleTapCount = 0;

/** Runs timers and pending promises, then renders. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Taps two buttons at one position, 200 ms apart. The second has replaced the first. */
export async function doubleTapButtons(firstName: string | RegExp, secondName: string | RegExp) {
  // Each call has its own position, because fake time restarts in each test.
  const pageX = 100 * ++doubleTapCount;
  for (const name of [firstName, secondName]) {
    const [button] = screen.getAllByRole(/button|tab/, { name });
    fireEvent.press(button, { nativeEvent: { pageX, pageY: 0, timestamp: Date.now() } });
    await advanceTime(200);
  }
}

export async function longPressMap(coordinate: Coordinate) {
  act(() => void getMapProps().onLongPress?.(coordinate));
  await advanceTime(0);
}

/** Delivers one fix with the current time. The default is a stationary fix at `ORIGIN`. */
export async function deliverFix(app: TestApp, overrides: Partial<LocationFix> = {}) {
  await act(() => app.locationProvider.deliverFixes([buildFix({ ...overrides, ts: Date.now() })]));
}

/** Delivers fixes from the last position in a straight line, one second per entry of `speedsKmh`. */
export async function simulateDriving(app: TestApp, speedsKmh: number[], headingDeg = 0) {
  const start = buildFix({ ...app.stores.location.getState().lastFix, ts: Date.now() });
  await act(async () => {
    for (const fix of buildFixSequence(start, speedsKmh, headingDeg)) {
      await jest.advanceTimersByTimeAsync(1000);
      await app.locationProvider.deliverFixes([fix]);
    }
  });
}

/** Like `simulateDriving`, but React renders once, after the last fix. */
export async function fastForwardDriving(app: TestApp, speedsKmh: number[], headingDeg = 0) {
  const start = buildFix({ ...app.stores.location.getState().lastFix, ts: Date.now() });
  await act(async () => {
    for (const fix of buildFixSequence(start, speedsKmh, headingDeg)) {
      // Unlike its asynchronous variant, this does not yield to React's scheduler.
      jest.advanceTimersByTime(1000);
      await app.locationProvider.deliverFixes([fix]);
    }
  });
  await advanceTime(0);
}

/** Reports a new window size, as a rotation does. */
export async function resizeWindow(width: number, height: number) {
  fireEvent(screen.getByTestId('window'), 'layout', { nativeEvent: { layout: { width, height } } });
  await advanceTime(0);
}

export async function openTab(name: string) {
  await pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}
