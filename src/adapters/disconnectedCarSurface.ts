import type { CarSurface } from '../types/car';
import type { Unsubscribe } from '../types/device';

function ignoreListener(): Unsubscribe {
  return () => undefined;
}

/** No CarPlay or Android Auto library is linked, so a head unit never connects. */
export const disconnectedCarSurface: CarSurface = {
  isConnected: () => false,
  addConnectionListener: ignoreListener,
  addActionListener: ignoreListener,
  showTemplate(template) {
    throw new Error(`Cannot show a "${template.kind}" template: no head unit is connected`);
  },
};
