import { screen } from '@testing-library/react-native';

import { buildCompletedSession, buildReading, buildSnapshot, NOW } from '../../../test/builders';
import { launchRoomDetail } from '../../../test/roomScreenHelpers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

describe('with one reading', () => {
  it('says how much data each pattern still needs', async () => {
    await launchRoomDetail({ readings: [buildReading()] });

    expect(screen.getByText('Needs readings on 6 more days')).toBeOnTheScreen();
    expect(screen.getByText(/Needs 3 more airings/)).toBeOnTheScreen();
  });
});

describe('with 8 days of hourly readings at 50 %', () => {
  it.each([
    { morningRh: 70, expectedText: 'Dampest around 07:00' },
    { morningRh: 51, expectedText: 'No time of day is clearly damper' },
  ])('shows "$expectedText" for $morningRh % at 07:00', async ({ morningRh, expectedText }) => {
    const readings = Array.from({ length: 8 * 24 }, (_, index) => {
      const takenAt = NOW - index * HOUR_MS;
      return buildReading({ takenAt, rh: new Date(takenAt).getHours() === 7 ? morningRh : 50 });
    });

    await launchRoomDetail({ readings });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('with 3 sessions of 10 min at 4 air changes per hour', () => {
  beforeEach(async () => {
    const startTimes = [1, 2, 3].map((ageDays) => NOW - ageDays * DAY_MS);
    const sessionReadings = startTimes.flatMap((startedAt) => [
      buildReading({ tempC: 21, rh: 65, takenAt: startedAt - MINUTE_MS }),
      buildReading({ tempC: 20, rh: 50, takenAt: startedAt + 11 * MINUTE_MS }),
    ]);
    await launchRoomDetail({
      readings: [...sessionReadings, buildReading({ tempC: 21, rh: 65 })],
      sessions: startTimes.map((startedAt) => buildCompletedSession({ startedAt })),
      snapshots: startTimes.map((fetchedAt) =>
        buildSnapshot({ id: `snapshot-${fetchedAt}`, fetchedAt }),
      ),
    });
  });

  it('shows the learned rate and its sample count', () => {
    expect(screen.getByText('Half the air is fresh after 10 min')).toBeOnTheScreen();
    expect(screen.getByText('Estimated from 3 airings')).toBeOnTheScreen();
  });

  it('predicts 47 % with the learned rate, instead of 42 % with the default', () => {
    expect(screen.getByText('65 → about 47 %')).toBeOnTheScreen();
  });
});
