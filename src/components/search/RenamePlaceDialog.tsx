import { type ReactElement, useState } from 'react';

import { useApp } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { getDefaultLabel } from '../../services/search/savedPlacesService';
import {
  isPresetId,
  MAX_LABEL_LENGTH,
  type PresetId,
  type SavedPlace,
} from '../../types/savedPlace';
import { Button, TextInputDialog } from '../ui';

interface RenamePlaceDialogProps {
  place: SavedPlace;
  onSetPreset: (presetId: PresetId) => void;
  onClose: () => void;
}

const texts = messages.savedPlaces;

export function RenamePlaceDialog({
  place,
  onSetPreset,
  onClose,
}: RenamePlaceDialogProps): ReactElement {
  const { savedPlacesService } = useApp();
  const [hasFailed, setHasFailed] = useState(false);
  const { id, label } = place;

  async function saveLabel(text: string): Promise<void> {
    if (await savedPlacesService.renamePlace(place, text)) onClose();
    else setHasFailed(true);
  }

  return (
    <TextInputDialog
      isVisible
      title={texts.editTitle}
      label={texts.nameLabel}
      initialText={label}
      placeholder={getDefaultLabel(place)}
      maxLength={MAX_LABEL_LENGTH}
      errorMessage={hasFailed ? texts.saveFailed : undefined}
      onSave={(text) => void saveLabel(text)}
      onCancel={onClose}
    >
      {isPresetId(id) && (
        <Button label={texts.changeAddress} variant="plain" onPress={() => onSetPreset(id)} />
      )}
    </TextInputDialog>
  );
}
