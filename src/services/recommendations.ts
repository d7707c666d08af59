import type { Dependencies } from './dependencies';
import type { Connection } from '../database/connection';
import { findRecommendation, upsertRecommendations } from '../database/recommendationRepository';
import {
  createRecommendation,
  type Recommendation,
} from '../domain/recommendations/recommendation';
import { applySnooze, removeSnooze } from '../domain/recommendations/recommendationState';
import type { Timestamp } from '../domain/time';

export function snoozeRoom({ database, clock }: Dependencies, roomId: string): Promise<void> {
  return database.runTransaction((connection) =>
    updateRecommendation(connection, roomId, clock.getNow(), applySnooze),
  );
}

export function cancelSnooze({ database, clock }: Dependencies, roomId: string): Promise<void> {
  return database.runTransaction((connection) =>
    updateRecommendation(connection, roomId, clock.getNow(), removeSnooze),
  );
}

export async function updateRecommendation(
  connection: Connection,
  roomId: string,
  now: Timestamp,
  applyChange: (recommendation: Recommendation, now: Timestamp) => Recommendation,
): Promise<void> {
  const recommendation =
    (await findRecommendation(connection, roomId)) ?? createRecommendation(roomId, now);
  await upsertRecommendations(connection, [applyChange(recommendation, now)]);
}
