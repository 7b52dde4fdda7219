import { afterEach, beforeEach, vi } from 'vitest';

import { START_TIME_MS } from '../builders/fixes';

/** Runs every test of the file on fake timers that start at `START_TIME_MS`. */
export function installFakeTimers() {
  beforeEach(() => void vi.useFakeTimers({ now: START_TIME_MS }));
  afterEach(() => void vi.useRealTimers());
}
