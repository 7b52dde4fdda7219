import { coordinateSchema } from '@pacenote/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '../contexts/AppContext';
import { createPinPlace } from '../services/search/placeText';

/** Opens the map with the Destination sheet for the position in a link. It draws nothing. */
export function PinLinkScreen(): null {
  const { destinationService } = useApp();
  const router = useRouter();
  const { lat, lon, name } = useLocalSearchParams();

  useEffect(() => {
    const { data: coordinate } = coordinateSchema.safeParse({ lat: Number(lat), lon: Number(lon) });
    if (coordinate) {
      void destinationService.selectPlace(
        createPinPlace(coordinate, name ? String(name) : undefined),
      );
    }
    router.dismissTo('/');
  }, [destinationService, lat, lon, name, router]);

  return null;
}
