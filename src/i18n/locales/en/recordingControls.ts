export const recordingControls = {
  record: 'Record',
  stop: 'Stop',
  recording: 'Recording',
  waitingForGps: 'Waiting for GPS',
  expand: 'Show recording details',
  collapse: 'Hide recording details',
  openMapHint: 'Opens the map',
  elapsed: 'Elapsed',
  moving: 'Moving',
  stopped: 'Stopped',
  zeroToHundred: {
    label: '0–100 km/h',
    ready: 'Ready',
    timing: 'Timing',
    unarmed: 'No time yet',
    best: (time: string): string => `Best ${time}`,
  },
  lockWarning: 'Recording stops when the screen locks',
  backgroundPermission: {
    title: 'Keep recording with the screen locked',
    body: 'Pacenote uses your location to record your drive, even when the app is closed or not in use. Allow it all the time on the next screen.',
    action: 'Continue',
  },
  saveFailed: {
    title: 'Your drive isn’t saved yet',
    body: 'Nothing is lost. Free up some storage on your phone, then try again.',
  },
};
