import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDrive, buildDrives } from '../../test/builders/drives';
import { START_TIME_MS } from '../../test/builders/fixes';
import {
  advanceTime,
  doubleTapButtons,
  deliverFix,
  fastForwardDriving,
  pressButton,
  openTab,
} from '../../test/screens/actions';
import { listRowDistances, renderAppWithDrives, swipeRow } from '../../test/screens/logActions';
import { PAGE_SIZE } from '../services/driveLog/driveLogLoader';
import { SavedDriveRepository } from '../services/driveLog/savedDriveRepository';

const DAY_MS = 24 * 3_600_000;
const queryDeleteButtons = () => screen.queryAllByRole('button', { name: 'Delete' });

async function deleteByScreenReader(name: RegExp) {
  const event = { nativeEvent: { actionName: 'delete' } };
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', event);
  await advanceTime(0);
}

describe('list', () => {
  it('shows the date and every statistic of a drive', async () => {
    await renderAppWithDrives([buildDrive()]);
    const name =
      'Morning drive, Fri 10 Jan, 9:08, 24.86 km, 15.45 mi, Top speed 112 km/h, Duration 32:04, Stoppage 5:54, 0–100 7.8 s';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows miles first and the 0–60 time with the mph setting', async () => {
    const app = await renderAppWithDrives([buildDrive({ zeroToSixtyMphS: null })]);
    await act(() => app.settingsService.updateSetting('speedUnit', 'mph'));
    const name = /15\.45 mi, 24\.86 km, Top speed 70 mph, .*, 0–100 7\.8 s, 0–60 —$/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows the drives, distance and time of a month in its heading', async () => {
    await renderAppWithDrives(buildDrives(4));
    expect(screen.getByText('4 drives · 10 km · 2 h 8 min')).toBeOnTheScreen();
  });

  it('shows a bar for each of the last six months', async () => {
    await renderAppWithDrives([buildDrive({ startedAt: new Date(START_TIME_MS).toISOString() })]);
    const bars = screen.getAllByLabelText(/^\w+ \d{4}: /);
    const distances = bars.map(({ props }) => props['aria-label'].split(': ')[1]);
    expect(distances).toEqual([...Array(5).fill('0 km'), '25 km']);
  });

  it('changes Today to Yesterday at midnight while Log is open', async () => {
    const startedAt = new Date(START_TIME_MS);
    jest.setSystemTime(new Date(startedAt).setHours(23, 59, 58));
    await renderAppWithDrives([buildDrive({ startedAt: startedAt.toISOString() })]);
    await advanceTime(2000);
    expect(screen.getByText(/^Yesterday/)).toBeOnTheScreen();
  });

  it('groups the drives by month, newest first', async () => {
    await renderAppWithDrives(buildDrives(12).slice(8).reverse());
    const texts = screen.getAllByText(/^\w+ 202\d$|, 9:08$/).map(({ props }) => props.children);
    expect(texts).toEqual([
      'January 2025',
      'Thu 2 Jan, 9:08',
      'Wed 1 Jan, 9:08',
      'December 2024',
      'Tue 31 Dec, 9:08',
      'Mon 30 Dec, 9:08',
    ]);
  });

  it('shows the totals in kilometers and miles', async () => {
    await renderAppWithDrives(buildDrives(3));
    expect(screen.getByLabelText('Drives: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total distance: 6.00 km')).toBeOnTheScreen();
    expect(screen.getByText('3.73 mi')).toBeOnTheScreen();
  });

  it('changes Today to Yesterday on a return to the foreground the next day', async () => {
    const app = await renderAppWithDrives([
      buildDrive({ startedAt: new Date(START_TIME_MS).toISOString() }),
    ]);
    expect(screen.getByText(/^Today/)).toBeOnTheScreen();
    jest.setSystemTime(START_TIME_MS + DAY_MS);
    await act(async () => app.appLifecycle.setInForeground(true));
    expect(screen.getByText(/^Yesterday/)).toBeOnTheScreen();
  });

  it('opens Map from the empty state', async () => {
    await renderAppWithDrives([]);
    await pressButton('Open map');
    expect(screen.getByLabelText('Map')).toBeSelected();
  });

  it('offers Retry when the drives cannot be read', async () => {
    const app = await renderAppWithDrives(buildDrives(1), '/');
    jest.spyOn(app.sqlConnection, 'selectRows').mockRejectedValueOnce(new Error('I/O error'));
    await openTab('Log');
    await pressButton('Retry');
    expect(listRowDistances()).toEqual(['1.00 km']);
  });
});

