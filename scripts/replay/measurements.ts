import { parse } from 'csv-parse/sync';
import { parseISO } from 'date-fns/parseISO';

import { parseDecimal } from '../../src/domain/numbers';
import type { Climate } from '../../src/domain/psychrometrics';
import { sanitizeSensorValue, type Characteristic } from '../../src/domain/smartHome/sensor';
import type { Timestamp } from '../../src/domain/time';

interface MeasurementRow {
  /** As written in the file. */
  timestamp: string;
  time: Timestamp;
  /** By column prefix. A room with a missing or implausible value is absent. */
  rooms: Map<string, Climate>;
  outdoor: (Climate & { windKmh: number | null; precipMm: number | null }) | null;
}

export interface Measurements {
  roomNames: string[];
  /** Oldest first. */
  rows: MeasurementRow[];
  /** One message for each column that is ignored or has implausible values. */
  warnings: string[];
}

interface CsvRecord {
  /** By lower-case column name. */
  record: Record<string, string | undefined>;
  info: { lines: number };
}

const ROOM_COLUMN_PATTERN = /^(?!outdoor_temp_c$)(.+)_temp_c$/i;
const OPTIONAL_COLUMNS = ['wind_kmh', 'precip_mm'];
const MISSING_VALUE_PATTERN = /^(|n\/?a|nan|null|none|unknown|unavailable)$/i;
const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?)(Z|[+-]\d\d:?\d\d)?$/;

export function parseMeasurements(csvText: string): Measurements {
  let roomNames: string[] = [];
  const warningsByColumn = new Map<string, string>();
  const records = parse<CsvRecord>(csvText, {
    bom: true,
    trim: true,
    info: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    delimiter: /[;\t,]/.exec(csvText)?.[0],
    columns: (header: string[]) => {
      roomNames = header.flatMap((column) => ROOM_COLUMN_PATTERN.exec(column)?.[1] ?? []);
      const columns = header.map((column) => column.toLowerCase());
      checkColumns(columns, roomNames, warningsByColumn);
      return columns;
    },
  });
  if (records.length === 0) throw new Error('The file must have at least 1 data row, got 0');
  const rows = records.map((record) => parseRow(record, roomNames, warningsByColumn));
  rows.sort((a, b) => a.time - b.time);
  return { roomNames, rows, warnings: [...warningsByColumn.values()] };
}

function checkColumns(
  columns: string[],
  roomNames: string[],
  warningsByColumn: Map<string, string>,
): void {
  const prefixes = ['outdoor', ...roomNames.map((roomName) => roomName.toLowerCase())];
  const requiredColumns = [
    'timestamp',
    ...prefixes.flatMap((prefix) => [`${prefix}_temp_c`, `${prefix}_rh`]),
  ];
  const knownColumns = [...requiredColumns, ...OPTIONAL_COLUMNS];
  for (const knownColumn of knownColumns) {
    const count = columns.filter((column) => column === knownColumn).length;
    if (count > 1 || (count === 0 && requiredColumns.includes(knownColumn))) {
      throw new Error(
        `The first row must have 1 column ${knownColumn}, got ${count}: ${columns.join(', ')}`,
      );
    }
  }
  if (roomNames.length === 0) {
    throw new Error('The first row must have the columns <room>_temp_c and <room>_rh');
  }
  for (const column of columns.filter((name) => name !== '' && !knownColumns.includes(name))) {
    warningsByColumn.set(column, `Ignored the unrecognized column ${column}`);
  }
}

function parseRow(
  { record, info: { lines: lineNumber } }: CsvRecord,
  roomNames: string[],
  warningsByColumn: Map<string, string>,
): MeasurementRow {
  function parseValue(column: string, characteristic: Characteristic): number | null {
    const text = record[column] ?? '';
    if (MISSING_VALUE_PATTERN.test(text)) return null;
    // Number also reads the exponent notation of exported files.
    const value = parseDecimal(text) ?? Number(text);
    if (!Number.isFinite(value)) {
      throw new Error(`Line ${lineNumber}: ${column} must be a number, got "${text}"`);
    }
    const placement = column === 'outdoor_temp_c' ? 'outdoor' : 'indoor';
    const sanitizedValue = sanitizeSensorValue(characteristic, value, placement);
    if (sanitizedValue === null && !warningsByColumn.has(column)) {
      warningsByColumn.set(
        column,
        `Ignored out-of-range values of ${column}, the first on line ${lineNumber}: ${text}`,
      );
    }
    return sanitizedValue;
  }

  function parseClimate(prefix: string): Climate | null {
    const tempC = parseValue(`${prefix}_temp_c`, 'temp');
    const rh = parseValue(`${prefix}_rh`, 'humidity');
    return tempC === null || rh === null ? null : { tempC, rh };
  }

  // A UTC offset is ignored, because quiet hours follow the wall clock.
  const { timestamp = '' } = record;
  const time = parseISO(TIMESTAMP_PATTERN.exec(timestamp)?.[1] ?? '').getTime();
  if (Number.isNaN(time)) {
    throw new Error(
      `Line ${lineNumber}: timestamp must be yyyy-MM-ddTHH:mm[:ss], got "${timestamp}"`,
    );
  }

  const rooms = new Map<string, Climate>();
  for (const roomName of roomNames) {
    const climate = parseClimate(roomName.toLowerCase());
    if (climate) rooms.set(roomName, climate);
  }
  const outdoor = parseClimate('outdoor');
  const windKmh = parseValue('wind_kmh', 'wind');
  const precipMm = parseValue('precip_mm', 'precipitation');
  return { timestamp, time, rooms, outdoor: outdoor && { ...outdoor, windKmh, precipMm } };
}
