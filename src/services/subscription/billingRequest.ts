import { BillingError, type BillingErrorCode } from '../../types/billing';

/** Rejects with the code `offline` when `request` has not settled within `timeoutMs`. */
export function applyTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('offline')), timeoutMs);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function getErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}