describe('paging', () => {
  const drives = buildDrives(PAGE_SIZE + 1);

  async function scrollToEnd() {
    fireEvent(screen.getByText('January 2025'), 'endReached');
    await advanceTime(0);
  }

  it('reads the next page at the end of the list', async () => {
    const app = await renderAppWithDrives(drives);
    await scrollToEnd();
    expect(app.stores.driveLog.getState().drives).toEqual(drives);
  });

  it('offers Retry under the rows when the next page fails', async () => {
    const app = await renderAppWithDrives(drives, '/');
    const listDrives = jest.spyOn(SavedDriveRepository.prototype, 'listDrives');
    listDrives.mockResolvedValueOnce(drives).mockRejectedValueOnce(new Error('I/O error'));
    await openTab('Log');
    await scrollToEnd();
    expect(screen.getByText('Older drives couldn’t be loaded')).toBeOnTheScreen();
    listDrives.mockRestore();
    await pressButton('Retry');
    expect(app.stores.driveLog.getState().drives).toEqual(drives);
  });
});

describe('deleting', () => {
  it('hides Delete until a row is swiped', async () => {
    await renderAppWithDrives(buildDrives(2));
    expect(queryDeleteButtons()).toHaveLength(0);
  });

  it('closes an open row when another is swiped', async () => {
    await renderAppWithDrives(buildDrives(2));
    await swipeRow(/1\.00 km/);
    await swipeRow(/2\.00 km/);
    expect(queryDeleteButtons()).toHaveLength(1);
  });

  it('leaves no row open after a delete and its Undo', async () => {
    await renderAppWithDrives(buildDrives(3));
    await swipeRow(/1\.00 km/);
    await pressButton('Delete');
    await pressButton('Undo');
    expect(queryDeleteButtons()).toHaveLength(0);
  });

  it('ignores a tap on the next row within the double-tap interval after Delete', async () => {
    await renderAppWithDrives(buildDrives(2));
    await swipeRow(/1\.00 km/);
    await doubleTapButtons('Delete', /2\.00 km/);
    expect(screen.queryByText('Drive summary')).not.toBeOnTheScreen();
  });

  it('opens a row that is tapped a second after Delete', async () => {
    await renderAppWithDrives(buildDrives(2));
    await deleteByScreenReader(/1\.00 km/);
    await advanceTime(1000);
    await pressButton(/2\.00 km/);
    expect(screen.getByText('Drive summary')).toBeOnTheScreen();
  });

  it('deletes through the screen-reader action', async () => {
    await renderAppWithDrives(buildDrives(2));
    await deleteByScreenReader(/1\.00 km/);
    expect(listRowDistances()).toEqual(['2.00 km']);
  });

  it('restores the last drive on Undo after 4,999 ms', async () => {
    await renderAppWithDrives(buildDrives(1));
    await deleteByScreenReader(/1\.00 km/);
    await advanceTime(4999);
    await pressButton('Undo');
    expect(listRowDistances()).toEqual(['1.00 km']);
  });

  it('hides Undo after 5 s', async () => {
    await renderAppWithDrives(buildDrives(2));
    await deleteByScreenReader(/1\.00 km/);
    await advanceTime(5000);
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('keeps the drives when Clear history is cancelled', async () => {
    await renderAppWithDrives(buildDrives(2));
    await pressButton('Clear history');
    await pressButton('Cancel');
    expect(listRowDistances()).toEqual(['1.00 km', '2.00 km']);
  });

  it('saves the full distance of a drive that was recording during Clear history', async () => {
    const app = await renderAppWithDrives(buildDrives(2));
    await act(() => app.recordingService.startRecording());
    await deliverFix(app, { speedKmh: 60 });
    await fastForwardDriving(app, Array(30).fill(60));
    await pressButton('Clear history');
    await pressButton('Delete all drives');
    await act(() => app.recordingService.stopRecording());
    await advanceTime(0);
    expect(listRowDistances()).toEqual(['0.50 km']);
  });
});

it('shares a CSV file on Export', async () => {
  const app = await renderAppWithDrives(buildDrives(3));
  await pressButton('Export as a spreadsheet');
  expect(app.fileAccess.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});
