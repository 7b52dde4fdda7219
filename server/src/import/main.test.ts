import { afterAll, describe, expect, it } from 'vitest';

import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { IMPORT_SCRIPT, spawnScript } from '../../../test/server/serverProcess';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const directory = new TemporaryDirectory();
const sourcePath = directory.writeExtract(new ExtractBuilder().data);

afterAll(() => directory.remove());

function runCommand(args: string[]) {
  return spawnScript(IMPORT_SCRIPT, [...args, '--output', directory.createPath()]).result;
}

describe('import-region command', { timeout: 90_000 }, () => {
  it('prints progress and a summary', async () => {
    expect(await runCommand([sourcePath, '--driving-side', 'Left'])).toEqual({
      exitCode: 0,
      stdout: expect.stringMatching(/^Reading the extract.*left-hand traffic/s),
      stderr: '',
    });
  });

  it.each([
    ['expected one FILE argument, received 0', []],
    ['absent.osm.pbf does not exist', ['absent.osm.pbf']],
    ['must be left or right, received "up"', [sourcePath, '--driving-side', 'up']],
    ['Pass --driving-side left or --driving-side right', [sourcePath]],
  ])('exits 1 with: %s', async (expectedMessage, args) => {
    const { exitCode, stderr } = await runCommand(args);
    expect([exitCode, stderr]).toEqual([1, expect.stringContaining(expectedMessage)]);
  });
});
