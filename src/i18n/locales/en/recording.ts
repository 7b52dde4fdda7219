export const recording = {
  titleTo: (destination: string): string => `To ${destination}`,
  discarded: {
    tooShort: 'Drive not saved: it was shorter than 10\u00a0s or 20\u00a0m',
    noSignal: 'Drive not saved: there was no GPS signal',
  },
  recovered: (distance: string): string =>
    `Recording was interrupted. The first ${distance} is in your log.`,
  recoveryDiscarded: 'Recording was interrupted before enough of the drive was stored',
  warnings: {
    noSignal: {
      title: 'No GPS signal for your recording',
      body: 'Distance and speed resume when the signal returns.',
    },
    notStored: 'Your drive isn’t being stored',
    storedPart: (distance: string): string =>
      `Only the first ${distance} is stored. Keep Pacenote open and free up some storage.`,
    saveFailed: {
      title: 'Your drive isn’t saved yet',
      body: 'Nothing is lost. Free up some storage, then try again.',
    },
  },
  earlierEnd: {
    title: 'Did this drive end earlier?',
    body: (time: string): string => `The car wasn’t driven after ${time}, but recording went on.`,
    endAt: (time: string): string => `End at ${time}`,
    keepAll: 'Keep everything',
    average: (speed: string): string => `average ${speed}`,
    failed: 'Your choice couldn’t be saved. Free up some storage and try again.',
  },
  recoveryFailed: 'Your interrupted drive couldn’t be saved. Free up some storage.',
  startFailed: 'Recording couldn’t start. Free up some storage and try again.',
  locationStartFailed: 'GPS couldn’t start',
  locationStartDelayed: 'GPS couldn’t start while Pacenote was in the background',
  permissionRequestFailed: 'Allow location access in your phone’s settings',
};
