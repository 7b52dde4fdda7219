import type { FileAccess, SharedFile } from '../../src/types/files';

export class FakeFileAccess implements FileAccess {
  readonly sharedFiles: SharedFile[] = [];
  /** The content of the file that the user picks. Null cancels the picker. */
  pickedContent: string | Uint8Array | null = null;

  async pickFile() {
    const content = this.pickedContent;
    if (content === null) return null;
    const bytes = Buffer.from(content);
    return { sizeBytes: bytes.length, readText: async () => bytes.toString() };
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
