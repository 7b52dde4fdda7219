import type { Place, PlaceCategory } from '@pacenote/contract';

import type { PresetId } from '../../types/savedPlace';
import type { IconName } from '../ui';

const CATEGORY_ICONS = new Map(
  Object.entries({
    home: 'home',
    work: 'briefcase',
    saved: 'star',
    settlement: 'business',
    street: 'trail-sign',
    address: 'location',
    food: 'restaurant',
    groceries: 'cart',
    shop: 'bag-handle',
    fuel: 'local-gas-station',
    charging: 'ev-station',
    parking: 'local-parking',
    lodging: 'bed',
    health: 'medkit',
    education: 'school',
    transit: 'train',
    park: 'leaf',
    attraction: 'camera',
  } satisfies Record<Exclude<PlaceCategory, 'other'> | PresetId | 'saved', IconName>),
);

export function getPlaceIcon({ category = 'other' }: Pick<Place, 'category'>): IconName {
  return CATEGORY_ICONS.get(category) ?? 'location';
}
