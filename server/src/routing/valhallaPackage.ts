import { createRequire } from 'node:module';
import path from 'node:path';

/** Holds Valhalla's command-line builders and protobuf schemas, which the package does not export. */
export const VALHALLA_PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
);
