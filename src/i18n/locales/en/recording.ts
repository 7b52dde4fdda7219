export const recording = {
  discarded: 'Drive not saved: it was shorter than 10 s or 20 m',
  recovered: 'Your interrupted drive was saved to the log',
  recoveryDiscarded: 'Your interrupted drive was too short to save',
  recoveryFailed: 'Your interrupted drive couldn’t be saved. Free up some storage.',
  saveFailed: 'The drive couldn’t be saved',
  startFailed: 'Recording couldn’t start. Free up some storage and try again.',
  locationStartFailed: 'GPS couldn’t start',
  locationStartDelayed: 'GPS couldn’t start while Pacenote was in the background',
  permissionRequestFailed: 'Allow location access in your phone’s settings',
};
