// Entry point of the child process that `buildRegionInChildProcess` starts.
import { buildRegion } from './importRegion';
import { createInterruptSignal } from './interruptSignal';

const options = JSON.parse(process.argv[2]);

await buildRegion({ ...options, onProgress: console.log, signal: createInterruptSignal() }).catch(
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
