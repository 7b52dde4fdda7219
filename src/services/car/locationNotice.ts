import { messages } from '../../i18n';
import type { LocationBlocker } from '../../stores/locationState';
import type { CarNotice } from '../../types/car';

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
