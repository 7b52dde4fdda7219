import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Logger } from '../types/device';
import type { FileAccess, SharedFile } from '../types/files';

const IOS_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

/**
 * Deletes the files that earlier launches shared. They cannot be deleted when the share sheet
 * closes, because an Android app may read the file after that.
 */
export function createExpoFileAccess(logger: Logger): FileAccess {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  try {
    if (exportDirectory.exists) exportDirectory.delete();
  } catch (error) {
    logger.logError(`Failed to delete ${exportDirectory.uri}`, error);
  }

  return {
    async pickFile() {
      // No MIME type filter: Android's file providers report different types for a .json file.
      const { result: file } = await File.pickFileAsync();
      return file && { sizeBytes: file.size, readText: () => file.text() };
    },

    async shareFile({ name, mimeType, text }) {
      const file = new File(exportDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
    },
  };
}
