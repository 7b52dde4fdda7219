// Reads rows from the bytes of a file that SQLite fails to open, as its `.recover` command does.
// expo-sqlite is built without that extension. Format: https://www.sqlite.org/fileformat2.html
import type { SqlValue } from '../../types/device';

/** SQLite's default, which the app never changes. The header that states it may be damaged. */
const PAGE_SIZE = 4096;
const TABLE_LEAF_PAGE_TYPE = 0x0d;
const LEAF_HEADER_SIZE = 8;
/** A longer record continues on overflow pages. Only route geometry is that long. */
const MAX_INLINE_RECORD_SIZE = PAGE_SIZE - 35;
const WAL_HEADER_SIZE = 32;
const WAL_FRAME_HEADER_SIZE = 24;
/** Sizes of the serial types 0 to 9. */
const FIXED_VALUE_SIZES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];

/** Returns the column values of every intact row of every table, in file order. */
export function readRecords(databaseBytes: Uint8Array, walBytes: Uint8Array): SqlValue[][] {
  const pages = new Map<number, DataView>();
  for (let offset = 0; offset < databaseBytes.length; offset += PAGE_SIZE) {
    pages.set(offset / PAGE_SIZE + 1, createView(databaseBytes, offset, PAGE_SIZE));
  }
  for (const [pageNumber, page] of readCommittedPages(walBytes)) pages.set(pageNumber, page);
  return [...pages.values()].flatMap(readLeafRecords);
}

/** The write-ahead log's pages up to its last commit, oldest first. */
function readCommittedPages(walBytes: Uint8Array): [pageNumber: number, page: DataView][] {
  const wal = createView(walBytes, 0, walBytes.length);
  const frameSize = WAL_FRAME_HEADER_SIZE + PAGE_SIZE;
  const pages: [number, DataView][] = [];
  let committedCount = 0;
  for (let offset = WAL_HEADER_SIZE; offset + frameSize <= walBytes.length; offset += frameSize) {
    // A frame with another salt than the header's precedes the last checkpoint.
    if (wal.getUint32(offset + 8) !== wal.getUint32(16)) break;
    const page = createView(walBytes, offset + WAL_FRAME_HEADER_SIZE, PAGE_SIZE);
    pages.push([wal.getUint32(offset), page]);
    const isCommitFrame = wal.getUint32(offset + 4) !== 0;
    if (isCommitFrame) committedCount = pages.length;
  }
  return pages.slice(0, committedCount);
}

function readLeafRecords(page: DataView): SqlValue[][] {
  if (page.byteLength < LEAF_HEADER_SIZE || page.getUint8(0) !== TABLE_LEAF_PAGE_TYPE) return [];
  return Array.from({ length: page.getUint16(3) }).flatMap((_, cellIndex) => {
    try {
      return [readCell(page, page.getUint16(LEAF_HEADER_SIZE + 2 * cellIndex))];
    } catch {
      // The cell points outside its page or is inconsistent.
      return [];
    }
  });
}

function readCell(page: DataView, cellOffset: number): SqlValue[] {
  let offset = cellOffset;
  function readVarint(): number {
    let value = 0;
    let byte: number;
    do {
      byte = page.getUint8(offset++);
      value = value * 0x80 + (byte & 0x7f);
    } while (byte >= 0x80);
    return value;
  }

  const recordSize = readVarint();
  const rowId = readVarint();
  const recordStart = offset;
  const valuesStart = recordStart + readVarint();
  const serialTypes: number[] = [];
  while (offset < valuesStart) serialTypes.push(readVarint());
  const sizes = serialTypes.map((type) => FIXED_VALUE_SIZES[type] ?? Math.floor((type - 12) / 2));
  const recordEnd = sizes.reduce((end, size) => end + size, valuesStart);
  if (
    recordSize > MAX_INLINE_RECORD_SIZE ||
    recordEnd !== recordStart + recordSize ||
    recordEnd > page.byteLength
  ) {
    throw new RangeError(`Row ${rowId} does not fit its recordSize ${recordSize} or its page`);
  }
  return serialTypes.map((serialType, index) => {
    offset += sizes[index];
    const start = page.byteOffset + offset - sizes[index];
    return decodeValue(serialType, new Uint8Array(page.buffer, start, sizes[index]));
  });
}

/** The schema has no BLOB columns, so every variable-length value is text. */
function decodeValue(serialType: number, bytes: Uint8Array): SqlValue {
  if (serialType === 0) return null;
  if (serialType === 7) return createView(bytes, 0, 8).getFloat64(0);
  if (serialType === 8 || serialType === 9) return serialType - 8;
  if (serialType > 9) return new TextDecoder().decode(bytes);
  const initialValue = bytes[0] >= 0x80 ? -1 : 0;
  return bytes.reduce((value, byte) => value * 0x100 + byte, initialValue);
}

function createView(bytes: Uint8Array, offset: number, maxLength: number): DataView {
  const length = Math.min(maxLength, bytes.length - offset);
  return new DataView(bytes.buffer, bytes.byteOffset + offset, length);
}
