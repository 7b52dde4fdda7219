import type { CarViewState } from './carSnapshot';
import { toDestination } from '../../domain/search/savedPlaces';
import { messages } from '../../i18n';
import type { CarButton, CarPlaceEditorTemplate } from '../../types/car';
import { isPresetId, MAX_LABEL_LENGTH } from '../../types/savedPlace';
import { getDefaultLabel } from '../search/savedPlacesService';

const texts = messages.savedPlaces;

export function buildPlaceEditorTemplate({
  savedPlace,
  hasFailed,
}: NonNullable<CarViewState['placeEdit']>): CarPlaceEditorTemplate {
  const { id, label } = savedPlace;
  const presetButtons: CarButton[] = isPresetId(id)
    ? [
        {
          label: texts.changeAddress,
          variant: 'tonal',
          action: { type: 'choosePreset', presetId: id },
        },
      ]
    : [];
  return {
    kind: 'placeEditor',
    title: texts.editTitle,
    address: toDestination(savedPlace).address,
    field: {
      label: texts.nameLabel,
      initialText: label,
      placeholder: getDefaultLabel(savedPlace),
      maxLength: MAX_LABEL_LENGTH,
    },
    errorMessage: hasFailed ? texts.saveFailed : null,
    buttons: [
      ...presetButtons,
      { label: messages.car.removePlace, variant: 'tonal', action: { type: 'removePlace' } },
    ],
  };
}
