import { isWeatherEntity, listEntityValues, type EntityState } from './entities';
import type { HubConnection } from './hubConnection';
import type { SensorValue } from '../../domain/smartHome/sensor';
import { MINUTE_MS, SECOND_MS, type Timestamp } from '../../domain/time';

const HISTORY_TIMEOUT_MS = 10 * SECOND_MS;
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

/** The keys abbreviate state, attributes and last updated (seconds since the Unix epoch). */
interface HistoryRow {
  s: string;
  a?: EntityState['attributes'];
  lu: number;
}

/** The recorder stores changes only, so each row holds until the next one. */
export async function fetchHistory(
  hub: HubConnection,
  entityId: string,
  startTime: Timestamp,
  now: Timestamp,
): Promise<SensorValue[]> {
  const entity = hub.states.get(entityId);
  if (!entity || !hub.hasHistory) return [];
  const rows = await fetchRows(hub, entity, startTime);
  return rows.flatMap((row, index) => {
    const nextRow = rows[index + 1];
    const endTime = Math.min(nextRow ? getRowTime(nextRow) : now, now);
    const pastEntity = { ...entity, state: row.s, attributes: row.a ?? entity.attributes };
    const sampleTimes = listSampleTimes(Math.max(getRowTime(row), startTime), endTime);
    return sampleTimes.flatMap((sampleTime) => listEntityValues(pastEntity, sampleTime));
  });
}

/** Attributes multiply the size of the reply, so they are requested only where they vary. */
async function fetchRows(
  hub: HubConnection,
  entity: EntityState,
  startTime: Timestamp,
): Promise<HistoryRow[]> {
  async function requestRows(format: 'minimal' | 'full'): Promise<HistoryRow[]> {
    const message = {
      type: 'history/history_during_period',
      start_time: new Date(startTime).toISOString(),
      entity_ids: [entity.entity_id],
      minimal_response: format === 'minimal',
      significant_changes_only: format === 'minimal',
    };
    const reply = await hub.sendRequest<Record<string, HistoryRow[]>>(message, HISTORY_TIMEOUT_MS);
    return reply[entity.entity_id] ?? [];
  }

  if (isWeatherEntity(entity)) return requestRows('full');
  const rows = await requestRows('minimal');
  // A minimal reply has attributes in its first row only.
  const [firstRow] = rows;
  const hasUnitChanged =
    firstRow && firstRow.a?.unit_of_measurement !== entity.attributes.unit_of_measurement;
  return hasUnitChanged ? requestRows('full') : rows;
}

function getRowTime(row: HistoryRow): Timestamp {
  return Math.round(row.lu * SECOND_MS);
}

/** Aligned to the epoch, so that all entities share sample times. `endTime` is exclusive. */
function listSampleTimes(startTime: Timestamp, endTime: Timestamp): Timestamp[] {
  const sampleTimes: Timestamp[] = [];
  const firstTime = Math.ceil(startTime / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
  for (let time = firstTime; time < endTime; time += SAMPLE_INTERVAL_MS) sampleTimes.push(time);
  return sampleTimes;
}
