// Installs the Reanimated mock before the screens load the real module.
import 'expo-router/testing-library';

import { expect, it } from '@jest/globals';
import { Tabs } from 'expo-router/js-tabs';
import { Profiler, type ReactNode } from 'react';

import { TabFooter } from '../../src/components/app/TabFooter';
import { LogScreen } from '../../src/screens/LogScreen';
import { MapScreen } from '../../src/screens/MapScreen';
import { SettingsScreen } from '../../src/screens/SettingsScreen';
import { buildDrives, insertDrives } from '../builders/drives';
import { repeatSpeed } from '../builders/fixes';
import { createFakeDependencies } from '../fakes/createTestApp';
import { pressButton, openTab, simulateDriving } from '../screens/actions';
import { startRecording, startTrip } from '../screens/journeys';
import { renderApp } from '../screens/renderApp';

it('renders only Map for a fix while recording and navigating with every tab mounted', async () => {
  const renderedIds = new Set<string>();
  const addProfiler = (id: string, children: ReactNode) => (
    <Profiler id={id} onRender={() => renderedIds.add(id)}>
      {children}
    </Profiler>
  );
  const dependencies = await createFakeDependencies();
  await insertDrives(dependencies, buildDrives(3));
  const app = await renderApp({
    dependencies,
    routeOverrides: {
      '(tabs)/_layout': () => (
        <Tabs tabBar={(props) => addProfiler('tabBar', <TabFooter {...props} />)} />
      ),
      '(tabs)/index': () => addProfiler('map', <MapScreen />),
      '(tabs)/log': () => addProfiler('log', <LogScreen />),
      '(tabs)/settings': () => addProfiler('settings', <SettingsScreen />),
    },
  });
  for (const tabName of ['Log', 'Settings', 'Map']) await openTab(tabName);
  await simulateDriving(app, [0]);
  await startRecording();
  await startTrip();
  await pressButton('Minimise navigation');
  expect(renderedIds).toEqual(new Set(['tabBar', 'map', 'log', 'settings']));
  renderedIds.clear();

  await simulateDriving(app, repeatSpeed(30, 10));

  expect(renderedIds).toEqual(new Set(['map']));
});
