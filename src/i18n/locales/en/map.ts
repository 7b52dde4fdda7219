import type { LocationBlocker } from '../../../types/location';

const locationBlockers: Record<LocationBlocker, { title: string; body: string; action: string }> = {
  undetermined: {
    title: 'Pacenote needs your location',
    body: 'It’s used to guide you and record your drives, which stay on this phone.',
    action: 'Continue',
  },
  denied: {
    title: 'Location is off',
    body: 'Pacenote needs your location to record drives and guide you.',
    action: 'Open settings',
  },
  servicesOff: {
    title: 'Location services are off',
    body: 'Turn on location for this phone to record drives and get directions.',
    action: 'Open settings',
  },
  approximate: {
    title: 'Precise location is off',
    body: 'An approximate position can’t measure speed or tell you where to turn.',
    action: 'Open settings',
  },
};

export const map = {
  locationBlockers,
  locating: 'Finding your location…',
  tilesUnavailable: 'Map can’t load right now',
  speed: 'Speed',
  speedLimit: 'Speed limit',
  speedLimitExceeded: 'Over the speed limit',
  showDetails: 'Show details',
  hideDetails: 'Hide details',
  recenter: 'Re-centre',
  showNorthUp: 'Show north up',
  showHeadingUp: 'Show heading up',
  attribution: {
    logo: 'Mapbox',
    mapbox: '© Mapbox',
    openStreetMap: '© OpenStreetMap',
    imagery: '© Maxar',
    feedback: 'Improve this map',
  },
};
