export const app = {
  tabs: { map: 'Map', log: 'Log', settings: 'Settings' },
  locationNotification: {
    title: 'Pacenote is following your drive',
    body: 'Recording and guidance continue while the screen is locked.',
  },
  settingSaveFailed: 'That setting couldn’t be saved for next time',
  carUpgrade: {
    title: 'Your car is connected',
    body: 'Subscribe for maps, guidance and recording on its screen.',
    action: 'See plans',
  },
  startupFailed: {
    title: 'Your drives couldn’t be opened',
    body: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  },
  databaseTooNew: {
    title: 'Update Pacenote to open your drives',
    body: 'They were saved by a newer version. Nothing has been changed or deleted.',
  },
  databaseDamaged: {
    title: 'Your drive log is damaged',
    body: 'Pacenote can start a new log with every drive that it can still read. The damaged file stays on your phone.',
    action: 'Recover drives',
  },
  databaseRepaired: {
    title: (driveCount: number): string =>
      driveCount === 0
        ? 'No drives could be recovered'
        : `${driveCount} ${driveCount === 1 ? 'drive' : 'drives'} recovered`,
    body: 'If a drive is missing and you have a backup, restore it in Settings.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Your drives are safe, and a recording in progress is still running.',
  },
  notFound: {
    title: 'This road leads nowhere',
    body: 'The link you followed doesn’t match any screen in Pacenote.',
    action: 'Open map',
  },
};
