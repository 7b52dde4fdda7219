import { afterAll, describe, expect, it } from 'vitest';

import { encodeOsmPbf } from './pbfEncoder';
import { type OsmElement, readOsmElements } from './pbfReader';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const directory = new TemporaryDirectory();
const validPbf = encodeOsmPbf(new ExtractBuilder().data);

afterAll(() => directory.remove());

async function readAllElements(sourcePath: string) {
  const elements: OsmElement[] = [];
  await readOsmElements(sourcePath, (element) => elements.push(element));
  return elements;
}

describe('readOsmElements', () => {
  it('emits the elements in file order, without the header', async () => {
    const elements = await readAllElements(directory.writeFile(validPbf));
    expect(elements.map(({ type }) => type)).toEqual(['node', 'node', 'way']);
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
