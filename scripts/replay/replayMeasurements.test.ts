import { parseMeasurements } from './measurements';
import { replayMeasurements } from './replayMeasurements';
import { getLocalTime } from '../../src/domain/time';

const HEADER = 'timestamp,attic_temp_c,attic_rh,outdoor_temp_c,outdoor_rh,wind_kmh,precip_mm';

/** Each row starts with a time on 11 January 2027. */
function replayRows(rows: string[]) {
  const lines = [HEADER, ...rows.map((row) => `2027-01-11T${row}`)];
  return replayMeasurements(parseMeasurements(lines.join('\n')));
}

describe('replayMeasurements', () => {
  it.each([
    ['12:00,21,65,5,80,51,0', { recommended: 1, notRecommended: 1 }],
    ['12:00,21,65,5,80,0,0.6', { recommended: 1, notRecommended: 1 }],
    ['12:00,,,,,,', { recommended: 2 }],
    ['12:01,21,65,,,,', { recommended: 1, weatherUnavailable: 1 }],
    ['13:01,,,5,80,0,0', { recommended: 1, noData: 1 }],
  ])('counts a recommended row at 10:00 and the row %s as %j', async (row, expected) => {
    const { statusCounts } = await replayRows(['10:00,21,65,5,80,0,0', row]);
    expect(statusCounts).toMatchObject(expected);
  });

  it('applies the default quiet hours and cooldown', async () => {
    const times = ['06:50', '07:00', '08:20', '08:30'];
    const { notifications } = await replayRows(times.map((time) => `${time},21,65,5,80,0,0`));
    expect(notifications).toMatchObject([
      { room: 'attic', timestamp: '2027-01-11T07:00' },
      { room: 'attic', timestamp: '2027-01-11T08:30' },
    ]);
  });

  it('starts a high-humidity event outside quiet hours, after a gap of over 60 min', async () => {
    const times = ['06:50', '07:00', '08:00', '09:01'];
    const { highHumidityEvents } = await replayRows(times.map((time) => `${time},21,65,5,80,0,0`));
    expect(highHumidityEvents.map(({ time }) => getLocalTime(time))).toEqual(['07:00', '09:01']);
  });
});
