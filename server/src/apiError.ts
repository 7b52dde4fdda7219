import type { ErrorCode } from '@pacenote/contract';

/** An expected failure. Its code and message are sent to the client and are never logged. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
