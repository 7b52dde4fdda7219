import { mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { replaceRegionDirectory } from './replaceRegionDirectory';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';
import { getRegionPaths } from '../region/manifest';

const directory = new TemporaryDirectory();
let outputDirectory: string;

beforeEach(() => {
  outputDirectory = path.join(directory.createPath(), 'region');
});
afterAll(() => directory.remove());

function writeRegion(content: string, targetDirectory = outputDirectory) {
  return replaceRegionDirectory(targetDirectory, async (regionDirectory) =>
    writeFileSync(getRegionPaths(regionDirectory).manifest, content),
  );
}

function readRegion() {
  return readFileSync(getRegionPaths(outputDirectory).manifest, 'utf8');
}

async function runFailingBuild() {
  const build = replaceRegionDirectory(outputDirectory, () => Promise.reject(new Error('ENOSPC')));
  await expect(build).rejects.toThrow('ENOSPC');
}

describe('replaceRegionDirectory', () => {
  it('replaces an existing region', async () => {
    await writeRegion('old');
    await writeRegion('new');
    expect(readRegion()).toBe('new');
  });

  it('accepts an empty directory', async () => {
    mkdirSync(outputDirectory, { recursive: true });
    await writeRegion('new');
    expect(readRegion()).toBe('new');
  });

  it('replaces the target of a symbolic link', async () => {
    await writeRegion('old');
    const linkPath = directory.createPath();
    symlinkSync(outputDirectory, linkPath);
    await writeRegion('new', linkPath);
    expect(readRegion()).toBe('new');
  });

  it('keeps the old region when the build fails', async () => {
    await writeRegion('old');
    await runFailingBuild();
    expect(readRegion()).toBe('old');
  });

  it('leaves no temporary directory after a success or a failure', async () => {
    await writeRegion('old');
    await runFailingBuild();
    expect(readdirSync(path.dirname(outputDirectory))).toEqual(['region']);
  });

  it('rejects a directory without a manifest, even if its files are named like a region', async () => {
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(getRegionPaths(outputDirectory).sourceExtract, '');
    await expect(writeRegion('new')).rejects.toThrow('not part of a region');
    expect(readdirSync(outputDirectory)).toEqual(['source.osm.pbf']);
  });

  it('rejects a region to which a file was added during the build', async () => {
    await writeRegion('old');
    const build = replaceRegionDirectory(outputDirectory, async () =>
      writeFileSync(path.join(outputDirectory, 'notes.txt'), ''),
    );
    await expect(build).rejects.toThrow('contains notes.txt');
    expect(readdirSync(outputDirectory)).toContain('notes.txt');
  });

  it('rejects a file as the output', async () => {
    await expect(writeRegion('new', directory.writeFile(''))).rejects.toThrow('not a directory');
  });
});
