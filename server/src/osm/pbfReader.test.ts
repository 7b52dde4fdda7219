import { PbfWriter } from 'pbf';
import { afterAll, describe, expect, it } from 'vitest';

import { readFileBlocks } from './pbfBlocks';
import { encodeOsmPbf } from './pbfEncoder';
import { type OsmElement, readOsmElements } from './pbfReader';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const [RAW_FIELD, LZ4_FIELD] = [1, 6];

const directory = new TemporaryDirectory();
const validPbf = encodeOsmPbf(new ExtractBuilder().data);

afterAll(() => directory.remove());

async function readAllElements(sourcePath: string) {
  const elements: OsmElement[] = [];
  await readOsmElements(sourcePath, (element) => elements.push(element));
  return elements;
}

/** Returns `validPbf` with each block's decompressed content in the `Blob` field `blobField`. */
async function rewriteBlocks(blobField: number) {
  const chunks: Uint8Array[] = [];
  for await (const { type, content } of readFileBlocks(directory.writeFile(validPbf))) {
    const [blob, header] = [new PbfWriter(), new PbfWriter()];
    blob.writeBytesField(blobField, content);
    const blobBytes = blob.finish();
    header.writeStringField(1, type);
    header.writeVarintField(3, blobBytes.length);
    const headerBytes = header.finish();
    chunks.push(Uint8Array.of(0, 0, 0, headerBytes.length), headerBytes, blobBytes);
  }
  return directory.writeFile(Buffer.concat(chunks));
}

describe('readOsmElements', () => {
  it('emits the elements in file order, without the header', async () => {
    const elements = await readAllElements(directory.writeFile(validPbf));
    expect(elements.map(({ type }) => type)).toEqual(['node', 'node', 'way']);
  });

  it('reads an uncompressed file like a compressed one', async () => {
    const expectedElements = await readAllElements(directory.writeFile(validPbf));
    expect(await readAllElements(await rewriteBlocks(RAW_FIELD))).toEqual(expectedElements);
  });

  it('rejects an LZ4 block with the name of the compression', async () => {
    await expect(readAllElements(await rewriteBlocks(LZ4_FIELD))).rejects.toThrow(
      'has LZ4 compression',
    );
  });

  it('rejects with the error that onElement throws', async () => {
    const result = readOsmElements(directory.writeFile(validPbf), () => {
      throw new Error('unsorted');
    });
    await expect(result).rejects.toThrow('unsorted');
  });

  it('rejects a missing file', async () => {
    await expect(readAllElements(directory.createPath())).rejects.toThrow('does not exist');
  });

  it.each([
    ['an empty file', '', 'is not an .osm.pbf file'],
    ['OSM XML', '<?xml version="1.0"?><osm/>', 'is not an .osm.pbf file'],
    ['a truncated file', validPbf.subarray(0, -10), 'is truncated'],
    ['a corrupt block', Buffer.from(validPbf).fill(0, validPbf.length - 20), 'is corrupt'],
  ])('rejects %s with the cause', async (_title, content, expectedMessage) => {
    await expect(readAllElements(directory.writeFile(content))).rejects.toThrow(expectedMessage);
  });
});
