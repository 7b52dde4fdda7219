import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak each new `message` while the screen has focus. */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (message !== null && isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [isFocused, message]);
}
