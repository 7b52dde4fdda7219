import { parseArgs } from 'node:util';

import { drivingSideSchema } from '@pacenote/contract';

import { importRegion } from './importRegion';
import { DEFAULT_REGION_DIRECTORY } from '../region/manifest';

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

  const manifest = await importRegion({
    sourcePath: positionals[0],
    outputDirectory: values.output,
    drivingSide: drivingSide.data,
    onProgress: console.log,
    signal,
  });
  console.log(
    `Imported ${manifest.counts.places} places with ${manifest.drivingSide}-hand traffic into ` +
      values.output,
  );
}

// The first signal lets the import remove its temporary files. A second one ends the process.
const abortController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.once(signalName, () => abortController.abort(new Error(`interrupted by ${signalName}`)));
}

await runImportCommand(abortController.signal).catch((error: Error) => {
  console.error(`Import failed: ${(abortController.signal.reason ?? error).message}`);
  process.exitCode = 1;
});
