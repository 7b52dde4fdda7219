import { z } from 'zod';

import type { AppDependencies } from '../../types/dependencies';
import { readStoredValue } from '../storedValue';

const STORAGE_KEY = 'pendingPurchaseAt';
/** No store reports a declined approval, so the record must expire. */
const MAX_PENDING_AGE_MS = 7 * 24 * 3_600_000;

/** Persists that a purchase is pending, which `Billing.getEntitlement` does not report. */
export class PendingPurchaseStorage {
  constructor(
    private readonly dependencies: Pick<AppDependencies, 'clock' | 'keyValueStorage' | 'logger'>,
  ) {}

  async hasPendingPurchase(): Promise<boolean> {
    const storedValue = await readStoredValue(this.dependencies, STORAGE_KEY, z.iso.datetime());
    if (storedValue.status !== 'valid') return false;
    const ageMs = this.dependencies.clock.getTimeMs() - Date.parse(storedValue.value);
    return ageMs >= 0 && ageMs <= MAX_PENDING_AGE_MS;
  }

  /** Logs a failed write and does not reject. */
  async setPending(isPending: boolean): Promise<void> {
    const { clock, keyValueStorage, logger } = this.dependencies;
    try {
      await (isPending
        ? keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(new Date(clock.getTimeMs())))
        : keyValueStorage.removeItem(STORAGE_KEY));
    } catch (error) {
      logger.logError(`Failed to update ${STORAGE_KEY}`, error);
    }
  }
}
