export const settings = {
  title: 'Settings',
  sections: {
    mapTheme: 'Map theme',
    preferences: 'Preferences',
    subscription: 'Subscription',
    information: 'Information',
  },
  autoTheme: {
    name: 'Auto',
    description: (lightName: string, darkName: string): string =>
      `${lightName} in light appearance, ${darkName} in dark`,
  },
  voice: 'Voice guidance',
  searchNearby: { title: 'Search nearby', subtitle: 'Adds your district to searches' },
  speedUnit: 'Speed',
  routeUnits: 'Route distances',
  appearance: 'Appearance',
  appearances: { system: 'Auto', light: 'Light', dark: 'Dark' },
  carDisplay: 'Car display',
};
