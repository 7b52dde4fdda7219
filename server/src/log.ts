export type LogWriter = (event: string, details?: Record<string, unknown>) => void;

/** Writes one JSON line to standard output. */
export const writeLog: LogWriter = (event, details) => {
  console.log(JSON.stringify({ time: new Date().toISOString(), event, ...details }));
};

/** Returns the parts of an error that are safe to log. Its message can quote a request. */
export function redactError(error: Error & { code?: unknown }): Record<string, unknown> {
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { name: error.name, code: error.code, stack: frames.map((frame) => frame.trim()) };
}
