import { messages } from '../../i18n';
import type { CarNotice } from '../../types/car';
import type { LocationBlocker } from '../../types/location';

/** States the cause only: CarPlay forbids text that tells the driver to use the phone. */
export function buildLocationNotice(blocker: LocationBlocker): CarNotice {
  const { locationBlocked } = messages.car;
  return {
    icon: 'location',
    tone: 'warning',
    title: locationBlocked.title,
    body: locationBlocked[blocker],
  };
}
