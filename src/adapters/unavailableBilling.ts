import { type Billing, BillingError } from '../types/billing';

function rejectRequest(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** No store billing library is linked, so nothing is sold and no entitlement is granted. */
export const unavailableBilling: Billing = {
  getPlans: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  getEntitlement: rejectRequest,
  addTransactionListener: () => () => undefined,
};
