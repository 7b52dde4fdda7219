import type { Locality } from '@pacenote/contract';

import {
  getRegionPaths,
  measureServedBytes,
  readRegionManifest,
  type RegionManifest,
} from './manifest';
import { Router } from '../routing/router';
import { SearchThread } from '../search/searchThread';

export interface Region {
  manifest: RegionManifest;
  searchThread: SearchThread;
  localities: Locality[];
  router: Router;
}

/** Opens a region read-only and warms it up, so a damaged one fails here and not in a request. */
export async function openRegion(regionDirectory: string): Promise<Region> {
  const manifest = await readRegionManifest(regionDirectory);
  const paths = getRegionPaths(regionDirectory);
  try {
    const servedBytes = await measureServedBytes(regionDirectory);
    if (servedBytes !== manifest.servedBytes) {
      throw new Error(`its files have ${servedBytes} bytes, expected ${manifest.servedBytes}`);
    }
    const router = new Router(paths.routingGraph, manifest.drivingSide);
    await router.warmUp(manifest.center);
    const searchThread = new SearchThread(paths.searchIndex);
    await searchThread.findPlaces({ q: 'warm up', limit: 1 });
    return { manifest, searchThread, localities: await searchThread.listLocalities(), router };
  } catch (cause) {
    // An SQLite error loses its class and message when it is serialized from the search thread.
    const reason = cause instanceof Error ? cause.message : JSON.stringify(cause);
    throw new Error(`${regionDirectory} is damaged (${reason}). Copy or import it again`, {
      cause,
    });
  }
}
