import { screen } from '@testing-library/react-native';

import { RECORDED_CONDITIONS } from '../../dev/fakeWeather';
import { seedDatabase } from '../../dev/seedDatabase';
import { buildReading, buildRoom, parseLocalTime } from '../builders';
import { createAppDependencies, launchApp, renderApp, resumeAppAfter } from '../renderApp';

describe('acceptance check 4: 21 °C and 65 % indoors while isDay is false', () => {
  it.each([
    { daylightOnly: true, expectedChip: 'Wait', expectedCount: 0 },
    { daylightOnly: false, expectedChip: 'Air now', expectedCount: 1 },
  ])(
    'shows "$expectedChip" and sends $expectedCount notifications when daylightOnly is $daylightOnly',
    async ({ daylightOnly, expectedChip, expectedCount }) => {
      const dependencies = await createAppDependencies({
        settings: { daylightOnly },
        rooms: [buildRoom()],
        readings: [buildReading({ tempC: 21, rh: 65 })],
      });
      dependencies.weatherSource.conditions = { ...RECORDED_CONDITIONS, isDay: false };

      await renderApp(dependencies);

      expect(screen.getByText(expectedChip)).toBeOnTheScreen();
      expect(dependencies.notifier.scheduled).toHaveLength(expectedCount);
    },
  );
});

describe('acceptance check 5: a notification at 10:00 with a cooldown of 90 min', () => {
  it.each([
    { time: '10:30', expectedTimes: ['10:00'] },
    { time: '11:30', expectedTimes: ['10:00', '11:30'] },
  ])('has notified at $expectedTimes by $time', async ({ time, expectedTimes }) => {
    const { clock, notifier } = await launchApp({
      settings: { cooldownMin: 90 },
      rooms: [buildRoom()],
      readings: [buildReading({ tempC: 21, rh: 65 })],
    });

    await resumeAppAfter(() => clock.setNow(parseLocalTime(`2027-01-11T${time}`)));

    expect(screen.getByText('Air now')).toBeOnTheScreen();
    expect(notifier.scheduled.map(({ at }) => at)).toEqual(
      expectedTimes.map((expectedTime) => parseLocalTime(`2027-01-11T${expectedTime}`)),
    );
  });
});

describe('acceptance check 6: three rooms at 21 °C and 65 % with maxPerDay 2', () => {
  const roomIds = ['bedroom', 'kitchen', 'office'];
  const fixture = {
    settings: { maxPerDay: 2 },
    rooms: roomIds.map((id) => buildRoom({ id, name: id })),
    readings: roomIds.map((roomId) => buildReading({ roomId, tempC: 21, rh: 65 })),
  };

  it('sends no notification for the third room', async () => {
    const { notifier } = await launchApp(fixture);

    expect(screen.getAllByText('Air now')).toHaveLength(3);
    expect(notifier.scheduled.map(({ id }) => id)).toEqual([
      'recommendation:bedroom',
      'recommendation:kitchen',
    ]);
  });

  it('notifies the third room on the next day', async () => {
    const { clock, database, notifier } = await launchApp(fixture);
    const nextMorning = parseLocalTime('2027-01-12T08:00');

    await resumeAppAfter(() => {
      clock.setNow(nextMorning);
      return seedDatabase(database, {
        readings: [buildReading({ roomId: 'office', takenAt: nextMorning })],
      });
    });

    expect(notifier.scheduled.slice(2)).toMatchObject([
      { id: 'recommendation:office', at: nextMorning },
    ]);
  });
});
