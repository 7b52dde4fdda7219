import type { CarStat } from '../../src/types/car';
import { formatQuantity } from '../../src/utils/format';

/** Maps each stat's label to its displayed text, such as `2.00 km / 1.24 mi`. */
export function formatStats(stats: CarStat[] = []) {
  return Object.fromEntries(
    stats.map(({ label, quantity, secondaryQuantity }) => [
      label,
      (secondaryQuantity ? [quantity, secondaryQuantity] : [quantity])
        .map(formatQuantity)
        .join(' / '),
    ]),
  );
}
