import Papa from 'papaparse';

import type { LocationFix } from '../../src/types/location';

/** The number of consistent fixes needed for the app to accept the trace's start as its new position. */
const LEAD_IN_FIX_COUNT = 5;

type Column = keyof LocationFix;

/** The range of `ts` is the years 2001 to 2286, which excludes a timestamp in seconds. */
const COLUMN_RANGES: Record<Column, [minimum: number, maximum: number]> = {
  ts: [1e12, 1e13],
  lat: [-90, 90],
  lon: [-180, 180],
  speedKmh: [0, 1000],
  accuracyM: [0, 100_000],
  headingDeg: [0, 360],
};
const COLUMNS = Object.keys(COLUMN_RANGES) as Column[];

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^a-z]/g, '');
}

function parseFix(cells: string[], headers: string[], lineNumber: number): LocationFix {
  function getCell(column: Column): string {
    return cells[headers.indexOf(normalizeHeader(column))]?.trim() ?? '';
  }

  function parseNumber(column: Column): number {
    const cell = getCell(column);
    const value = Number(cell.replace(',', '.'));
    const [minimum, maximum] = COLUMN_RANGES[column];
    if (cell !== '' && value >= minimum && value <= maximum) return value;
    const expected =
      column === 'ts' ? 'epoch milliseconds' : `a number from ${minimum} to ${maximum}`;
    throw new Error(`Line ${lineNumber}: ${column} must be ${expected}, received "${cell}"`);
  }

  const extraCell = cells.slice(headers.length).find((cell) => cell.trim() !== '');
  if (extraCell !== undefined) {
    throw new Error(`Line ${lineNumber}: the value "${extraCell}" has no column in the header`);
  }
  return {
    ts: parseNumber('ts'),
    lat: parseNumber('lat'),
    lon: parseNumber('lon'),
    speedKmh: getCell('speedKmh') === '' ? null : parseNumber('speedKmh'),
    accuracyM: parseNumber('accuracyM'),
    headingDeg: getCell('headingDeg') === '' ? null : parseNumber('headingDeg'),
  };
}

/** Returns the fixes of a CSV trace in time order. Throws an error that names the invalid line. */
export function parseTrace(csvText: string): LocationFix[] {
  const [headerLine, ...dataLines] = Papa.parse<string[]>(csvText.replace(/\r\n?/g, '\n'))
    .data.map((cells, index) => ({ cells, lineNumber: index + 1 }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
  if (headerLine === undefined) throw new Error('The file is empty');

  const headers = headerLine.cells.map(normalizeHeader);
  if (!COLUMNS.every((column) => headers.includes(normalizeHeader(column)))) {
    const received = headerLine.cells.join().slice(0, 80);
    throw new Error(
      `Line ${headerLine.lineNumber}: the header must be "${COLUMNS.join()}", received "${received}"`,
    );
  }
  if (dataLines.length === 0) throw new Error('The file has no lines after its header');
  return dataLines
    .map(({ cells, lineNumber }) => parseFix(cells, headers, lineNumber))
    .sort((first, second) => first.ts - second.ts);
}

/**
 * Shifts the trace to follow a fix at `previousFixTimeMs`. Its start is repeated at intervals of
 * 1 ms, so the implied speed marks any offset as a jump, which a recording does not count.
 */
export function rebaseTrace(fixes: LocationFix[], previousFixTimeMs: number): LocationFix[] {
  const leadInFixes = Array.from({ length: LEAD_IN_FIX_COUNT }, (_, index) => ({
    ...fixes[0],
    ts: previousFixTimeMs + index + 1,
    accuracyM: 1,
  }));
  const shiftMs = previousFixTimeMs + LEAD_IN_FIX_COUNT + 1 - fixes[0].ts;
  return [...leadInFixes, ...fixes.map((fix) => ({ ...fix, ts: fix.ts + shiftMs }))];
}
