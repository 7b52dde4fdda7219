import { useIsFocused, useRouter } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';

import { useApp, useAppStore } from '../../contexts/AppContext';
import { useLockWarning } from '../../contexts/LockWarningContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useLocationBlockerAction } from '../../hooks/useLocationBlockerAction';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import { getRecordingWarning } from '../../services/recording/recordingWarning';
import type { NoticeProps } from '../ui';

export function useLocationNotice(): NoticeProps | null {
  const blocker = useAppStore('location', (state) => state.blocker);
  const getBlockerAction = useLocationBlockerAction();
  if (blocker === null) return null;

  return {
    ...messages.map.locationBlockers[blocker],
    icon: 'location-outline',
    tone: blocker === 'undetermined' ? 'primary' : 'warning',
    action: getBlockerAction(blocker),
  };
}

export function useRecordingNotice(): NoticeProps | null {
  const speedUnit = useSpeedUnit();
  const warning = useAppStore(
    'recording',
    useShallow((state) => getRecordingWarning(state, speedUnit)),
  );
  const isLocationBlocked = useAppStore('location', (state) => state.blocker !== null);
  const retrySave = useStopRecording();
  if (warning === null) return null;

  const { kind, title, body } = warning;
  if (kind === 'noSignal') {
    // The location notice names the cause and offers its action.
    return isLocationBlocked ? null : { icon: 'locate-outline', tone: 'warning', title, body };
  }
  const action =
    kind === 'saveFailed' ? { label: messages.common.retry, onPress: retrySave } : undefined;
  return { icon: 'alert-circle-outline', tone: 'error', title, body, action };
}

/** For a recording that has only "while using" location permission. */
export function useLockNotice(): NoticeProps | null {
  const { isVisible, dismissWarning } = useLockWarning();
  const runExternalAction = useExternalAction();
  if (!isVisible) return null;

  return {
    icon: 'warning',
    tone: 'warning',
    title: messages.recordingControls.lockWarning,
    action: {
      label: messages.common.openSettings,
      onPress: () => runExternalAction((operatingSystem) => operatingSystem.openAppSettings()),
    },
    dismissAction: { label: messages.common.dismiss, onPress: dismissWarning },
  };
}

export function useResumeNotice(): NoticeProps | null {
  const { navigationService } = useApp();
  const resumableRoute = useAppStore('navigation', (state) => state.resumableRoute);
  const { title, body, action } = messages.navigation.resume;
  if (resumableRoute === null) return null;

  return {
    icon: 'navigate-outline',
    title,
    body: body(resumableRoute.destLabel),
    action: { label: action, onPress: () => navigationService.resumeTrip() },
    dismissAction: {
      label: messages.common.dismiss,
      onPress: () => navigationService.discardResumableRoute(),
    },
  };
}

/** Offers the subscription when a non-subscriber's car connects. */
export function useCarUpgradeNotice(): NoticeProps | null {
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

  return {
    icon: 'car-sport-outline',
    title,
    body,
    action: { label: action, onPress: openPaywall },
    dismissAction: { label: messages.common.notNow, onPress: dismissPrompt },
  };
}
