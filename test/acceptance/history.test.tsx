import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { buildCompletedSession, buildReading, NOW } from '../builders';
import { countLineVertices } from '../chartHelpers';
import { pressControl } from '../renderApp';
import { launchRoomDetail } from '../roomScreenHelpers';

/** One reading an hour, alternating between 20 °C / 50 % and 22 °C / 60 %, and three sessions. */
const WEEK_FIXTURE = {
  readings: Array.from({ length: 7 * 24 }, (_, index) =>
    buildReading({
      takenAt: NOW - index * HOUR_MS,
      ...(index % 2 === 0 ? { tempC: 20, rh: 50 } : { tempC: 22, rh: 60 }),
    }),
  ),
  sessions: [1, 3, 5].map((ageDays) =>
    buildCompletedSession({ startedAt: NOW - ageDays * DAY_MS }),
  ),
};

describe('acceptance check 10: a room with 7 days of readings', () => {
  it('draws a humidity line and a temperature line through 168 hourly means for 7d', async () => {
    await launchRoomDetail(WEEK_FIXTURE);

    await pressControl('7d', 'radio');

    expect(countLineVertices(/^Humidity, Last 7 days/)).toBe(168);
    expect(countLineVertices(/^Temperature, Last 7 days/)).toBe(168);
  });

  it('draws a marker for each of the 3 sessions for 7d', async () => {
    await launchRoomDetail(WEEK_FIXTURE);

    await pressControl('7d', 'radio');

    expect(screen.getAllByTestId('session-marker')).toHaveLength(3);
  });

  it('draws only the 43 measured buckets of 180 for 30d, without an error', async () => {
    const { loggedErrors } = await launchRoomDetail(WEEK_FIXTURE);

    await pressControl('30d', 'radio');

    expect(countLineVertices(/^Humidity, Last 30 days/)).toBe(43);
    expect(countLineVertices(/^Temperature, Last 30 days/)).toBe(43);
    expect(loggedErrors).toEqual([]);
  });
});
