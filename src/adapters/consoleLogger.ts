import type { Logger } from '../types/device';

export const consoleLogger: Logger = {
  logError(message, error) {
    // Other properties are omitted: those of an axios error hold the query or the coordinates.
    console.error(message, error instanceof Error ? (error.stack ?? error.message) : error);
  },
};
