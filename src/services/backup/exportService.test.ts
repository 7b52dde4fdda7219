import Papa from 'papaparse';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { ExportService } from './exportService';
import { buildDrive, buildDrives, insertDrives } from '../../../test/builders/drives';
import { createTestCore } from '../../../test/fakes/createTestCore';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import type { Drive } from '../../types/drive';

let core: Awaited<ReturnType<typeof createTestCore>>;

async function exportText(method: 'shareCsv' | 'shareBackup', drives: Drive[]) {
  await insertDrives(core, drives);
  await new ExportService(core)[method](() => {});
  return core.fileAccess.sharedFiles[0].text;
}

async function exportRow(overrides: Partial<Drive>) {
  const text = await exportText('shareCsv', [buildDrive(overrides)]);
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0];
}

installFakeTimers();

beforeEach(async () => {
  core = await createTestCore();
});

describe('shareCsv', () => {
  it('writes a byte-order mark, a heading and one CRLF-terminated row per drive', async () => {
    expect(await exportText('shareCsv', [buildDrive({ zeroToSixtyMphS: null })])).toBe(
      '\uFEFFDate,Start,End,Title,Distance (km),Distance (mi),Duration,Moving,Stoppage,Without GPS,' +
        'Top speed (km/h),Average speed (km/h),0–100 km/h (s),0–60 mph (s)\r\n' +
        '2025-01-10,09:08,09:40,Morning drive,24.86,15.45,0:32:04,0:26:10,0:05:54,0:00:00,112,57,7.8,\r\n',
    );
  });

  it('writes semicolons and decimal commas in a region with a decimal comma', async () => {
    vi.spyOn(core.operatingSystem, 'getDecimalSeparator').mockReturnValue(',');
    expect(await exportText('shareCsv', [buildDrive()])).toContain(';Morning drive;24,86;15,45;');
  });

  it('writes speeds in mph with the mph setting', async () => {
    await core.settingsService.updateSetting('speedUnit', 'mph');
    expect(await exportRow({})).toMatchObject({ 'Top speed (mph)': '70' });
  });

  it.each(['=1+1', '+31 20 123', '-2+3', '@SUM(A1)', '=A1\nB'])(
    'prefixes the title %j with an apostrophe',
    async (title) => {
      expect(await exportRow({ title })).toMatchObject({ Title: `'${title}` });
    },
  );

  it('keeps a title with a delimiter and quotes in one cell', async () => {
    const title = 'To "Café", Porto; north';
    expect(await exportRow({ title })).toMatchObject({ Title: title, 'Distance (km)': '24.86' });
  });

  it('reports progress after each batch', async () => {
    await insertDrives(core, buildDrives(500));
    const onProgress = vi.fn();
    await new ExportService(core).shareCsv(onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });

  it('shows an error when the file cannot be shared', async () => {
    vi.spyOn(core.fileAccess, 'shareFile').mockRejectedValue(new Error('disk full'));
    await new ExportService(core).shareCsv(() => {});
    expect(core.stores.toast.getState().toast?.tone).toBe('error');
  });
});

describe('shareBackup', () => {
  it('contains no coordinate when no place is saved', async () => {
    await core.settingsService.updateSetting('lastCenter', { lat: 52.09, lon: 5.12 });
    expect(await exportText('shareBackup', buildDrives(1))).not.toMatch(/"lat"|"lon"/);
  });

  it('omits device settings', async () => {
    const { settings } = JSON.parse(await exportText('shareBackup', []));
    expect(settings).not.toHaveProperty('hasRequestedBackgroundLocation');
  });

  it('omits a drive that is recording', async () => {
    const text = await exportText('shareBackup', [buildDrive({ status: 'recording' })]);
    expect(JSON.parse(text).drives).toEqual([]);
  });
});
