export const recording = {
  titleTo: (destination: string): string => `To ${destination}`,
  discarded: {
    tooShort: 'Drive not saved: it was shorter than 10 s or 20 m',
    noSignal: 'Drive not saved: there was no GPS signal',
  },
  recovered: (distance: string): string =>
    `Recording was interrupted. The first ${distance} is in your log.`,
  recoveryDiscarded: 'Recording was interrupted before enough of the drive was stored',
  earlierEnd: {
    title: 'Did this drive end earlier?',
    body: (time: string): string => `The car wasn’t driven after ${time}, but recording went on.`,
    endAt: (time: string): string => `End at ${time}`,
    keepAll: 'Keep everything',
    average: (speed: string): string => `average ${speed}`,
    failed: 'Your choice couldn’t be saved. Free up some storage and try again.',
  },
  recoveryFailed: 'Your interrupted drive couldn’t be saved. Free up some storage.',
  saveFailed: 'The drive couldn’t be saved',
  startFailed: 'Recording couldn’t start. Free up some storage and try again.',
  locationStartFailed: 'GPS couldn’t start',
  locationStartDelayed: 'GPS couldn’t start while Pacenote was in the background',
  permissionRequestFailed: 'Allow location access in your phone’s settings',
};
