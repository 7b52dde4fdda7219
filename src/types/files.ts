interface PickedFile {
  sizeBytes: number;
  /** Decodes as UTF-8. A byte-order mark may remain. */
  readText(): Promise<string>;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  /** Written as UTF-8. */
  text: string;
}

export interface FileAccess {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves when the share sheet closes. The system does not report whether the file was sent. */
  shareFile(file: SharedFile): Promise<void>;
}

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
