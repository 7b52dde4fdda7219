import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from '../contexts/AppContext';

/** While Map has focus, opens Navigation when a trip begins on the phone or in the car. */
export function useOpenNavigationOnTripStart(): void {
  const { stores } = useApp();
  const router = useRouter();

  useFocusEffect(
    useCallback(
      () =>
        stores.navigation.subscribe(({ trip }, { trip: previousTrip }) => {
          const isNewDestination =
            trip?.route.destLat !== previousTrip?.route.destLat ||
            trip?.route.destLon !== previousTrip?.route.destLon;
          if (trip !== null && isNewDestination) router.navigate('/navigation');
        }),
      [router, stores],
    ),
  );
}
