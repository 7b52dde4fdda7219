import { placeSchema } from '@pacenote/contract';
import { z } from 'zod';

export const MAX_LABEL_LENGTH = 60;

/** Home and Work have fixed ids, so a merge by `id` cannot create a second one. */
export const PRESET_IDS = ['home', 'work'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export function isPresetId(id: string): id is PresetId {
  return PRESET_IDS.some((presetId) => presetId === id);
}

export const savedPlaceSchema = placeSchema
  .pick({ name: true, address: true, lat: true, lon: true })
  .extend({
    /** A `PresetId` or a UUID. */
    id: z.string().min(1),
    /** The driver's name for the place. `name` keeps the name on the map. */
    label: z.string().min(1),
  });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
