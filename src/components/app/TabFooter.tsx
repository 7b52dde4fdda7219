import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabBar } from './TabBar';
import { useAppStore } from '../../contexts/AppContext';
import { useSideMargin } from '../../hooks/useSideMargin';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { useCarUpgradeNotice } from '../map/notices';
import { ReturnToRouteBar } from '../navigation/ReturnToRouteBar';
import { Notice } from '../ui';

/** The bars under every tab. The Destination sheet replaces them on Map. */
export function TabFooter(props: BottomTabBarProps): ReactElement | null {
  const hasPlan = useAppStore('destination', (state) => state.plan !== null);
  const carUpgradeNotice = useCarUpgradeNotice();
  const barPadding = { paddingHorizontal: useSideMargin() + SCREEN_MARGIN };
  const isMapTab = props.state.routes[props.state.index].name === 'index';
  if (hasPlan && isMapTab) return null;

  return (
    <View>
      {carUpgradeNotice && !isMapTab && (
        <View style={[styles.prompt, barPadding]}>
          <Notice {...carUpgradeNotice} />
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
