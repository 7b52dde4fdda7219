import type { DatabaseFiles } from '../../src/types/device';

export interface FileStorage {
  get(name: string): Promise<Uint8Array | undefined>;
  set(name: string, fileBytes: Uint8Array): Promise<void>;
  del(name: string): Promise<void>;
}

export function createDatabaseFiles(storage: FileStorage): DatabaseFiles {
  async function readFile(name: string): Promise<Uint8Array> {
    const fileBytes = await storage.get(name);
    if (fileBytes === undefined) throw new Error(`File ${name} does not exist`);
    return fileBytes;
  }

  return {
    hasFile: async (name) => (await storage.get(name)) !== undefined,
    readFile,
    async renameFile(name, newName) {
      await storage.set(newName, await readFile(name));
      await storage.del(name);
    },
  };
}
