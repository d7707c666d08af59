import { stopSession } from './sessions';
import { changeSettings } from './settings';
import { scheduleTimerAlerts } from './timerAlerts';
import { NOW } from '../../test/builders';
import {
  ADAPTER_FAULTS,
  awaitWithTimers,
  createSeededDependencies,
  listRows,
  startTimer,
} from '../../test/serviceHelpers';
import type { TestDependencies } from '../../test/testDependencies';
import { MINUTE_MS, SECOND_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createSeededDependencies();
});

describe('scheduleTimerAlerts', () => {
  it('names the room and the length', async () => {
    await startTimer(dependencies, 20);
    expect(dependencies.notifier.scheduled).toEqual([
      {
        id: 'timer:bedroom',
        at: NOW + 20 * MINUTE_MS,
        title: expect.stringContaining('Bedroom'),
        body: expect.stringMatching(/20\smin/),
      },
    ]);
  });

  it('ignores quiet hours and maxPerDay', async () => {
    await changeSettings(dependencies, {
      quietStart: '09:00',
      notifDay: '2027-01-11',
      notifSentToday: 4,
    });
    await startTimer(dependencies, 20);
    expect(dependencies.notifier.scheduled).toHaveLength(1);
  });

  it('schedules a running timer only once the permission is granted', async () => {
    dependencies.notifier.permission = 'denied';
    expect(await startTimer(dependencies, 20)).toBe('notPermitted');
    dependencies.notifier.permission = 'granted';
    expect(await scheduleTimerAlerts(dependencies)).toBe('scheduled');
    expect(dependencies.notifier.scheduled).toHaveLength(1);
  });

  it.each([
    ['stopped', () => stopSession(dependencies, 'bedroom')],
    ['elapsed', async () => dependencies.clock.advanceTime(20 * MINUTE_MS)],
  ])('does not repeat the alert of a timer that has %s', async (_, endTimer) => {
    await startTimer(dependencies, 20);
    await endTimer();
    await scheduleTimerAlerts(dependencies);
    expect(dependencies.notifier.scheduled).toHaveLength(1);
  });

  it.each(ADAPTER_FAULTS)(
    'returns failed and keeps the session when schedule %s',
    async (_, simulateFault) => {
      dependencies.notifier.schedule = simulateFault;
      expect(await awaitWithTimers(startTimer(dependencies, 20), 3 * SECOND_MS)).toBe('failed');
      expect(await listRows(dependencies, 'ventilation_sessions')).toHaveLength(1);
    },
  );
});
