import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { parse as parseBlock } from 'osm-pbf-parser-node';

import { decodeOrThrow, readFileBlocks } from './pbfBlocks';

export type OsmTags = Record<string, string | undefined>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 64;

async function assertPbfSignature(sourcePath: string): Promise<void> {
  const head = await buffer(createReadStream(sourcePath, { end: SIGNATURE_SEARCH_BYTES })).catch(
    (cause: NodeJS.ErrnoException) => {
      const reason = cause.code === 'ENOENT' ? 'does not exist' : `is unreadable: ${cause.message}`;
      throw new Error(`${sourcePath} ${reason}`, { cause });
    },
  );
  if (!head.includes(SIGNATURE)) {
    throw new Error(`${sourcePath} is not an .osm.pbf file: it has no ${SIGNATURE} block`);
  }
}

/**
 * Streams the elements of an `.osm.pbf` file in file order, which by convention is nodes, ways,
 * relations. `tags` is absent on an untagged element. Rejects with the cause on a missing,
 * truncated or corrupt file.
 */
export async function readOsmElements(
  sourcePath: string,
  onElement: (element: OsmElement) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await assertPbfSignature(sourcePath);
  for await (const { type, content, readFraction } of readFileBlocks(sourcePath)) {
    if (type !== 'OSMData') continue;
    const elements = decodeOrThrow(sourcePath, () => parseBlock(content, {}) as OsmElement[]);
    for (const element of elements) onElement(element);
    onProgress?.(readFraction);
  }
}
