import { buildReading, buildRoom, buildSnapshot } from './builders';
import { createTestDependencies, type TestDependencies } from './testDependencies';
import { RECORDED_LOCATION_SETTINGS } from '../dev/fakeWeather';
import { seedDatabase, type Fixture } from '../dev/seedDatabase';
import { MINUTE_MS } from '../src/domain/time';
import { completeSession } from '../src/services/completeSession';
import type { Dependencies } from '../src/services/dependencies';
import { evaluateRooms } from '../src/services/evaluateRooms';
import { startSession } from '../src/services/sessions';

/** A home in Leipzig at 5/80: `bedroom` is at 21/65, and `kitchen` has no reading. */
export async function createSeededDependencies(overrides: Fixture = {}) {
  const dependencies = createTestDependencies();
  await seedDatabase(dependencies.database, {
    settings: RECORDED_LOCATION_SETTINGS,
    rooms: [buildRoom(), buildRoom({ id: 'kitchen', name: 'Kitchen' })],
    readings: [buildReading()],
    snapshots: [buildSnapshot()],
    ...overrides,
  });
  return dependencies;
}

/** Evaluates without notifications, as the store does after each change. */
export function loadEvaluation(dependencies: Dependencies) {
  return evaluateRooms(dependencies, { shouldNotify: false });
}

export async function loadBedroom(dependencies: Dependencies) {
  return (await loadEvaluation(dependencies)).rooms.find(({ room }) => room.id === 'bedroom');
}

export function startTimer(dependencies: Dependencies, plannedMin: number, roomId = 'bedroom') {
  return startSession(dependencies, { roomId, plannedMin, triggeredByRecommendation: false });
}

/** Starts a session in the bedroom, advances the clock by `durationMin`, and confirms. */
export async function runSession(dependencies: TestDependencies, durationMin: number) {
  await startTimer(dependencies, durationMin);
  dependencies.clock.advanceTime(durationMin * MINUTE_MS);
  return completeSession(dependencies, 'bedroom');
}

export function listRows({ database }: Pick<Dependencies, 'database'>, tableName: string) {
  return database.runQuery((connection) =>
    connection.getAllAsync(`SELECT * FROM ${tableName}`, []),
  );
}

/** Makes each insert into `tableName` fail in SQLite. Resolves with a function that ends that. */
export async function rejectInserts({ connection }: TestDependencies, tableName: string) {
  await connection.execAsync(`
    CREATE TEMP TRIGGER reject_insert BEFORE INSERT ON ${tableName}
    BEGIN SELECT RAISE(ABORT, 'Insert rejected'); END`);
  return () => connection.execAsync('DROP TRIGGER reject_insert');
}

/** Method implementations for `it.each`. */
export const ADAPTER_FAULTS: [string, () => Promise<never>][] = [
  ['rejects', () => Promise.reject(new Error('Adapter call failed'))],
  ['never settles', () => new Promise(() => undefined)],
];

/** Requires fake timers. Advances them by `durationMs`, and settles like `promise`. */
export async function awaitWithTimers<Result>(promise: Promise<Result>, durationMs: number) {
  const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(durationMs)]);
  return result;
}
