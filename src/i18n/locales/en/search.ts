export const search = {
  placeholder: 'Where to?',
  inputLabel: 'Search for a place or address',
  clearQuery: 'Clear search',
  nearLocality: (name: string): string => `near ${name}`,
  removeLocality: (chipLabel: string): string => `Remove “${chipLabel}” from the search`,
  shortcuts: {
    fuel: 'Fuel',
    charging: 'Charging',
    parking: 'Parking',
    food: 'Food',
    groceries: 'Groceries',
  },
  categories: { settlement: 'Area', street: 'Street' },
  approximate: 'Approximate position',
  pastedLocation: 'Pasted location',
  recent: 'Recent',
  clearRecent: 'Clear',
  clearRecentFailed: 'Your recent destinations couldn’t be cleared',
  noRecent: {
    title: 'Find your destination',
    body: 'Search for a place or address, paste coordinates or a map link, or press and hold the map to drop a pin.',
  },
  tooShort: (minimumLength: number): string =>
    `Type at least ${minimumLength} characters to search`,
  noResults: {
    title: 'No places found',
    body: 'Check the spelling, or try searching for the street or town.',
  },
  invalidCoordinates: {
    title: 'Check these coordinates',
    body: 'They’re incomplete or out of range. Put the latitude first, as in 52.1043, 5.0721.',
  },
  linkWithoutCoordinates: {
    title: 'This link has no coordinates',
    body: 'Open it in a browser and copy the full link, or search for the place by name.',
  },
  offline: {
    title: 'Search needs a connection',
    body: 'Recording still works while you’re offline.',
  },
  failed: {
    title: 'Search isn’t working',
    body: 'Something went wrong on our side. Try again in a moment.',
  },
};
