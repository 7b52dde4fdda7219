import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabFooter } from '../components/app/TabFooter';
import { usePalette } from '../contexts/ColorSchemeContext';

export function TabsLayout(): ReactElement {
  const palette = usePalette();

  return (
    <Tabs
      tabBar={(props) => <TabFooter {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.background } }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="log" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
