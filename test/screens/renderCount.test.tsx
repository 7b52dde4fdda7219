import { expect, it, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { advanceTime, simulateDriving } from './actions';
import { AppProviders } from '../../src/contexts/AppProviders';
import { LogScreen } from '../../src/screens/LogScreen';
import { SettingsScreen } from '../../src/screens/SettingsScreen';
import { buildDrives, insertDrives } from '../builders/drives';
import { createTestApp } from '../fakes/createTestApp';

it.each([
  ['Log', LogScreen],
  ['Settings', SettingsScreen],
])('does not render %s for the fixes of a recording', async (_, Screen) => {
  const app = await createTestApp();
  await insertDrives(app, buildDrives(3));
  const onRender = jest.fn();
  const ProfiledScreen = () => (
    <Profiler id="screen" onRender={onRender}>
      <Screen />
    </Profiler>
  );
  renderRouter(
    { index: ProfiledScreen },
    { wrapper: ({ children }) => <AppProviders app={app}>{children}</AppProviders> },
  );
  await act(() => app.recordingService.startRecording());
  await advanceTime(1000);
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  await simulateDriving(app, Array(10).fill(60));

  expect(app.stores.recording.getState().liveDrive?.stats.distanceM).toBeGreaterThan(100);
  expect(onRender).not.toHaveBeenCalled();
});
