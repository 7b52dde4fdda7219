import { z } from 'zod';

import { type Preferences, preferencesSchema } from '../../stores/settingsState';
import type { Drive } from '../../types/drive';
import { type SavedPlace, savedPlaceSchema } from '../../types/savedPlace';
import { driveSchema } from '../driveLog/driveSchema';

const FORMAT_NAME = 'pacenote-backup';
/** Increment when an older release would lose data from the file. Keep reading every version. */
const FORMAT_VERSION = 1;

export const MAX_BACKUP_SIZE_BYTES = 50_000_000;

export interface Backup {
  settings: Partial<Preferences>;
  savedPlaces: SavedPlace[];
  drives: Drive[];
}

export type BackupRejection =
  | { cause: 'notBackup' | 'notUtf8' | 'empty' | 'malformed' | 'newerVersion' | 'tooLarge' }
  /** `path` locates the first invalid value, such as `drives[3].distanceM`. */
  | { cause: 'invalidValue'; path: string };

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown() });

/** Any RFC 3339 timestamp, converted to the one form that sorts correctly as text. */
const timestampSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());

const backupSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  settings: z.record(z.string(), z.unknown()).transform(pickValidPreferences),
  savedPlaces: z.array(savedPlaceSchema),
  drives: z.array(driveSchema.extend({ startedAt: timestampSchema, endedAt: timestampSchema })),
});

/**
 * The format name is the first property, so a truncated file is still recognized. The text is
 * ASCII, so an editor that saves it in a legacy encoding changes no title.
 */
export function serializeBackup(backup: Backup, createdAt: string): string {
  const json = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    ...backup,
  });
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function parseBackup(fileText: string): { backup: Backup } | { rejection: BackupRejection } {
  // Some of Android's file providers report no size before the file is read.
  if (fileText.length > MAX_BACKUP_SIZE_BYTES) return { rejection: { cause: 'tooLarge' } };
  // trim() also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') return { rejection: { cause: 'empty' } };

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { rejection: { cause: getSyntaxErrorCause(text) } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { rejection: { cause: 'notBackup' } };
  if (Number(header.data.version) > FORMAT_VERSION) return { rejection: { cause: 'newerVersion' } };

  const result = backupSchema.safeParse(json);
  if (result.success) return { backup: result.data };
  const path = z.core.toDotPath(result.error.issues[0].path);
  return { rejection: { cause: 'invalidValue', path } };
}

function getSyntaxErrorCause(text: string): 'malformed' | 'notUtf8' | 'notBackup' {
  const quotedName = `"${FORMAT_NAME}"`;
  if (text.includes(quotedName) || `{"format":${quotedName}`.startsWith(text)) return 'malformed';
  // UTF-16 that is decoded as UTF-8 has a NUL between its ASCII characters.
  return text.includes([...quotedName].join('\0')) ? 'notUtf8' : 'notBackup';
}

/** Drops device settings, and any key or value that this release does not have. */
export function pickValidPreferences(settings: Record<string, unknown>): Partial<Preferences> {
  const validEntries = Object.entries(preferencesSchema.shape)
    .filter(([key, schema]) => key in settings && schema.safeParse(settings[key]).success)
    .map(([key]) => [key, settings[key]]);
  return Object.fromEntries(validEntries);
}
