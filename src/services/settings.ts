import type { Dependencies } from './dependencies';
import { updateSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings';

export function changeSettings(
  { database }: Dependencies,
  changes: Partial<Settings>,
): Promise<void> {
  return database.runTransaction((connection) => updateSettings(connection, changes));
}
