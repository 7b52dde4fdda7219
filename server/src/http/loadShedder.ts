import { ApiError } from '../apiError';

/** Rejects tasks beyond `maxPendingCount`, so that accepted ones finish before clients time out. */
export class LoadShedder {
  private pendingCount = 0;

  constructor(private readonly maxPendingCount: number) {}

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.pendingCount >= this.maxPendingCount) {
      throw new ApiError('overloaded', `${this.pendingCount} requests are already pending`);
    }
    this.pendingCount++;
    try {
      return await task();
    } finally {
      this.pendingCount--;
    }
  }
}
