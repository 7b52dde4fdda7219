import { coordinateSchema } from '@pacenote/contract';
import { z } from 'zod';

import { AUTO_THEME_ID, THEME_IDS } from '../theme';

// To add a setting, add one line to one of the two schemas. Its type, default, storage key and
// inclusion in a backup all derive from that line.

/** User preferences. A backup includes them. */
export const preferencesSchema = z.object({
  themeId: z.enum(THEME_IDS).default(AUTO_THEME_ID),
  voiceOn: z.boolean().default(true),
  routeUnits: z.enum(['km', 'mi']).default('km'),
  speedUnit: z.enum(['kmh', 'mph']).default('kmh'),
  /** Appends the nearest locality's name to search queries. */
  searchNearby: z.boolean().default(true),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
});

/** Positions and state that is specific to this phone. A backup excludes them. */
const deviceSettingsSchema = z.object({
  /** Where the map opens until the first fix. The default is `config.defaultCenter`. */
  lastCenter: coordinateSchema,
  /** "Always" permission is requested once, on the first Record. */
  hasRequestedBackgroundLocation: z.boolean().default(false),
});

export const settingsSchema = preferencesSchema.extend(deviceSettingsSchema.shape);

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
