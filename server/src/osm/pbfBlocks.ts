// Field numbers follow fileformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import { type FileHandle, open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';

import { PbfReader } from 'pbf';

interface FileBlock {
  type: string;
  /** Decompressed. */
  content: Buffer;
  /** The share of the file that has been read, from 0 to 1. */
  readFraction: number;
}

const HEADER_LENGTH_BYTES = 4;
const BLOB_SIZE_FIELD = 2;
const COMPRESSION_BY_BLOB_FIELD: Record<number, string> = {
  1: 'none',
  3: 'zlib',
  4: 'LZMA',
  5: 'bzip2',
  6: 'LZ4',
  7: 'Zstandard',
};

function decodeBlobHeader(bytes: Buffer): { type: string; blobLength: number } {
  return new PbfReader(bytes).readFields(
    (field, header, reader) => {
      if (field === 1) header.type = reader.readString();
      if (field === 3) header.blobLength = reader.readVarint();
    },
    { type: '', blobLength: 0 },
  );
}

function decodeBlob(bytes: Buffer): { compression?: string; data: Uint8Array } {
  return new PbfReader(bytes).readFields<ReturnType<typeof decodeBlob>>(
    (field, blob, reader) => {
      if (field === BLOB_SIZE_FIELD) return;
      blob.compression = COMPRESSION_BY_BLOB_FIELD[field];
      blob.data = reader.readBytes();
    },
    { data: new Uint8Array() },
  );
}

/** Calls `decode`, and reports whatever it throws as a corrupt `sourcePath`. */
export function decodeOrThrow<Result>(sourcePath: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    throw new Error(`${sourcePath} is corrupt: a block cannot be decoded`, { cause });
  }
}

function decompressBlob(sourcePath: string, bytes: Buffer): Buffer {
  const { compression = 'zlib', data } = decodeOrThrow(sourcePath, () => decodeBlob(bytes));
  if (compression === 'none') return Buffer.from(data);
  if (compression === 'zlib') return decodeOrThrow(sourcePath, () => inflateSync(data));
  throw new Error(
    `${sourcePath} has ${compression} compression, expected zlib or none. ` +
      'Convert it with: osmium cat FILE.osm.pbf --output NEW.osm.pbf',
  );
}

async function* readBlocks(sourcePath: string, file: FileHandle): AsyncGenerator<FileBlock> {
  const { size } = await file.stat();
  let position = 0;
  const readBytes = async (length: number): Promise<Buffer> => {
    if (position + length > size) {
      throw new Error(`${sourcePath} is truncated: it ends inside a block`);
    }
    const { buffer } = await file.read({ buffer: Buffer.alloc(length), position });
    position += length;
    return buffer;
  };

  while (position < size) {
    const headerLength = (await readBytes(HEADER_LENGTH_BYTES)).readUInt32BE();
    const headerBytes = await readBytes(headerLength);
    const { type, blobLength } = decodeOrThrow(sourcePath, () => decodeBlobHeader(headerBytes));
    const content = decompressBlob(sourcePath, await readBytes(blobLength));
    yield { type, content, readFraction: position / size };
  }
}

/** Yields the blocks of an `.osm.pbf` file. The parser's own stream rejects uncompressed ones. */
export async function* readFileBlocks(sourcePath: string): AsyncGenerator<FileBlock> {
  const file = await open(sourcePath);
  try {
    yield* readBlocks(sourcePath, file);
  } finally {
    await file.close();
  }
}
