import type { HubEntity, HubHome } from './homeAssistantBuilders';
import { SECOND_MS } from '../src/domain/time';

export interface HubCommand {
  id: number;
  type: string;
  access_token?: string;
  entity_id?: string;
  entity_ids?: string[];
  start_time?: string;
  minimal_response?: boolean;
  significant_changes_only?: boolean;
}

export interface HubConfig {
  state: 'NOT_RUNNING' | 'STARTING' | 'RUNNING';
  components: string[];
}

// Far in the past, because a hub does not advance this timestamp while a value is steady.
const LAST_CHANGED_SECONDS = Date.parse('2026-01-01T00:00Z') / SECOND_MS;

/** The messages that Home Assistant 2026.10 sends for `command`, without their `id`. */
export function listReplies(command: HubCommand, home: HubHome, config: HubConfig): object[] {
  switch (command.type) {
    case 'ping':
      return [{ type: 'pong' }];
    case 'get_config':
      return [createResult(config)];
    case 'subscribe_entities': {
      const states = home.entities.map((entity) => [entity.entityId, compressState(entity)]);
      return [createResult(null), { type: 'event', event: { a: Object.fromEntries(states) } }];
    }
    case 'config/entity_registry/list_for_display': {
      const entities = home.entities.flatMap(({ entityId, registryEntry }) =>
        registryEntry ? { ei: entityId, pl: 'test', lb: [], ...registryEntry } : [],
      );
      return [createResult({ entity_categories: { 0: 'config', 1: 'diagnostic' }, entities })];
    }
    case 'config/device_registry/list':
      return [createResult(home.devices.map((device) => ({ parent_device_id: null, ...device })))];
    case 'config/area_registry/list':
      return [createResult(home.areas)];
    case 'weather/subscribe_forecast': {
      const entity = home.entities.find(({ entityId }) => entityId === command.entity_id);
      if (!entity || !('forecast' in entity)) return [createError('forecast_not_supported')];
      if (entity.forecast === undefined) return [createResult(null)];
      const event = { type: 'hourly', forecast: entity.forecast };
      return [createResult(null), { type: 'event', event }];
    }
    case 'history/history_during_period': {
      if (!config.components.includes('history')) return [createError('unknown_command')];
      const histories = home.entities
        .filter(({ entityId }) => command.entity_ids?.includes(entityId))
        .map((entity) => [entity.entityId, listHistoryRows(entity, command)] as const);
      return [createResult(Object.fromEntries(histories.filter(([, rows]) => rows.length > 0)))];
    }
    default:
      return [createError('unknown_command')];
  }
}

export function createChangeEvent(entity: HubEntity): object {
  return { type: 'event', event: { c: { [entity.entityId]: { '+': compressState(entity) } } } };
}

function createResult(result: unknown): object {
  return { type: 'result', success: true, result };
}

function createError(code: string): object {
  return { type: 'result', success: false, error: { code, message: code } };
}

function compressState({ state, attributes }: HubEntity): object {
  return { s: state, a: attributes, c: 'context-id', lc: LAST_CHANGED_SECONDS };
}

/** The first row is the state at `start_time`, and has that timestamp. */
function listHistoryRows({ history = [], attributes }: HubEntity, command: HubCommand): object[] {
  const startTime = Date.parse(command.start_time ?? '');
  const includesAttributeChanges = command.significant_changes_only === false;
  return history
    .filter((_change, index) => (history[index + 1]?.time ?? Infinity) > startTime)
    .filter(
      ({ state }, index, changes) =>
        includesAttributeChanges || state !== changes[index - 1]?.state,
    )
    .map((change, index) => ({
      s: change.state,
      a:
        command.minimal_response && index > 0 ? undefined : { ...attributes, ...change.attributes },
      lu: Math.max(change.time, startTime) / SECOND_MS,
    }));
}
