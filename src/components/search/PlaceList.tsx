import type { Place } from '@pacenote/contract';
import { Fragment, type ReactElement } from 'react';

import { PlaceRow } from './PlaceRow';
import { Divider, type IconName } from '../ui';

interface PlaceListProps {
  places: Place[];
  /** Replaces the icon of each place's category. */
  icon?: IconName;
  onSelect: (place: Place) => void;
}

export function PlaceList({ places, icon, onSelect }: PlaceListProps): ReactElement {
  return (
    <>
      {places.map((place, index) => (
        <Fragment key={index}>
          <PlaceRow place={place} icon={icon} onPress={() => onSelect(place)} />
          <Divider />
        </Fragment>
      ))}
    </>
  );
}
