// Field numbers follow fileformat.proto and osmformat.proto:
// https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

type Tags = Record<string, string>;

interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

interface OsmWay {
  id: number;
  refs: number[];
  tags: Tags;
}

interface OsmRelation {
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags: Tags;
}

export interface OsmData {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

/** Returns the index of `text` in the string table of the block, adding it on first use. */
type InternString = (text: string) => number;
type GroupWriter<Element> = (group: PbfWriter, elements: Element[], intern: InternString) => void;

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;
const NANODEGREES_PER_UNIT = 100;
const MEMBER_TYPE_CODES = { node: 0, way: 1, relation: 2 };

/** Encodes `data` as an `.osm.pbf` file, sorted by type and then id as Valhalla requires. */
export function encodeOsmPbf({ nodes, ways, relations }: OsmData): Buffer {
  return Buffer.concat([
    encodeFileBlock('OSMHeader', encodeHeader(nodes)),
    ...encodeDataBlocks(nodes, writeDenseNodes),
    ...encodeDataBlocks(ways, writeWays),
    ...encodeDataBlocks(relations, writeRelations),
  ]);
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', payload: Uint8Array): Buffer {
  const blob = new PbfWriter();
  blob.writeVarintField(2, payload.length);
  blob.writeBytesField(3, deflateSync(payload));
  const blobBytes = blob.finish();

  const header = new PbfWriter();
  header.writeStringField(1, type);
  header.writeVarintField(3, blobBytes.length);
  const headerBytes = header.finish();

  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(headerBytes.length);
  return Buffer.concat([headerLength, headerBytes, blobBytes]);
}

function encodeHeader(nodes: OsmNode[]): Uint8Array {
  const header = new PbfWriter();
  if (nodes.length > 0) header.writeMessage(1, writeBoundingBox, nodes);
  header.writeStringField(4, 'OsmSchema-V0.6');
  header.writeStringField(4, 'DenseNodes');
  return header.finish();
}

function writeBoundingBox(nodes: OsmNode[], box: PbfWriter): void {
  const west = nodes.reduce((bound, { lon }) => Math.min(bound, lon), Infinity);
  const east = nodes.reduce((bound, { lon }) => Math.max(bound, lon), -Infinity);
  const north = nodes.reduce((bound, { lat }) => Math.max(bound, lat), -Infinity);
  const south = nodes.reduce((bound, { lat }) => Math.min(bound, lat), Infinity);
  [west, east, north, south].forEach((degrees, index) => {
    box.writeSVarintField(index + 1, toUnits(degrees) * NANODEGREES_PER_UNIT);
  });
}

function encodeDataBlocks<Element extends { id: number }>(
  elements: Element[],
  writeGroup: GroupWriter<Element>,
): Buffer[] {
  const sorted = [...elements].sort((first, second) => first.id - second.id);
  const blocks: Buffer[] = [];
  for (let start = 0; start < sorted.length; start += ELEMENTS_PER_BLOCK) {
    // Index 0 ends a dense node's tag list, so no string (not even '') may use it.
    const stringIndexes = new Map<string, number>();
    const group = new PbfWriter();
    writeGroup(group, sorted.slice(start, start + ELEMENTS_PER_BLOCK), (text) => {
      const index = stringIndexes.get(text) ?? stringIndexes.size + 1;
      stringIndexes.set(text, index);
      return index;
    });

    const stringTable = new PbfWriter();
    for (const text of ['', ...stringIndexes.keys()]) stringTable.writeStringField(1, text);

    const block = new PbfWriter();
    block.writeBytesField(1, stringTable.finish());
    block.writeBytesField(2, group.finish());
    blocks.push(encodeFileBlock('OSMData', block.finish()));
  }
  return blocks;
}

function writeDenseNodes(group: PbfWriter, nodes: OsmNode[], intern: InternString): void {
  const tagIndexes = nodes.flatMap(({ tags = {} }) => [
    ...Object.entries(tags).flat().map(intern),
    0,
  ]);
  const dense = new PbfWriter();
  dense.writePackedSVarint(1, toDeltas(nodes.map(({ id }) => id)));
  dense.writePackedSVarint(8, toDeltas(nodes.map(({ lat }) => toUnits(lat))));
  dense.writePackedSVarint(9, toDeltas(nodes.map(({ lon }) => toUnits(lon))));
  dense.writePackedVarint(10, tagIndexes);
  group.writeBytesField(2, dense.finish());
}

function writeWays(group: PbfWriter, ways: OsmWay[], intern: InternString): void {
  for (const way of ways) {
    const message = createElementMessage(way, intern);
    message.writePackedSVarint(8, toDeltas(way.refs));
    group.writeBytesField(3, message.finish());
  }
}

function writeRelations(group: PbfWriter, relations: OsmRelation[], intern: InternString): void {
  for (const relation of relations) {
    const roleIndexes = relation.members.map(({ role }) => intern(role));
    const typeCodes = relation.members.map(({ type }) => MEMBER_TYPE_CODES[type]);
    const message = createElementMessage(relation, intern);
    message.writePackedVarint(8, roleIndexes);
    message.writePackedSVarint(9, toDeltas(relation.members.map(({ ref }) => ref)));
    message.writePackedVarint(10, typeCodes);
    group.writeBytesField(4, message.finish());
  }
}

/** Starts a message with the fields that ways and relations share: id, keys and values. */
function createElementMessage({ id, tags }: OsmWay | OsmRelation, intern: InternString): PbfWriter {
  const message = new PbfWriter();
  message.writeVarintField(1, id);
  message.writePackedVarint(2, Object.keys(tags).map(intern));
  message.writePackedVarint(3, Object.values(tags).map(intern));
  return message;
}

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}
