import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from '../contexts/AppContext';

/** While Map has focus, opens Navigation when a trip starts or resumes, on the phone or the car. */
export function useOpenNavigationOnTripStart(): void {
  const { navigationService } = useApp();
  const router = useRouter();

  useFocusEffect(
    useCallback(
      () => navigationService.addTripStartListener(() => router.navigate('/navigation')),
      [navigationService, router],
    ),
  );
}
