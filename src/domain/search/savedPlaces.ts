import type { Coordinate, Place } from '@pacenote/contract';

import { isPresetId, PRESET_IDS, type SavedPlace } from '../../types/savedPlace';

/** The saved place under its label. Its `category` is `home`, `work` or `saved`. */
export function toDestination({ id, label, name, address, lat, lon }: SavedPlace): Place {
  return {
    name: label,
    address: [label !== name && name, address].filter(Boolean).join(', '),
    lat,
    lon,
    category: isPresetId(id) ? id : 'saved',
  };
}

/** Returns the saved place that `place` shows, under its label or under its name on the map. */
export function findSavedPlace(savedPlaces: SavedPlace[], place: Place): SavedPlace | undefined {
  const candidates = savedPlaces.filter((savedPlace) => isSamePosition(savedPlace, place));
  return (
    candidates.find(({ label }) => label === place.name) ??
    candidates.find(({ name }) => name === place.name)
  );
}

/** Home, Work, then the other places by label. */
export function sortSavedPlaces(savedPlaces: SavedPlace[]): SavedPlace[] {
  const presets = PRESET_IDS.flatMap((presetId) => savedPlaces.filter(({ id }) => id === presetId));
  const otherPlaces = savedPlaces
    .filter(({ id }) => !isPresetId(id))
    .sort((first, second) => first.label.localeCompare(second.label));
  return [...presets, ...otherPlaces];
}

/** True when each word of `query` starts a word of `label`, ignoring case and accents. */
export function matchesLabel(query: string, label: string): boolean {
  const queryWords = splitWords(query);
  const labelWords = splitWords(label);
  return (
    queryWords.length > 0 &&
    queryWords.every((queryWord) => labelWords.some((word) => word.startsWith(queryWord)))
  );
}

function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return foldedText.split(/[\s\p{P}]+/u).filter(Boolean);
}
