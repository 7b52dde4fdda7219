import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the back button's action while the caller is mounted on the focused screen. */
export function useAndroidBackButton(onBackPress: () => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
