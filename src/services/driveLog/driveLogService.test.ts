import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { PAGE_SIZE } from './driveLogLoader';
import { DriveLogService } from './driveLogService';
import { DriveTotalsRepository } from './driveTotalsRepository';
import { buildDrive, buildDrives, insertDrives } from '../../../test/builders/drives';
import { createTestCore } from '../../../test/fakes/createTestCore';
import type { Drive } from '../../types/drive';

const STORAGE_ERROR = new Error('disk I/O error');
const DRIVES = buildDrives(3);

let core: Awaited<ReturnType<typeof createTestCore>>;
let service: DriveLogService;

const getState = () => core.stores.driveLog.getState();
const getToast = () => core.stores.toast.getState().toast;

async function launchApp(drives: Drive[] = []) {
  await insertDrives(core, drives);
  core = await createTestCore(core);
  service = new DriveLogService(core);
  await service.reloadDrives();
}

async function pressToastAction() {
  getToast()?.action?.onPress();
  await vi.advanceTimersByTimeAsync(0);
}

function failNextCall(method: 'runStatement' | 'selectRows') {
  vi.spyOn(core.sqlConnection, method).mockRejectedValueOnce(STORAGE_ERROR);
}

beforeEach(async () => {
  vi.useFakeTimers();
  core = await createTestCore();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('paging', () => {
  const drives = buildDrives(3 * PAGE_SIZE);
  beforeEach(() => launchApp([...drives].reverse()));

  it('reads the newest page first', () => {
    expect(getState().drives).toEqual(drives.slice(0, PAGE_SIZE));
  });

  it('includes pages that are not loaded in the totals', () => {
    expect(getState().totals?.driveCount).toBe(drives.length);
  });

  it('includes drives that are not loaded in the totals of a listed month', () => {
    expect(getState().monthTotals.get(new Date(2024, 11).getTime())?.driveCount).toBe(31);
  });

  it('reads the totals of the months on the next page', async () => {
    await service.loadNextPage();
    expect(getState().monthTotals.get(new Date(2024, 10).getTime())?.driveCount).toBe(30);
  });

  it('lists each drive once after overlapping page requests', async () => {
    await Promise.all([service.loadNextPage(), service.loadNextPage()]);
    expect(getState()).toMatchObject({ drives, nextPageStatus: 'none' });
  });

  it('keeps the loaded pages after a delete', async () => {
    await service.loadNextPage();
    await service.deleteDrive(drives[0]);
    expect(getState().drives).toEqual(expect.arrayContaining(drives.slice(1, 2 * PAGE_SIZE)));
  });

  it('keeps the rows when the next page fails', async () => {
    failNextCall('selectRows');
    await service.loadNextPage();
    expect(getState()).toMatchObject({ status: 'ready', nextPageStatus: 'failed' });
  });

  it('retries a failed page', async () => {
    failNextCall('selectRows');
    await service.loadNextPage();
    await service.loadNextPage();
    expect(getState().drives).toEqual(drives.slice(0, 2 * PAGE_SIZE));
  });
});

describe('reloading', () => {
  it('publishes the rows while the totals query is pending', async () => {
    vi.spyOn(DriveTotalsRepository.prototype, 'getTotals').mockReturnValue(new Promise(() => {}));
    void launchApp(DRIVES);
    await vi.advanceTimersByTimeAsync(0);
    expect(getState()).toMatchObject({ status: 'ready', drives: DRIVES, totals: null });
  });

  it('resets totals to null when their query fails', async () => {
    await launchApp(DRIVES);
    vi.spyOn(DriveTotalsRepository.prototype, 'getTotals').mockRejectedValue(STORAGE_ERROR);
    await service.deleteDrive(DRIVES[0]);
    expect(getState()).toMatchObject({ status: 'ready', totals: null });
  });
});

describe('renaming', () => {
  beforeEach(() => launchApp(DRIVES));

  it.each([
    ['  Coast \n run ', 'Coast run'],
    ["Robert'); DROP TABLE drives;--", "Robert'); DROP TABLE drives;--"],
    ['   ', null],
  ])('stores the text %j as the title %j', async (text, expectedTitle) => {
    await service.renameDrive(DRIVES[1], text);
    expect(getState().drives.map(({ title }) => title)).toEqual([null, expectedTitle, null]);
  });

  it('resolves to null when the write fails', async () => {
    failNextCall('runStatement');
    expect(await service.renameDrive(DRIVES[1], 'Coast run')).toBeNull();
  });
});

describe('deleting', () => {
  beforeEach(() => launchApp(DRIVES));

  it('restores both of two drives deleted within 5 s on Undo', async () => {
    await service.deleteDrive(DRIVES[0]);
    await vi.advanceTimersByTimeAsync(4900);
    await service.deleteDrive(DRIVES[1]);
    await pressToastAction();
    expect(getState().drives).toEqual(DRIVES);
  });

  it('shows "2 drives deleted" after two deletions', async () => {
    await Promise.all([service.deleteDrive(DRIVES[0]), service.deleteDrive(DRIVES[1])]);
    expect(getToast()?.message).toBe('2 drives deleted');
  });

  it('restores only the second of two drives deleted 5 s apart on Undo', async () => {
    await service.deleteDrive(DRIVES[0]);
    await vi.advanceTimersByTimeAsync(5000);
    await service.deleteDrive(DRIVES[1]);
    await pressToastAction();
    expect(getState().drives).toEqual(DRIVES.slice(1));
  });

  it('restores a drive once after a double tap on Delete and on Undo', async () => {
    await Promise.all([service.deleteDrive(DRIVES[1]), service.deleteDrive(DRIVES[1])]);
    await Promise.all([pressToastAction(), pressToastAction()]);
    expect(getState().drives).toEqual(DRIVES);
  });

  it('keeps a drive deleted after a relaunch within the undo window', async () => {
    await service.deleteDrive(DRIVES[0]);
    await launchApp();
    expect(getState().drives).toEqual(DRIVES.slice(1));
  });

  it('ignores an Undo that follows Clear history', async () => {
    await service.deleteDrive(DRIVES[0]);
    await Promise.all([service.clearHistory(), pressToastAction()]);
    expect(getState().drives).toEqual([]);
  });

  it('offers to retry a failed Undo', async () => {
    await service.deleteDrive(DRIVES[0]);
    failNextCall('runStatement');
    await pressToastAction();
    expect(getToast()?.action?.label).toBe('Retry');
    await pressToastAction();
    expect(getState().drives).toEqual(DRIVES);
  });

  it('keeps a drive that is recording when the history is cleared', async () => {
    await insertDrives(core, [buildDrive({ id: 'live', status: 'recording' })]);
    await service.clearHistory();
    expect(await core.database.selectRows('SELECT id FROM drives')).toEqual([{ id: 'live' }]);
  });

  describe.each([
    ['deleteDrive', () => service.deleteDrive(DRIVES[0])],
    ['clearHistory', () => service.clearHistory()],
  ])('%s', (_, runDeletion) => {
    it('keeps the rows and shows an error when the write fails', async () => {
      failNextCall('runStatement');
      await runDeletion();
      expect(getState().drives).toEqual(DRIVES);
      expect(getToast()?.tone).toBe('error');
    });

    it('truncates the write-ahead log', async () => {
      const truncateWriteAheadLog = vi.spyOn(core.database, 'truncateWriteAheadLog');
      await runDeletion();
      expect(truncateWriteAheadLog).toHaveBeenCalledOnce();
    });
  });
});
