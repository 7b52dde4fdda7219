import type { Coordinate, Place } from '@pacenote/contract';

import { messages } from '../../i18n';

/** Five decimals of a degree are about 1 m. */
const COORDINATE_DECIMALS = 5;

const texts = messages.search;

/** Labels of the categories whose places have no `kind`. */
const CATEGORY_LABELS = new Map<string | undefined, string>(Object.entries(texts.categories));

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lon.toFixed(COORDINATE_DECIMALS)}`;
}

/** A position with no place on the map. */
export function createPinPlace(
  { lat, lon }: Coordinate,
  name = messages.navigation.droppedPin,
): Place {
  return { name, address: formatCoordinate({ lat, lon }), lat, lon };
}

/** The line under a place's name: "Fuel station · Mill Lane, Ashby". */
export function formatPlaceDetails({
  name,
  address,
  category,
  kind,
  isApproximate,
}: Place): string {
  const label = isApproximate ? texts.approximate : (kind ?? CATEGORY_LABELS.get(category));
  return [label !== name && label, address].filter(Boolean).join(' · ');
}

/** For a narrow line, where the kind would displace the address. */
export function formatPlaceAddress(place: Place): string {
  return place.isApproximate ? formatPlaceDetails(place) : place.address;
}

/** Appends the coordinates to the address of each place whose name and details equal another's. */
export function disambiguatePlaces(places: Place[]): Place[] {
  const rowTexts = places.map((place) => `${place.name}\n${formatPlaceDetails(place)}`);
  return places.map((place, index) => {
    const isUnique = rowTexts.indexOf(rowTexts[index]) === rowTexts.lastIndexOf(rowTexts[index]);
    if (isUnique) return place;
    return { ...place, address: `${place.address} (${formatCoordinate(place)})`.trim() };
  });
}
