import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { ApiError } from '../apiError';

/** Refuses work beyond a fixed backlog, so that accepted requests finish before clients time out. */
export class LoadShedder {
  private pendingCount = 0;

  constructor(private readonly maxPendingCount: number) {}

  async runTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    if (this.pendingCount >= this.maxPendingCount) {
      throw new ApiError('overloaded', `${this.pendingCount} requests are already pending`);
    }
    this.pendingCount++;
    try {
      // Lets every waiting request be counted first; a synchronous task would hide the backlog.
      await yieldToEventLoop();
      return await task();
    } finally {
      this.pendingCount--;
    }
  }
}
