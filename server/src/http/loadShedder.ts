import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { ApiError } from '../apiError';

/** Rejects tasks beyond `maxPendingCount`, so that accepted ones finish before clients time out. */
export class LoadShedder {
  private pendingCount = 0;

  constructor(private readonly maxPendingCount: number) {}

  async runTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    if (this.pendingCount >= this.maxPendingCount) {
      throw new ApiError('overloaded', `${this.pendingCount} requests are already pending`);
    }
    this.pendingCount++;
    try {
      // Yields so that `pendingCount` includes every received request before a synchronous task runs.
      await yieldToEventLoop();
      return await task();
    } finally {
      this.pendingCount--;
    }
  }
}
