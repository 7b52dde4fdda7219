import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabFooter } from '../components/app/TabFooter';

export function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabFooter {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="log" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
