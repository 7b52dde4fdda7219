import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import { messages } from '../../i18n';
import type { Drive } from '../../types/drive';
import type { SpeedUnit } from '../../types/settings';
import { convertSpeed, formatDuration } from '../../utils/format';
import { formatDriveTitle } from '../../utils/formatDrive';
import { MILES_PER_KM } from '../../utils/units';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

export interface CsvOptions {
  speedUnit: SpeedUnit;
  decimalSeparator: string;
}

type CsvColumn = [heading: string, formatCell: (drive: Drive) => string];

/** Builds the log as CSV for a spreadsheet with the phone's regional settings. */
export class DriveCsvBuilder {
  private readonly columns: CsvColumn[];
  private readonly delimiter: string;
  private readonly chunks = [BYTE_ORDER_MARK];

  constructor(options: CsvOptions) {
    this.columns = createColumns(options);
    // Excel splits on semicolons in regions that write a decimal comma.
    this.delimiter = options.decimalSeparator === ',' ? ';' : ',';
    this.addRows([this.columns.map(([heading]) => heading)]);
  }

  addDrives(drives: Drive[]): void {
    this.addRows(drives.map((drive) => this.columns.map(([, formatCell]) => formatCell(drive))));
  }

  getText(): string {
    return this.chunks.join('');
  }

  private addRows(rows: string[][]): void {
    const config = { delimiter: this.delimiter, newline: LINE_END, escapeFormulae: /^\s*[=+\-@]/ };
    this.chunks.push(Papa.unparse(rows, config), LINE_END);
  }
}

function createColumns({ speedUnit, decimalSeparator }: CsvOptions): CsvColumn[] {
  const headings = messages.backup.csvHeadings;
  const unit = messages.common.speedUnits[speedUnit];
  const formatDecimal = (value: number | null, fractionDigitCount: number): string =>
    value?.toFixed(fractionDigitCount).replace('.', decimalSeparator === ',' ? ',' : '.') ?? '';
  const formatSpeedCell = (speedKmh: number): string =>
    formatDecimal(convertSpeed(speedKmh, speedUnit), 0);

  return [
    [headings.date, (drive) => lightFormat(drive.startedAt, 'yyyy-MM-dd')],
    [headings.start, (drive) => lightFormat(drive.startedAt, 'HH:mm')],
    [headings.end, (drive) => lightFormat(drive.endedAt, 'HH:mm')],
    [headings.title, formatDriveTitle],
    [headings.kilometers, (drive) => formatDecimal(drive.distanceM / 1000, 2)],
    [headings.miles, (drive) => formatDecimal((drive.distanceM / 1000) * MILES_PER_KM, 2)],
    [headings.duration, (drive) => formatDurationCell(drive.durationS)],
    [headings.moving, (drive) => formatDurationCell(drive.movingS)],
    [headings.stoppage, (drive) => formatDurationCell(drive.stoppedS)],
    [headings.noSignal, (drive) => formatDurationCell(drive.noSignalS)],
    [headings.topSpeed(unit), (drive) => formatSpeedCell(drive.topSpeedKmh)],
    [headings.averageSpeed(unit), (drive) => formatSpeedCell(drive.avgSpeedKmh)],
    [headings.zeroToHundred, (drive) => formatDecimal(drive.zeroToHundredS, 1)],
    [headings.zeroToSixty, (drive) => formatDecimal(drive.zeroToSixtyMphS, 1)],
  ];
}

/** Always `h:mm:ss`, because a spreadsheet reads `32:04` as 32 hours. */
function formatDurationCell(durationS: number): string {
  const { value } = formatDuration(durationS);
  return durationS < 3600 ? `0:${value.padStart(5, '0')}` : value;
}
