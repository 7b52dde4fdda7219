// Reads only the fields that `traceEdges` requests, in half the time that decoding by Valhalla's
// whole schema takes. The field numbers are those of its api.proto, trip.proto and sign.proto.
import type { DrivingSide } from '@pacenote/contract';
import { PbfReader } from 'pbf';

import { selectRoadName } from './roadName';
import type { SignElement, ValhallaSign } from './signpost';

/** A section of a path between two junctions. */
export interface Edge {
  fromIndex: number;
  lengthKm: number;
  name?: string;
  speedLimitKmh?: number;
  isTunnel: boolean;
  isOneWay: boolean;
  drivingSide: DrivingSide;
  /** The sign to this edge at an ordinary junction or a turning lane. Maneuvers omit these. */
  guideSign?: ValhallaSign;
}

export interface Trace {
  /** Polyline with 6 decimals, latitude first. `Edge.fromIndex` is an index into it. */
  shape: string;
  edges: Edge[];
}

/** `Api.trip`, `Trip.routes` and `TripRoute.legs`. */
const LEG_FIELD_PATH = [2, 1, 1];
const LegField = { Node: 6, Shape: 8 };
const NodeField = { Edge: 1 };
const EdgeField = {
  Name: 1,
  LengthKm: 2,
  BeginShapeIndex: 7,
  Traversability: 9,
  Tunnel: 13,
  DriveOnLeft: 17,
  Sign: 19,
  SpeedLimit: 36,
};
const SignField = { GuideOntoStreet: 5, GuideTowardLocation: 6 };
/** The text of both `StreetName` and `TripSignElement`. */
const TEXT_FIELD = 1;

const SPEED_LIMIT_UNLIMITED = 255;
const TRAVERSABILITY_BOTH = 3;

/** Returns the position after the embedded message that `reader` is at. */
function readMessageEnd(reader: PbfReader): number {
  return reader.readVarint() + reader.pos;
}

/** Moves `reader` into the next message of `expectedField`, and returns the position after it. */
function enterMessage(reader: PbfReader, expectedField: number, end: number): number {
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === expectedField) return readMessageEnd(reader);
  }
  throw new Error(`the trace has no field ${expectedField} before byte ${end}`);
}

function readText(reader: PbfReader): string {
  const end = readMessageEnd(reader);
  let text = '';
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === TEXT_FIELD) text = reader.readString();
  }
  return text;
}

function readGuideSign(reader: PbfReader): ValhallaSign {
  const end = readMessageEnd(reader);
  const branches: SignElement[] = [];
  const destinations: SignElement[] = [];
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === SignField.GuideOntoStreet) branches.push({ text: readText(reader) });
    if (field === SignField.GuideTowardLocation) destinations.push({ text: readText(reader) });
  }
  return { exit_branch_elements: branches, exit_toward_elements: destinations };
}

function readEdge(reader: PbfReader): Edge {
  const end = readMessageEnd(reader);
  const names: string[] = [];
  // Protocol Buffers omit a field whose value is 0 or false.
  const edge: Edge = {
    fromIndex: 0,
    lengthKm: 0,
    name: undefined,
    speedLimitKmh: undefined,
    isTunnel: false,
    isOneWay: true,
    drivingSide: 'right',
    guideSign: undefined,
  };
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === EdgeField.Name) names.push(readText(reader));
    if (field === EdgeField.LengthKm) edge.lengthKm = reader.readFloat();
    if (field === EdgeField.BeginShapeIndex) edge.fromIndex = reader.readVarint();
    if (field === EdgeField.Traversability) {
      edge.isOneWay = reader.readVarint() !== TRAVERSABILITY_BOTH;
    }
    if (field === EdgeField.Tunnel) edge.isTunnel = true;
    if (field === EdgeField.DriveOnLeft) edge.drivingSide = 'left';
    if (field === EdgeField.Sign) edge.guideSign = readGuideSign(reader);
    if (field === EdgeField.SpeedLimit) edge.speedLimitKmh = reader.readVarint();
  }
  edge.name = selectRoadName(names);
  if (edge.speedLimitKmh === SPEED_LIMIT_UNLIMITED) edge.speedLimitKmh = undefined;
  return edge;
}

function readNode(reader: PbfReader, edges: Edge[]): void {
  const end = readMessageEnd(reader);
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === NodeField.Edge) edges.push(readEdge(reader));
  }
}

/** Decodes a `trace_attributes` response in the `pbf` format, which has one route with one leg. */
export function decodeTrace(bytes: Buffer): Trace {
  const reader = new PbfReader(bytes);
  const end = LEG_FIELD_PATH.reduce(
    (parentEnd, field) => enterMessage(reader, field, parentEnd),
    bytes.length,
  );
  const trace: Trace = { shape: '', edges: [] };
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === LegField.Node) readNode(reader, trace.edges);
    if (field === LegField.Shape) trace.shape = reader.readString();
  }
  return trace;
}
