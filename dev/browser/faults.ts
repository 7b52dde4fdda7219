import * as indexedDbStorage from 'idb-keyval';

import { openPersistentSqlConnection } from './persistentSqlConnection';
import type { AppDependencies } from '../../src/types/dependencies';

type Overrides = Partial<Pick<AppDependencies, 'MapView' | 'openSqlConnection'>>;

const USER_VERSION_LOW_BYTE_INDEX = 63;

/** Overwrites one byte of the stored database's header, then opens it. */
function createHeaderFault(byteIndex: number, value: number): Overrides {
  let isApplied = false;
  return {
    async openSqlConnection(fileName) {
      const fileBytes = await indexedDbStorage.get<Uint8Array>(fileName);
      if (fileBytes && !isApplied) {
        fileBytes[byteIndex] = value;
        await indexedDbStorage.set(fileName, fileBytes);
      }
      isApplied = true;
      return openPersistentSqlConnection(indexedDbStorage, fileName);
    },
  };
}

const FAULTS: Record<string, Overrides> = {
  'database-error': {
    openSqlConnection: () => Promise.reject(new Error('Simulated database failure')),
  },
  'database-hang': { openSqlConnection: () => new Promise(() => undefined) },
  'database-damaged': createHeaderFault(0, 0),
  'database-too-new': createHeaderFault(USER_VERSION_LOW_BYTE_INDEX, 100),
  'map-error': {
    MapView: () => {
      throw new Error('Simulated map failure');
    },
  },
};

/** Returns the dependencies that simulate a startup failure for the URL parameter `fault`. */
export function getFaultOverrides(fault: string | null): Overrides {
  if (fault === null) return {};
  if (fault in FAULTS) return FAULTS[fault];
  throw new Error(`fault must be one of ${Object.keys(FAULTS).join(', ')}, received "${fault}"`);
}
