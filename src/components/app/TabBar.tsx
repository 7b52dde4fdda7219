import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeContext';
import { useIsLandscape } from '../../contexts/CompactLayoutContext';
import { useSideMargin } from '../../hooks/useSideMargin';
import { messages } from '../../i18n';
import { spacing, touchTarget } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../ui';

const { tabs } = messages.app;

/** iOS has no trait for `tab`, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: Record<string, { label: string; icon: IconName; selectedIcon: IconName }> = {
  index: { label: tabs.map, icon: 'map-outline', selectedIcon: 'map' },
  log: { label: tabs.log, icon: 'time-outline', selectedIcon: 'time' },
  settings: { label: tabs.settings, icon: 'settings-outline', selectedIcon: 'settings' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const isLandscape = useIsLandscape();
  const sideMargin = useSideMargin();

  function selectTab({ key, name }: { key: string; name: string }): void {
    // A list scrolls to its top when its tab is pressed again.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderColor: palette.outline,
          paddingBottom: insets.bottom,
          paddingHorizontal: sideMargin,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { label, icon, selectedIcon } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryLabel' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[styles.tab, isLandscape && styles.landscapeTab]}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
            <Text variant={isLandscape ? 'caption' : 'small'} weight="semibold" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: touchTarget.driving,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 4,
  },
  landscapeTab: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: touchTarget.minimum,
    paddingTop: 0,
  },
});
