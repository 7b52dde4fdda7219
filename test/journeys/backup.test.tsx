import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../../src/services/backup/backupFormat';
import { buildDrives } from '../builders/drives';
import { pressButton } from '../screens/actions';
import { renderAppWithDrives } from '../screens/logActions';

const DRIVES = buildDrives(3);
const BACKUP_TEXT = serializeBackup(
  { settings: {}, savedPlaces: [], drives: DRIVES },
  '2025-01-10T12:00:00.000Z',
);

it('shares a CSV file from Log', async () => {
  const app = await renderAppWithDrives(DRIVES);
  await pressButton('Export as a spreadsheet');
  expect(app.fileAccess.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});

it('shows progress while a backup is being shared', async () => {
  const app = await renderAppWithDrives(DRIVES, '/settings');
  jest.spyOn(app.fileAccess, 'shareFile').mockReturnValue(new Promise(() => {}));
  await pressButton('Back up to a file');
  expect(screen.getByRole('progressbar', { name: 'Backing up' })).toBeOnTheScreen();
});

it('reports the drives that a restore added and those already stored', async () => {
  const app = await renderAppWithDrives(DRIVES.slice(2), '/settings');
  app.fileAccess.pickedContent = BACKUP_TEXT;
  await pressButton('Restore from a file');
  expect(screen.getByText('Added 2 drives. 1 drive was already here.')).toBeOnTheScreen();
});

it('shows the malformed-file message for a truncated backup', async () => {
  const app = await renderAppWithDrives([], '/settings');
  app.fileAccess.pickedContent = BACKUP_TEXT.slice(0, 200);
  await pressButton('Restore from a file');
  expect(screen.getByText('That backup is cut short or damaged')).toBeOnTheScreen();
});
