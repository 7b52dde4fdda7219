import type { z } from 'zod';

import type { AppDependencies } from '../types/dependencies';

type StoredValue<Value> = { status: 'valid'; value: Value } | { status: 'missing' | 'unreadable' };

/** Reads and validates one JSON value. A failed read or an invalid value is logged. */
export async function readStoredValue<Value>(
  { keyValueStorage, logger }: Pick<AppDependencies, 'keyValueStorage' | 'logger'>,
  storageKey: string,
  schema: z.ZodType<Value>,
): Promise<StoredValue<Value>> {
  try {
    const json = await keyValueStorage.getItem(storageKey);
    return json === null
      ? { status: 'missing' }
      : { status: 'valid', value: schema.parse(JSON.parse(json)) };
  } catch (error) {
    logger.logError(`Failed to read stored value ${storageKey}`, error);
    return { status: 'unreadable' };
  }
}
