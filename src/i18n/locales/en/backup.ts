import { countDrives } from './counts';

const NOTHING_CHANGED = 'Nothing on this phone was changed.';

function countPlaces(count: number): string {
  return count === 1 ? '1 saved place' : `${count} saved places`;
}

export const backup = {
  section: 'Backup',
  exportLog: 'Export as a spreadsheet',
  exporting: 'Exporting your log',
  exportFailed: 'Your log couldn’t be exported. Try again.',
  backUp: {
    title: 'Back up to a file',
    subtitle: 'Drives, saved places and settings',
    inProgress: 'Backing up',
  },
  backupFailed: 'The backup couldn’t be made. Try again.',
  restore: {
    title: 'Restore from a file',
    subtitle: 'Keeps the drives already here',
    inProgress: 'Restoring',
  },
  restored: {
    title: 'Backup restored',
    unchangedTitle: 'Already up to date',
    unchanged: 'Everything in that backup is already on this phone.',
    added: (driveCount: number, placeCount: number): string => {
      const items = [
        ...(driveCount > 0 ? [countDrives(driveCount)] : []),
        ...(placeCount > 0 ? [countPlaces(placeCount)] : []),
      ];
      return items.length > 0 ? `Added ${items.join(' and ')}.` : 'No new drives or saved places.';
    },
    existing: (driveCount: number): string =>
      `${countDrives(driveCount)} ${driveCount === 1 ? 'was' : 'were'} already here.`,
    settingsChanged: 'Your settings now match the backup.',
  },
  failures: {
    notBackup: {
      title: 'That isn’t a Pacenote backup',
      body: `Choose the .json file that “Back up to a file” made. ${NOTHING_CHANGED}`,
    },
    notUtf8: {
      title: 'That backup was saved as UTF-16',
      body: `Use the original file, or save it again as UTF-8. ${NOTHING_CHANGED}`,
    },
    empty: {
      title: 'That file is empty',
      body: `It may not have finished copying or downloading. ${NOTHING_CHANGED}`,
    },
    malformed: {
      title: 'That backup is cut short or damaged',
      body: `Copy the file to this phone again, or make a new backup. ${NOTHING_CHANGED}`,
    },
    newerVersion: {
      title: 'That backup is from a newer Pacenote',
      body: `Update the app, then try again. ${NOTHING_CHANGED}`,
    },
    tooLarge: {
      title: 'That file is too large',
      body: `It’s over 50 MB, the most a backup can be. ${NOTHING_CHANGED}`,
    },
    readFailed: {
      title: 'That file couldn’t be opened',
      body: `If it’s in cloud storage, download it first. ${NOTHING_CHANGED}`,
    },
    writeFailed: {
      title: 'The backup couldn’t be restored',
      body: `Free up some storage on your phone, then try again. ${NOTHING_CHANGED}`,
    },
  },
  invalidValue: {
    title: 'That backup has an error',
    body: (path: string): string =>
      `The entry “${path}” is missing or isn’t valid. ${NOTHING_CHANGED}`,
  },
  csvHeadings: {
    date: 'Date',
    start: 'Start',
    end: 'End',
    title: 'Title',
    kilometers: 'Distance (km)',
    miles: 'Distance (mi)',
    duration: 'Duration',
    moving: 'Moving',
    stoppage: 'Stoppage',
    noSignal: 'Without GPS',
    topSpeed: (unit: string): string => `Top speed (${unit})`,
    averageSpeed: (unit: string): string => `Average speed (${unit})`,
    zeroToHundred: '0–100 km/h (s)',
    zeroToSixty: '0–60 mph (s)',
  },
};
