import type { Place } from '@pacenote/contract';
import type { ReactElement } from 'react';

import { useApp, useAppStore } from '../../contexts/AppContext';
import { findSavedPlace } from '../../domain/search/savedPlaces';
import { messages } from '../../i18n';
import { IconButton } from '../ui';

/** The star that adds `place` to the saved places, or removes it. */
export function SavePlaceButton({ place }: { place: Place }): ReactElement {
  const { savedPlacesService } = useApp();
  const isSaved = useAppStore('savedPlaces', ({ places }) => !!findSavedPlace(places, place));

  return (
    <IconButton
      icon={isSaved ? 'star' : 'star-outline'}
      color={isSaved ? 'primaryLabel' : 'onSurface'}
      label={isSaved ? messages.savedPlaces.unsave : messages.savedPlaces.save}
      onPress={() => void savedPlacesService.togglePlace(place)}
    />
  );
}
