/** Aborts on the first SIGINT or SIGTERM, so that the import can clean up. A second ends the process. */
export function createInterruptSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => controller.abort(new Error(`interrupted by ${signalName}`)));
  }
  return controller.signal;
}
