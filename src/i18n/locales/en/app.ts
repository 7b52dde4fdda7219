export const app = {
  tabs: { map: 'Map', log: 'Log', settings: 'Settings' },
  locationNotification: {
    title: 'Pacenote is following your drive',
    body: 'Recording and guidance continue while the screen is locked.',
  },
  settingSaveFailed: 'That setting couldn’t be saved for next time',
  carUpgrade: {
    title: 'Your car is connected',
    body: 'Subscribe to Pacenote Car for maps, guidance and recording on its screen.',
    action: 'See plans',
  },
  startupFailed: {
    title: 'Your drives couldn’t be opened',
    body: 'Nothing has been deleted. Check that your phone has free storage and that Pacenote is up to date, then try again.',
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
