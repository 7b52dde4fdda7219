import type { Coordinate } from '@pacenote/contract';
import axios, { type AxiosAdapter } from 'axios';

import { getTileIndex } from '../domain/map/tileIndex';
import type { Unsubscribe } from '../types/device';
import { getTileUrl } from '../utils/tileUrl';

/** A tile at this zoom is about 2 km wide. */
const PROBE_ZOOM = 14;
const PROBE_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 10_000;

export function getProbeTileUrl(template: string, coordinate: Coordinate): string {
  return getTileUrl(template, getTileIndex(coordinate, PROBE_ZOOM));
}

/** Requests `tileUrl` until it answers, because the native tile overlay reports no errors. */
export function watchTileAvailability(
  httpAdapter: AxiosAdapter,
  tileUrl: string,
  onResult: (isAvailable: boolean) => void,
): Unsubscribe {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function probeTile(): Promise<void> {
    const [result] = await Promise.allSettled([
      axios.head(tileUrl, {
        adapter: httpAdapter,
        timeout: PROBE_TIMEOUT_MS,
        signal: controller.signal,
      }),
    ]);
    if (controller.signal.aborted) return;
    onResult(result.status === 'fulfilled');
    if (result.status === 'rejected') retryTimer = setTimeout(probeTile, RETRY_DELAY_MS);
  }

  void probeTile();
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
