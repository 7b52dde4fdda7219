export const savedPlaces = {
  presets: { home: 'Home', work: 'Work' },
  removed: (label: string): string => `${label} removed`,
  undo: 'Undo',
  saveFailed: 'Your saved places couldn’t be changed',
};
