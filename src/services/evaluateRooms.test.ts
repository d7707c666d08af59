import { evaluateRooms } from './evaluateRooms';
import { addManualSnapshot, refreshWeather } from './outdoor';
import { addReadings } from './readings';
import { snoozeRoom } from './recommendations';
import { changeSettings } from './settings';
import { buildReading, NOW } from '../../test/builders';
import {
  ADAPTER_FAULTS,
  awaitWithTimers,
  createSeededDependencies,
  listRows,
  loadEvaluation,
  rejectInserts,
  startTimer,
} from '../../test/serviceHelpers';
import { GERMAN_LOCALE, type TestDependencies } from '../../test/testDependencies';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createSeededDependencies();
});

/** Stores 21/65 for `roomIds` and 5/80 at `time`. Resolves with the number of notifications. */
async function evaluateAt(time: number, roomIds = ['bedroom']) {
  dependencies.clock.setNow(time);
  await refreshWeather(dependencies);
  await addReadings(
    dependencies,
    roomIds.map((roomId) => buildReading({ roomId, takenAt: time })),
  );
  await evaluateRooms(dependencies, { shouldNotify: true });
  return dependencies.notifier.scheduled.splice(0).length;
}

describe('evaluateRooms', () => {
  it('sends a notification with the room, the length and the reason', async () => {
    await evaluateRooms(dependencies, { shouldNotify: true });
    expect(dependencies.notifier.scheduled).toEqual([
      {
        id: 'recommendation:bedroom',
        at: NOW,
        title: expect.stringContaining('Bedroom'),
        body: expect.stringMatching(/10\smin.*6\.4\sg\/m³ drier/),
      },
    ]);
  });

  it('uses the language and number format of the device', async () => {
    dependencies.getDeviceLocale = () => GERMAN_LOCALE;
    await evaluateRooms(dependencies, { shouldNotify: true });
    expect(dependencies.notifier.scheduled[0]?.body).toMatch(/6,4\sg\/m³ trockener/);
  });

  it('repeats a notification only after cooldownMin', async () => {
    expect(await evaluateAt(NOW)).toBe(1);
    expect(await evaluateAt(NOW + 89 * MINUTE_MS)).toBe(0);
    expect(await evaluateAt(NOW + 90 * MINUTE_MS)).toBe(1);
  });

  it('shares maxPerDay between rooms', async () => {
    await changeSettings(dependencies, { maxPerDay: 1 });
    expect(await evaluateAt(NOW, ['bedroom', 'kitchen'])).toBe(1);
    expect(await evaluateAt(NOW + 5 * HOUR_MS, ['kitchen'])).toBe(0);
  });

  it('notifies again on the date after maxPerDay was reached', async () => {
    await changeSettings(dependencies, { maxPerDay: 1 });
    expect(await evaluateAt(NOW)).toBe(1);
    expect(await evaluateAt(NOW + DAY_MS, ['kitchen'])).toBe(1);
  });

  it('sends a suppressed notification when quiet hours end', async () => {
    await changeSettings(dependencies, { quietEnd: '11:00' });
    expect(await evaluateAt(NOW)).toBe(0);
    expect(await evaluateAt(NOW + HOUR_MS)).toBe(1);
  });

  it.each([
    [false, 'granted'],
    [true, 'denied'],
    [true, 'undetermined'],
  ] as const)(
    'sends and counts nothing with shouldNotify %s and permission %s',
    async (shouldNotify, permission) => {
      dependencies.notifier.permission = permission;
      await evaluateRooms(dependencies, { shouldNotify });
      expect(dependencies.notifier.scheduled).toEqual([]);
      expect(await listRows(dependencies, 'settings')).toMatchObject([{ notifSentToday: 0 }]);
    },
  );

  it.each([
    ['is no longer recommended', () => addManualSnapshot(dependencies, { tempC: 24, rh: 80 })],
    ['is snoozed', () => snoozeRoom(dependencies, 'bedroom')],
    ['starts a session', () => startTimer(dependencies, 10)],
  ])('dismisses the notification of a room that %s', async (_, applyChange) => {
    expect(await evaluateAt(NOW)).toBe(1);
    await applyChange();
    await loadEvaluation(dependencies);
    expect(dependencies.notifier.active.has('recommendation:bedroom')).toBe(false);
  });
});

describe('evaluateRooms after a fault', () => {
  it('stores and sends nothing when the last write fails', async () => {
    await rejectInserts(dependencies, 'settings');
    await expect(evaluateAt(NOW)).rejects.toThrow('Insert rejected');
    expect(await listRows(dependencies, 'recommendations')).toEqual([]);
    expect(dependencies.notifier.scheduled).toEqual([]);
  });

  it.each(ADAPTER_FAULTS)(
    'calls onCommitted at once when schedule %s',
    async (_, simulateFault) => {
      dependencies.notifier.schedule = simulateFault;
      const onCommitted = jest.fn();
      const evaluation = evaluateRooms(dependencies, { shouldNotify: true, onCommitted });
      await jest.advanceTimersByTimeAsync(0);
      expect(onCommitted).toHaveBeenCalledTimes(1);
      expect(await awaitWithTimers(evaluation, 3 * SECOND_MS)).toMatchObject({ now: NOW });
    },
  );

  it('notifies again one cooldownMin after the clock moves back a year', async () => {
    expect(await evaluateAt(NOW + 365 * DAY_MS)).toBe(1);
    expect(await evaluateAt(NOW)).toBe(0);
    expect(await evaluateAt(NOW + 90 * MINUTE_MS)).toBe(1);
  });
});
