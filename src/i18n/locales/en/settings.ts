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
  speedUnit: 'Speed',
  routeUnits: 'Route distances',
  appearance: 'Appearance',
  appearances: { system: 'Auto', light: 'Light', dark: 'Dark' },
  carDisplay: 'Car display',
};
