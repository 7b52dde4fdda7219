import axios from 'axios';

import type { AppDependencies } from '../types/dependencies';
import type { Unsubscribe } from '../types/device';
import { getTileUrl } from '../utils/tileUrl';

/** Open sea at 0° N, 0° E. It is constant, so the request reveals no position. */
const PROBE_TILE = { z: 14, x: 8192, y: 8192 };
const PROBE_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 10_000;

/** Requests a tile until the server responds, because the native tile overlay reports no errors. */
export class TileAvailabilityService {
  constructor(private readonly dependencies: Pick<AppDependencies, 'clock' | 'httpAdapter'>) {}

  watchAvailability(urlTemplate: string, onResult: (isAvailable: boolean) => void): Unsubscribe {
    const { clock, httpAdapter } = this.dependencies;
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function probeTile(): Promise<void> {
      const [result] = await Promise.allSettled([
        axios.head(getTileUrl(urlTemplate, PROBE_TILE), {
          adapter: httpAdapter,
          // A unique URL bypasses HTTP caches, which would respond while the phone is offline.
          params: { t: clock.getTimeMs() },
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
}
