import { type Billing, BillingError } from '../types/billing';

function rejectRequest(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** No store billing library is linked, so every request rejects with `unavailable`. */
export const unavailableBilling: Billing = {
  getPlans: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  getEntitlement: rejectRequest,
  addTransactionListener: () => () => undefined,
};
