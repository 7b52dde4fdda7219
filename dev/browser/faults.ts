import * as indexedDbStorage from 'idb-keyval';

import type { Platform } from '../panel/standIns';

type Fault = (platform: Platform) => Partial<Platform>;

const USER_VERSION_LOW_BYTE_INDEX = 63;

/** Overwrites one byte of the stored database's header before it is first opened. */
function createHeaderFault(byteIndex: number, value: number): Fault {
  let isApplied = false;
  return (platform) => ({
    async openSqlConnection(fileName) {
      const fileBytes = await indexedDbStorage.get<Uint8Array>(fileName);
      if (fileBytes && !isApplied) {
        await indexedDbStorage.set(fileName, fileBytes.with(byteIndex, value));
      }
      isApplied = true;
      return platform.openSqlConnection(fileName);
    },
  });
}

const FAULTS: Record<string, Fault> = {
  'database-error': () => ({
    openSqlConnection: () => Promise.reject(new Error('Simulated database failure')),
  }),
  'database-hang': () => ({ openSqlConnection: () => new Promise(() => undefined) }),
  'database-damaged': createHeaderFault(0, 0),
  'database-too-new': createHeaderFault(USER_VERSION_LOW_BYTE_INDEX, 100),
  'map-error': () => ({
    MapView: () => {
      throw new Error('Simulated map failure');
    },
  }),
};

/** Returns `platform` with the startup failure that the URL parameter `fault` names. */
export function applyFault(platform: Platform, fault: string): Platform {
  if (Object.hasOwn(FAULTS, fault)) return { ...platform, ...FAULTS[fault](platform) };
  throw new Error(`fault must be one of ${Object.keys(FAULTS).join(', ')}, received "${fault}"`);
}
