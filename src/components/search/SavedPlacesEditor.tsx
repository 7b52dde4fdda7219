import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlaceIcon } from './placeIcons';
import { RenamePlaceDialog } from './RenamePlaceDialog';
import { useApp } from '../../contexts/AppContext';
import { sortSavedPlaces, toDestination } from '../../domain/search/savedPlaces';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import type { PresetId, SavedPlace } from '../../types/savedPlace';
import { Button, Dialog, Divider, IconButton, ListRow } from '../ui';

interface SavedPlacesEditorProps {
  places: SavedPlace[];
  onSetPreset: (presetId: PresetId) => void;
}

const texts = messages.savedPlaces;

/** Every saved place, including Home and Work, with controls to rename and remove it. */
export function SavedPlacesEditor({ places, onSetPreset }: SavedPlacesEditorProps): ReactElement {
  const { savedPlacesService } = useApp();
  const [editedPlace, setEditedPlace] = useState<SavedPlace | null>(null);
  const [isClearPending, setIsClearPending] = useState(false);

  function clearPlaces(): void {
    setIsClearPending(false);
    void savedPlacesService.clearPlaces();
  }

  return (
    <>
      {sortSavedPlaces(places).map((place) => {
        const destination = toDestination(place);
        return (
          <Fragment key={place.id}>
            <ListRow
              icon={getPlaceIcon(destination)}
              title={destination.name}
              subtitle={destination.address}
            >
              <View style={styles.controls}>
                <IconButton
                  icon="pencil"
                  label={texts.editPlace(place.label)}
                  onPress={() => setEditedPlace(place)}
                />
                <IconButton
                  icon="trash-outline"
                  color="error"
                  label={texts.removePlace(place.label)}
                  onPress={() => void savedPlacesService.removePlace(place)}
                />
              </View>
            </ListRow>
            <Divider />
          </Fragment>
        );
      })}
      <Button
        label={texts.clear}
        variant="tonal"
        onPress={() => setIsClearPending(true)}
        style={styles.clearButton}
      />
      {editedPlace && (
        <RenamePlaceDialog
          place={editedPlace}
          onSetPreset={onSetPreset}
          onClose={() => setEditedPlace(null)}
        />
      )}
      <Dialog
        isVisible={isClearPending}
        icon="trash-outline"
        tone="error"
        {...texts.clearDialog}
        onConfirm={clearPlaces}
        onCancel={() => setIsClearPending(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { marginTop: spacing.md },
});
