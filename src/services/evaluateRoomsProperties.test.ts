import * as fc from 'fast-check';

import { completeSession } from './completeSession';
import { evaluateRooms } from './evaluateRooms';
import { refreshWeather } from './outdoor';
import { addReadings } from './readings';
import { cancelSnooze, snoozeRoom } from './recommendations';
import { changeSettings } from './settings';
import { buildReading } from '../../test/builders';
import { createSeededDependencies, startTimer } from '../../test/serviceHelpers';
import type { TestDependencies } from '../../test/testDependencies';
import { HOUR_MS, MINUTE_MS } from '../domain/time';

const ROOM_IDS = ['bedroom', 'kitchen'] as const;

const limitsArbitrary = fc.record({
  quietStartHour: fc.constantFrom<number>(22, 0, 12),
  quietDurationHours: fc.constantFrom<number>(0, 1, 9),
  maxPerDay: fc.integer({ min: 1, max: 10 }),
  cooldownMin: fc.constantFrom<number>(30, 90, 240),
});
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'wait',
    'reading',
    'snooze',
    'cancelSnooze',
    'start',
    'complete',
    'settings',
  ),
  delayMin: fc.constantFrom(0, 1, 3, 3, 5, 5, 10, 10, 15, 30, 30, 30, 60, 90, 600),
  roomId: fc.constantFrom(...ROOM_IDS),
  rh: fc.constantFrom(20, 55, 65, 70, 80),
  limits: limitsArbitrary,
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Model = ReturnType<typeof createModel>;

/** The oracle's state. It follows only the actions and the notifier's calls, never stored rows. */
function createModel() {
  const room = { rh: 65, snoozeUntil: 0, cooldownUntil: 0, notifiedAt: 0 };
  return {
    limits: { quietStartHour: 22, quietDurationHours: 9, maxPerDay: 4, cooldownMin: 90 },
    rooms: { bedroom: { ...room }, kitchen: { ...room } },
    notificationDates: [] as string[],
  };
}

function formatHour(hour: number) {
  return `${String(hour % 24).padStart(2, '0')}:00`;
}

async function applyAction(dependencies: TestDependencies, model: Model, step: Step) {
  const room = model.rooms[step.roomId];
  const now = dependencies.clock.getNow();
  switch (step.action) {
    case 'reading':
      room.rh = step.rh;
      return;
    case 'snooze':
      room.snoozeUntil = now + HOUR_MS;
      return snoozeRoom(dependencies, step.roomId);
    case 'cancelSnooze':
      room.snoozeUntil = 0;
      return cancelSnooze(dependencies, step.roomId);
    case 'start':
      return startTimer(dependencies, 10, step.roomId);
    case 'complete': {
      const { outcome } = await completeSession(dependencies, step.roomId);
      if (outcome === 'completed') room.cooldownUntil = now + model.limits.cooldownMin * MINUTE_MS;
      return;
    }
    case 'settings': {
      model.limits = step.limits;
      const { quietStartHour, quietDurationHours, ...limits } = step.limits;
      return changeSettings(dependencies, {
        ...limits,
        quietStart: formatHour(quietStartHour),
        quietEnd: formatHour(quietStartHour + quietDurationHours),
      });
    }
  }
}

function checkNotification(model: Model, roomId: Step['roomId'], time: number) {
  const { limits, notificationDates } = model;
  const room = model.rooms[roomId];
  const date = new Date(time);
  const hoursSinceQuietStart = (date.getHours() - limits.quietStartHour + 24) % 24;
  const sentTodayCount = notificationDates.filter((text) => text === date.toDateString()).length;

  expect(hoursSinceQuietStart).toBeGreaterThanOrEqual(limits.quietDurationHours);
  expect(sentTodayCount).toBeLessThan(limits.maxPerDay);
  expect(time).toBeGreaterThanOrEqual(room.snoozeUntil);
  expect(time).toBeGreaterThanOrEqual(room.cooldownUntil);
  expect(time).toBeGreaterThanOrEqual(room.notifiedAt + limits.cooldownMin * MINUTE_MS);

  room.notifiedAt = time;
  notificationDates.push(date.toDateString());
}

/** Evaluates with fresh data after each step. Resolves with the number of notifications. */
async function runSteps(steps: Step[]) {
  const dependencies = await createSeededDependencies();
  const { clock, notifier, connection } = dependencies;
  const model = createModel();
  for (const step of steps) {
    clock.advanceTime(step.delayMin * MINUTE_MS);
    await applyAction(dependencies, model, step);
    const takenAt = clock.getNow();
    await addReadings(
      dependencies,
      ROOM_IDS.map((roomId) => buildReading({ roomId, takenAt, rh: model.rooms[roomId].rh })),
    );
    await refreshWeather(dependencies);
    await evaluateRooms(dependencies, { shouldNotify: true });
    for (const { id, at } of notifier.scheduled.splice(0)) {
      const roomId = ROOM_IDS.find((candidate) => id === `recommendation:${candidate}`);
      if (roomId) checkNotification(model, roomId, at);
    }
  }
  await connection.closeAsync();
  return model.notificationDates.length;
}

describe('evaluateRooms over sequences of actions', () => {
  it('never notifies in quiet hours, a cooldown or a snooze, or above maxPerDay', async () => {
    let notificationCount = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
        notificationCount += await runSteps(steps);
      }),
      { seed: 1, numRuns: 25, unbiased: true },
    );
    // Without notifications the property would hold vacuously.
    expect(notificationCount).toBeGreaterThan(100);
  });

  it('sends no second notification when a 30 min cooldown ends inside a snooze', async () => {
    const limits = { ...createModel().limits, cooldownMin: 30 };
    const step = { roomId: 'bedroom', rh: 65, delayMin: 0, limits } as const;
    const notificationCount = await runSteps([
      { ...step, action: 'reading', roomId: 'kitchen', rh: 20 },
      { ...step, action: 'settings' },
      { ...step, action: 'snooze' },
      { ...step, action: 'start' },
      { ...step, action: 'complete', delayMin: 3 },
      { ...step, action: 'wait', delayMin: 30 },
    ]);
    expect(notificationCount).toBe(1);
  });
});
