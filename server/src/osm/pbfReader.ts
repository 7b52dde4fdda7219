import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { OSMTransform } from 'osm-pbf-parser-node';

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

/** The parser emits the file header in the same stream as the elements. */
type ParsedItem = OsmElement | { type?: undefined };

const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 64;

/** `OSMTransform` throws on malformed input instead of emitting an error, which ends the process. */
class PbfParser extends OSMTransform {
  constructor(private readonly sourcePath: string) {
    super({ withTags: true, withInfo: false }, { readableHighWaterMark: 1 });
  }

  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error(`${this.sourcePath} is corrupt: a block cannot be decoded`, { cause }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error(`${this.sourcePath} is truncated: it ends inside a block`, { cause }));
    }
  }
}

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
  const { size } = await stat(sourcePath);
  const file = createReadStream(sourcePath);
  const parser = new PbfParser(sourcePath);
  // `pipeline` would replace an error that a callback throws with a generic AbortError.
  file.on('error', (error) => parser.destroy(error));
  try {
    for await (const block of file.pipe(parser) as AsyncIterable<ParsedItem[]>) {
      for (const item of block) if (item.type) onElement(item);
      onProgress?.(file.bytesRead / size);
    }
  } finally {
    file.destroy();
  }
}
