export const settings = {
  title: 'Settings',
  sections: {
    mapTheme: 'Map theme',
    preferences: 'Preferences',
    subscription: 'Subscription',
    information: 'Information',
  },
  voice: 'Voice guidance',
  speedUnit: 'Speed',
  routeUnits: 'Route distances',
  appearance: 'Appearance',
  appearances: { system: 'Auto', light: 'Light', dark: 'Dark' },
  carDisplay: 'Car display',
};
