import { parseMeasurements } from './measurements';
import { NOW } from '../../test/builders';

const HEADER = 'timestamp,attic_temp_c,attic_rh,outdoor_temp_c,outdoor_rh';
const ROW = '2027-01-11T10:00,21.5,65,-15,80';
const CSV_TEXT = `${HEADER}\n${ROW}`;

describe('parseMeasurements', () => {
  it.each([
    ['commas', CSV_TEXT],
    ['tabs', CSV_TEXT.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CSV_TEXT.replaceAll(',', ';').replace('.', ',')],
    ['a BOM, CRLF and empty rows', `\uFEFF${HEADER}\r\n\r\n${ROW}\r\n,,,,\r\n`],
    ['padded cells', CSV_TEXT.replaceAll(',', ' , ')],
    ['exponent notation', CSV_TEXT.replace('21.5', '2.15E+01')],
    ['the wall-clock time before a UTC offset', CSV_TEXT.replace('T10:00', ' 10:00:00-05:00')],
  ])('reads %s', (_, csvText) => {
    expect(parseMeasurements(csvText)).toEqual({
      roomNames: ['attic'],
      rows: [
        {
          timestamp: expect.any(String),
          time: NOW,
          rooms: new Map([['attic', { tempC: 21.5, rh: 65 }]]),
          outdoor: { tempC: -15, rh: 80, windKmh: null, precipMm: null },
        },
      ],
      warnings: [],
    });
  });

  it('matches columns without case, and keeps the case of a room name', () => {
    const { rows } = parseMeasurements(`${HEADER.toUpperCase()}\n${ROW}`);
    expect(rows[0]?.rooms).toEqual(new Map([['ATTIC', { tempC: 21.5, rh: 65 }]]));
  });

  it('sorts rows by time', () => {
    const { rows } = parseMeasurements(`${CSV_TEXT}\n2027-01-11T09:00,21,65,5,80`);
    expect(rows.map(({ timestamp }) => timestamp.slice(-5))).toEqual(['09:00', '10:00']);
  });

  it.each([
    ['', []],
    ['NaN', []],
    ['70.7', ['Ignored out-of-range values of attic_temp_c, the first on line 2: 70.7']],
  ])('omits a room at the temperature %j, with the warnings %j', (text, expectedWarnings) => {
    const { rows, warnings } = parseMeasurements(CSV_TEXT.replace('21.5', text));
    expect(rows[0]?.rooms.size).toBe(0);
    expect(warnings).toEqual(expectedWarnings);
  });

  it.each(['wind_speed', 'cellar_rh'])('warns about the unused column %s', (column) => {
    const { warnings } = parseMeasurements(`${HEADER},${column}\n${ROW},60`);
    expect(warnings).toEqual([`Ignored the unrecognized column ${column}`]);
  });

  it.each([
    ['at least 1 data row, got 0', HEADER],
    ['1 column timestamp, got 0: export', `Export\n${CSV_TEXT}`],
    ['1 column attic_rh, got 0', CSV_TEXT.replace('attic_rh', 'humidity')],
    ['1 column wind_kmh, got 2', `${HEADER},wind_kmh,wind_kmh\n${ROW},60,5`],
    ['<room>_temp_c and <room>_rh', 'timestamp,outdoor_temp_c,outdoor_rh\n'],
    ['Line 2: attic_rh must be a number, got "high"', CSV_TEXT.replace('65', 'high')],
    ['got "01/11/2027T10:00"', CSV_TEXT.replace('2027-01-11', '01/11/2027')],
    ['got "2027-02-30T10:00"', CSV_TEXT.replace('01-11', '02-30')],
    ['got 6 on line 2', CSV_TEXT.replace('21.5', '21,5')],
  ])('throws "%s"', (message, csvText) => {
    expect(() => parseMeasurements(csvText)).toThrow(message);
  });
});
