import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';

import { getPlaceIcon } from './placeIcons';
import { usePlaceDistance } from '../../hooks/usePlaceDistance';
import { formatPlaceDetails } from '../../services/search/placeText';
import { type IconName, ListRow, Text, Touchable } from '../ui';

interface PlaceRowProps {
  place: Place;
  icon?: IconName;
  onPress: () => void;
}

export function PlaceRow({
  place,
  icon = getPlaceIcon(place),
  onPress,
}: PlaceRowProps): ReactElement {
  const distance = usePlaceDistance(place);
  const details = formatPlaceDetails(place);

  return (
    <Touchable
      aria-label={[place.name, details, distance].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <ListRow icon={icon} title={place.name} subtitle={details}>
        {distance !== null && (
          <Text variant="caption" color="onSurfaceVariant">
            {distance}
          </Text>
        )}
      </ListRow>
    </Touchable>
  );
}
