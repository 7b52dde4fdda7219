import { useIsFocused, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useApp, useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { Notice } from '../ui';

/** Offers the subscription when a non-subscriber's car connects. It never blocks the screen. */
export function CarUpgradePrompt(): ReactElement | null {
  const { subscriptionService } = useApp();
  const router = useRouter();
  const isFocused = useIsFocused();
  const isVisible = useAppStore('subscription', (state) => state.isUpgradePromptVisible);
  const { title, body, action } = messages.app.carUpgrade;
  if (!isVisible || !isFocused) return null;

  function dismissPrompt(): void {
    subscriptionService.setUpgradePromptVisible(false);
  }

  function openPaywall(): void {
    dismissPrompt();
    router.navigate('/paywall');
  }

  return (
    <Notice
      icon="car-sport-outline"
      title={title}
      body={body}
      action={{ label: action, onPress: openPaywall }}
      dismissAction={{ label: messages.common.notNow, onPress: dismissPrompt }}
    />
  );
}
