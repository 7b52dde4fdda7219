import type { Place } from '@pacenote/contract';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { PlaceList } from './PlaceList';
import { SavedPlacesEditor } from './SavedPlacesEditor';
import { SectionHeader } from './SectionHeader';
import { messages } from '../../i18n';
import { listSavedPlaces } from '../../services/search/listedPlaces';
import type { PresetId, SavedPlace } from '../../types/savedPlace';
import { Text } from '../ui';

interface SavedPlacesSectionProps {
  places: SavedPlace[];
  onSelect: (place: Place) => void;
  onSetPreset: (presetId: PresetId) => void;
}

const texts = messages.savedPlaces;

export function SavedPlacesSection({
  places,
  onSelect,
  onSetPreset,
}: SavedPlacesSectionProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const listedPlaces = listSavedPlaces(places);

  function toggleEditing(): void {
    Keyboard.dismiss();
    setIsEditing(!isEditing);
  }

  return (
    <>
      <SectionHeader
        title={texts.title}
        action={{ label: isEditing ? messages.common.done : texts.edit, onPress: toggleEditing }}
      />
      {isEditing ? (
        <SavedPlacesEditor places={places} onSetPreset={onSetPreset} />
      ) : (
        <PlaceList places={listedPlaces} onSelect={onSelect} />
      )}
      {!isEditing && listedPlaces.length === 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {texts.hint}
        </Text>
      )}
    </>
  );
}
