import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { DatabaseFiles } from '../types/device';

function getFile(name: string): File {
  // expo-sqlite exports a path, and expo-file-system requires a URI.
  return new File(`file://${defaultDatabaseDirectory}`, name);
}

export const expoDatabaseFiles: DatabaseFiles = {
  hasFile: async (name) => getFile(name).exists,
  readFile: (name) => getFile(name).bytes(),
  renameFile: async (name, newName) => getFile(name).rename(newName),
};
