import type { Dependencies } from './dependencies';
import { cancelTimerAlert, scheduleTimerAlerts, type TimerAlertStatus } from './timerAlerts';
import type { Connection } from '../database/connection';
import {
  findRunningSession,
  listRunningSessions,
  upsertSession,
} from '../database/sessionRepository';
import {
  applyDiscard,
  applyExtension,
  applyStop,
  createSession,
  isSessionExpired,
  type SessionInput,
  type VentilationSession,
} from '../domain/sessions/ventilationSession';
import type { Timestamp } from '../domain/time';

/** Does nothing when the room has a running session, so a double tap starts one. */
export async function startSession(
  dependencies: Dependencies,
  input: SessionInput,
): Promise<TimerAlertStatus> {
  const { database, clock, createId } = dependencies;
  await database.runTransaction(async (connection) => {
    const now = clock.getNow();
    await discardExpiredSessions(connection, now);
    if (await findRunningSession(connection, input.roomId)) return;
    await upsertSession(connection, createSession(createId(), input, now));
  });
  return scheduleTimerAlerts(dependencies);
}

export async function extendSession(
  dependencies: Dependencies,
  roomId: string,
): Promise<TimerAlertStatus> {
  await updateRunningSession(dependencies, roomId, applyExtension);
  return scheduleTimerAlerts(dependencies);
}

export async function stopSession(dependencies: Dependencies, roomId: string): Promise<void> {
  await updateRunningSession(dependencies, roomId, applyStop);
  await cancelTimerAlert(dependencies, roomId);
}

export async function discardSession(dependencies: Dependencies, roomId: string): Promise<void> {
  await updateRunningSession(dependencies, roomId, applyDiscard);
  await cancelTimerAlert(dependencies, roomId);
}

/** Resolves with the `roomId` of each discarded session. */
export async function discardExpiredSessions(
  connection: Connection,
  now: Timestamp,
): Promise<string[]> {
  const runningSessions = await listRunningSessions(connection);
  const expiredSessions = runningSessions.filter((session) => isSessionExpired(session, now));
  for (const session of expiredSessions) {
    await upsertSession(connection, applyDiscard(session, now));
  }
  return expiredSessions.map(({ roomId }) => roomId);
}

function updateRunningSession(
  { database, clock }: Dependencies,
  roomId: string,
  applyChange: (session: VentilationSession, now: Timestamp) => VentilationSession,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const session = await findRunningSession(connection, roomId);
    if (session) await upsertSession(connection, applyChange(session, clock.getNow()));
  });
}
