import type { Dependencies } from './dependencies';
import { deleteManualReading, upsertReadings } from '../database/readingRepository';
import type { Reading, ReadingInput } from '../domain/reading';

export function addReadings(
  { database, createId }: Dependencies,
  inputs: ReadingInput[],
): Promise<void> {
  const readings = inputs.map((input) => ({ ...input, id: createId() }));
  return database.runTransaction((connection) => upsertReadings(connection, readings));
}

export function removeManualReading({ database }: Dependencies, reading: Reading): Promise<void> {
  return database.runTransaction((connection) => deleteManualReading(connection, reading));
}
