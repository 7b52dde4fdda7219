export const search = {
  placeholder: 'Where to?',
  inputLabel: 'Search for a place or address',
  clearQuery: 'Clear search',
  recent: 'Recent',
  clearRecent: 'Clear',
  clearRecentFailed: 'Your recent destinations couldn’t be cleared',
  noRecent: {
    title: 'Find your destination',
    body: 'Search for a place, street or address, or press and hold the map to drop a pin.',
  },
  tooShort: (minimumLength: number): string =>
    `Type at least ${minimumLength} characters to search`,
  noResults: { title: 'No places found', body: 'Check the spelling, or try the street or town.' },
  offline: {
    title: 'Search needs a connection',
    body: 'Recording still works while you’re offline.',
  },
  failed: {
    title: 'Search isn’t working',
    body: 'Something went wrong on our side. Try again in a moment.',
  },
};
