import { parse } from 'csv-parse/sync';
import { parseISO } from 'date-fns/parseISO';

import { parseDecimal } from '../../src/domain/numbers';
import type { Climate } from '../../src/domain/psychrometrics';
import {
  sanitizeSensorValue,
  type Characteristic,
  type SensorPlacement,
} from '../../src/domain/sensor';
import type { Timestamp } from '../../src/domain/time';

export interface MeasurementRow {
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
}

interface CsvRecord {
  record: Record<string, string | undefined>;
  info: { lines: number };
}

const OUTDOOR_PREFIX = 'outdoor';
const COLUMN_SUFFIX_PATTERN = /(^outdoor)?(_temp_c|_rh)$|^(timestamp|wind_kmh|precip_mm)$/i;
const MISSING_VALUE_PATTERN = /^(|n\/?a|nan|null|none|unknown|unavailable)$/i;
const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?)(Z|[+-]\d\d:?\d\d)?$/;

export function parseMeasurements(csvText: string): Measurements {
  let roomNames: string[] = [];
  const records = parse<CsvRecord>(csvText, {
    bom: true,
    trim: true,
    info: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    delimiter: /[;\t,]/.exec(csvText)?.[0],
    columns: (header: string[]) => {
      const columns = header.map((column) =>
        column.replace(COLUMN_SUFFIX_PATTERN, (suffix) => suffix.toLowerCase()),
      );
      roomNames = listRoomNames(columns);
      return columns;
    },
  });
  if (records.length === 0) throw new Error('The file must have at least 1 data row, got 0');
  const rows = records.map((record) => parseRow(record, roomNames));
  return { roomNames, rows: rows.sort((a, b) => a.time - b.time) };
}

function listRoomNames(columns: string[]): string[] {
  const prefixes = new Set(
    columns.flatMap((column) => /^(.+)_(?:temp_c|rh)$/.exec(column)?.[1] ?? []),
  );
  const requiredColumns = [
    'timestamp',
    ...[...prefixes, OUTDOOR_PREFIX].flatMap((prefix) => [`${prefix}_temp_c`, `${prefix}_rh`]),
  ];
  for (const requiredColumn of requiredColumns) {
    const count = columns.filter((column) => column === requiredColumn).length;
    if (count !== 1)
      throw new Error(`The header must have 1 column ${requiredColumn}, got ${count}`);
  }
  prefixes.delete(OUTDOOR_PREFIX);
  if (prefixes.size === 0)
    throw new Error('The header must have the columns <room>_temp_c and <room>_rh');
  return [...prefixes];
}

function parseRow(
  { record, info: { lines: lineNumber } }: CsvRecord,
  roomNames: string[],
): MeasurementRow {
  function parseValue(
    column: string,
    characteristic: Characteristic,
    placement: SensorPlacement,
  ): number | null {
    const text = record[column] ?? '';
    if (MISSING_VALUE_PATTERN.test(text)) return null;
    const value = parseDecimal(text);
    if (value === null)
      throw new Error(`Line ${lineNumber}: ${column} must be a decimal number, got "${text}"`);
    return sanitizeSensorValue(characteristic, value, placement);
  }

  function parseClimate(prefix: string, placement: SensorPlacement): Climate | null {
    const tempC = parseValue(`${prefix}_temp_c`, 'temp', placement);
    const rh = parseValue(`${prefix}_rh`, 'humidity', placement);
    return tempC === null || rh === null ? null : { tempC, rh };
  }

  // A UTC offset is ignored, because quiet hours follow the wall clock.
  const { timestamp = '' } = record;
  const time = parseISO(TIMESTAMP_PATTERN.exec(timestamp)?.[1] ?? '').getTime();
  if (Number.isNaN(time))
    throw new Error(
      `Line ${lineNumber}: timestamp must be yyyy-MM-ddTHH:mm[:ss], got "${timestamp}"`,
    );

  const rooms = new Map<string, Climate>();
  for (const roomName of roomNames) {
    const climate = parseClimate(roomName, 'indoor');
    if (climate) rooms.set(roomName, climate);
  }
  const outdoorClimate = parseClimate(OUTDOOR_PREFIX, 'outdoor');
  const windKmh = parseValue('wind_kmh', 'wind', 'outdoor');
  const precipMm = parseValue('precip_mm', 'precipitation', 'outdoor');
  return {
    timestamp,
    time,
    rooms,
    outdoor: outdoorClimate && { ...outdoorClimate, windKmh, precipMm },
  };
}
