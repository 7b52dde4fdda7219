import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';

import { getPlaceIcon } from './placeIcons';
import { useAppStore } from '../../contexts/AppContext';
import { getDistanceM } from '../../domain/geo';
import { formatQuantity, formatRouteDistance } from '../../utils/format';
import { ListRow, Text, Touchable } from '../ui';

interface PlaceRowProps {
  place: Place;
  onPress: () => void;
}

export function PlaceRow({ place, onPress }: PlaceRowProps): ReactElement {
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  // Computed on the phone, because a search request carries no position.
  const distance = useAppStore(
    'location',
    ({ lastFix }) =>
      lastFix && formatQuantity(formatRouteDistance(getDistanceM(lastFix, place), routeUnits)),
  );

  return (
    <Touchable
      aria-label={[place.name, place.address, distance].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <ListRow icon={getPlaceIcon(place)} title={place.name} subtitle={place.address}>
        {distance !== null && (
          <Text variant="caption" color="onSurfaceVariant">
            {distance}
          </Text>
        )}
      </ListRow>
    </Touchable>
  );
}
