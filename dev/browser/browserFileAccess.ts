import type { FileAccess } from '../../src/types/files';

/** `pickFile` opens the browser's file dialog, and `shareFile` downloads the file. */
export const browserFileAccess: FileAccess = {
  async pickFile() {
    const file = await new Promise<File | undefined>((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0]);
      input.oncancel = () => resolve(undefined);
      input.click();
    });
    if (file === undefined) return null;
    return {
      sizeBytes: file.size,
      readText: () => file.text(),
    };
  },

  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
