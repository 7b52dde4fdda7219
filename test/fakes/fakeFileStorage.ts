export class FakeFileStorage {
  readonly files = new Map<string, Uint8Array>();

  async get(name: string) {
    return this.files.get(name)?.slice();
  }

  async set(name: string, fileBytes: Uint8Array) {
    this.files.set(name, fileBytes);
  }

  async del(name: string) {
    this.files.delete(name);
  }
}
