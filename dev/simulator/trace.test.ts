import { describe, expect, it } from 'vitest';

import { parseTrace } from './trace';

const HEADER = 'ts,lat,lon,speedKmh,accuracyM,headingDeg';
const LINES = ['1700000000000,47.5,9.25,36.5,4,90', '1700000001000,47.5,9.26,,4,'];
const CSV_TEXT = [HEADER, ...LINES].join('\n');
const EXPECTED_FIXES = [
  { ts: 1700000000000, lat: 47.5, lon: 9.25, speedKmh: 36.5, accuracyM: 4, headingDeg: 90 },
  { ts: 1700000001000, lat: 47.5, lon: 9.26, speedKmh: null, accuracyM: 4, headingDeg: null },
];

describe('parseTrace', () => {
  it.each([
    ['empty cells as missing values', CSV_TEXT],
    ['a byte order mark and CRLF', `\uFEFF${CSV_TEXT.replaceAll('\n', '\r\n')}\r\n`],
    ['semicolons and decimal commas', CSV_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
    ['upper case and padded cells', CSV_TEXT.toUpperCase().replaceAll(',', ' , ')],
    ['mixed line endings', CSV_TEXT.replace('\n', '\r\n')],
    ['blank lines', CSV_TEXT.replaceAll('\n', '\n\n')],
    ['lines out of time order', [HEADER, LINES[1], LINES[0]].join('\n')],
  ])('reads %s', (_, csvText) => {
    expect(parseTrace(csvText)).toEqual(EXPECTED_FIXES);
  });

  it.each([
    [
      '1700000002000,north,9,0,4,0',
      'Line 4: lat must be a number from -90 to 90, received "north"',
    ],
    ['1700000002000,47,,0,4,0', 'Line 4: lon must be a number from -180 to 180, received ""'],
    ['1700000002,47,9,0,4,0', 'Line 4: ts must be epoch milliseconds, received "1700000002"'],
    ['1700000002000,47,5,9,0,4,7', 'Line 4: the value "7" has no column in the header'],
  ])('names the line and the value in %s', (line, expectedMessage) => {
    expect(() => parseTrace(`${CSV_TEXT}\n${line}`)).toThrow(expectedMessage);
  });

  it('names the expected header when a column is missing', () => {
    expect(() => parseTrace('time,lat,lon\n1,2,3')).toThrow(`the header must be "${HEADER}"`);
  });

  it.each([
    ['', 'The file is empty'],
    [HEADER, 'The file has no lines after its header'],
  ])('rejects a file without fixes: "%s"', (csvText, expectedMessage) => {
    expect(() => parseTrace(csvText)).toThrow(expectedMessage);
  });
});
