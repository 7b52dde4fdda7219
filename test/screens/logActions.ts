// Installs the Reanimated mock, before gesture-handler loads the real module.
import 'expo-router/testing-library';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { advanceTime } from './actions';
import { renderApp } from './renderApp';
import type { Drive } from '../../src/types/drive';
import { insertDrives } from '../builders/drives';
import { createFakeDependencies } from '../fakes/createTestApp';

const ROW_WIDTH = 390;
const SWIPE_ANIMATION_MS = 1000;

export async function renderAppWithDrives(drives: Drive[], initialUrl = '/log') {
  const dependencies = await createFakeDependencies();
  await insertDrives(dependencies, drives);
  return renderApp({ dependencies, initialUrl });
}

/** The kilometers of each row, in screen order. */
export function listRowDistances() {
  return screen
    .queryAllByRole('button', { name: /, Top speed / })
    .map((row) => /[\d.]+ km/.exec(row.props.accessibilityLabel)?.[0]);
}

/** Drags a row to the left and advances the timers past its animation. */
export async function swipeRow(name: RegExp) {
  let row = screen.getByRole('button', { name });
  while (row.type !== ReanimatedSwipeable) row = row.parent!;
  const [container] = row.findAll(({ props }) => props.onLayout !== undefined);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
  act(() =>
    fireGestureHandler(row.findAllByType(GestureDetector)[0].props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -20 },
      { state: State.ACTIVE, translationX: -ROW_WIDTH },
      { state: State.END, translationX: -ROW_WIDTH, velocityX: 0 },
    ]),
  );
  await advanceTime(SWIPE_ANIMATION_MS);
}
