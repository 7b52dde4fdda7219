import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CarUpgradePrompt } from './CarUpgradePrompt';
import { TabBar } from './TabBar';
import { useAppStore } from '../../contexts/AppContext';
import { useSideMargin } from '../../hooks/useSideMargin';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { ReturnToRouteBar } from '../navigation/ReturnToRouteBar';

/** The bars under every tab. The Destination sheet replaces them on Map. */
export function TabFooter(props: BottomTabBarProps): ReactElement | null {
  const hasPlan = useAppStore('destination', (state) => state.plan !== null);
  const hasUpgradePrompt = useAppStore('subscription', (state) => state.isUpgradePromptVisible);
  const barPadding = { paddingHorizontal: useSideMargin() + SCREEN_MARGIN };
  const isMapTab = props.state.routes[props.state.index].name === 'index';
  if (hasPlan && isMapTab) return null;

  return (
    <View>
      {hasUpgradePrompt && !isMapTab && (
        <View style={[styles.prompt, barPadding]}>
          <CarUpgradePrompt />
        </View>
      )}
      <ReturnToRouteBar style={[styles.returnBar, barPadding]} />
      <TabBar {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingVertical: spacing.sm },
  returnBar: { borderRadius: 0 },
});
