import type { Place, PlaceCategory } from '@pacenote/contract';

import type { IconName } from '../ui';

const CATEGORY_ICONS = new Map(
  Object.entries({
    settlement: 'business-outline',
    street: 'trail-sign-outline',
    address: 'home-outline',
    food: 'restaurant-outline',
    shop: 'bag-handle-outline',
    groceries: 'cart-outline',
    fuel: 'flash-outline',
    charging: 'battery-charging-outline',
    parking: 'car-outline',
    lodging: 'bed-outline',
    health: 'medkit-outline',
    education: 'school-outline',
    transit: 'train-outline',
    park: 'leaf-outline',
    attraction: 'star-outline',
  } satisfies Record<Exclude<PlaceCategory, 'other'>, IconName>),
);

export function getPlaceIcon({ category = 'other' }: Pick<Place, 'category'>): IconName {
  return CATEGORY_ICONS.get(category) ?? 'location-outline';
}
