import { parseArgs } from 'node:util';

import { drivingSideSchema } from '@pacenote/contract';

import { buildRegionInChildProcess } from './buildRegionInChildProcess';
import { createInterruptSignal } from './interruptSignal';
import { replaceRegionDirectory } from './replaceRegionDirectory';
import { DEFAULT_REGION_DIRECTORY, readRegionManifest } from '../region/manifest';

const USAGE =
  'Usage: npm run import-region -- FILE.osm.pbf [--output DIR] [--driving-side left|right]';

async function runImportCommand(signal: AbortSignal): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string', default: DEFAULT_REGION_DIRECTORY },
      'driving-side': { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) {
    throw new Error(`expected one FILE argument, received ${positionals.length}\n${USAGE}`);
  }
  const drivingSide = drivingSideSchema.optional().safeParse(values['driving-side']?.toLowerCase());
  if (!drivingSide.success) {
    throw new Error(`--driving-side must be left or right, received "${values['driving-side']}"`);
  }

  const options = { sourcePath: positionals[0], drivingSide: drivingSide.data, signal };
  await replaceRegionDirectory(values.output, (regionDirectory, workDirectory) =>
    buildRegionInChildProcess({ ...options, regionDirectory, workDirectory }),
  );
  const manifest = await readRegionManifest(values.output);
  console.log(
    `Imported ${manifest.counts.places} places with ${manifest.drivingSide}-hand traffic into ` +
      values.output,
  );
}

const interruptSignal = createInterruptSignal();

await runImportCommand(interruptSignal).catch((error: Error) => {
  console.error(`Import failed: ${(interruptSignal.reason ?? error).message}`);
  process.exitCode = 1;
});
