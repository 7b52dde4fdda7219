import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { fixedColors, radius, spacing } from '../../theme';
import { formatQuantity, formatTravelTime } from '../../utils/format';
import { Icon, Text, Touchable } from '../ui';

interface ReturnToRouteBarProps {
  style?: StyleProp<ViewStyle>;
}

/** Opens Navigation while a trip is minimized. */
export function ReturnToRouteBar({ style }: ReturnToRouteBarProps): ReactElement | null {
  const router = useRouter();
  const detail = useAppStore('navigation', ({ trip }) => {
    if (trip === null) return null;
    return trip.isGuidanceFinished
      ? messages.navigation.arrived
      : formatQuantity(formatTravelTime(trip.remainingTimeS));
  });
  if (detail === null) return null;

  function openNavigation(): void {
    // Above the tabs, dismissTo pops to an open Navigation screen or else replaces this one.
    if (router.canDismiss()) router.dismissTo('/navigation');
    else router.navigate('/navigation');
  }

  return (
    <Touchable
      aria-label={messages.navigation.returnToRoute}
      aria-valuetext={detail}
      onPress={openNavigation}
      style={[styles.bar, style]}
    >
      <Icon name="navigate" size={18} color="onFill" />
      <Text weight="semibold" color="onFill" numberOfLines={1} style={styles.label}>
        {messages.navigation.returnToRoute}
      </Text>
      <Text weight="semibold" color="onFill">
        {detail}
      </Text>
      <Icon name="chevron-forward" size={18} color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: fixedColors.successFill,
  },
  label: { flex: 1 },
});
