import { isWeatherEntity, listCharacteristics, type EntityState } from './entities';
import type { HubConnection } from './hubConnection';
import type { Accessory, SensorValue } from '../../domain/smartHome/sensor';
import type { Clock } from '../clock';

/** The keys abbreviate entity id, area id, device id, entity category and hidden by. */
interface EntityEntry {
  ei: string;
  ai?: string;
  di?: string;
  ec?: number;
  hb?: boolean;
}

interface DeviceEntry {
  id: string;
  area_id: string | null;
  parent_device_id?: string | null;
}

interface AreaEntry {
  area_id: string;
  name: string;
}

interface Registries {
  entities: Map<string, EntityEntry>;
  devices: Map<string, DeviceEntry>;
  areas: Map<string, AreaEntry>;
}

export async function fetchAccessories(hub: HubConnection, clock: Clock): Promise<Accessory[]> {
  const weatherEntities = [...hub.states.values()].filter(isWeatherEntity);
  const [registries] = await Promise.all([
    fetchRegistries(hub),
    ...weatherEntities.map((entity) => hub.loadForecast(entity.entity_id)),
  ]);
  // `last_updated` does not advance while a value is steady, so a state is measured when read.
  const now = clock.getNow();
  return [...hub.states.values()].flatMap((entity) =>
    createAccessories(entity, hub.listValues(entity.entity_id, now), registries),
  );
}

async function fetchRegistries(hub: HubConnection): Promise<Registries> {
  const [{ entities }, devices, areas] = await Promise.all([
    hub.sendRequest<{ entities: EntityEntry[] }>({
      type: 'config/entity_registry/list_for_display',
    }),
    hub.sendRequest<DeviceEntry[]>({ type: 'config/device_registry/list' }),
    hub.sendRequest<AreaEntry[]>({ type: 'config/area_registry/list' }),
  ]);
  return {
    entities: new Map(entities.map((entry) => [entry.ei, entry])),
    devices: new Map(devices.map((device) => [device.id, device])),
    areas: new Map(areas.map((area) => [area.area_id, area])),
  };
}

function createAccessories(
  entity: EntityState,
  values: SensorValue[],
  registries: Registries,
): Accessory[] {
  // An entity without a unique id has no registry entry.
  const entry = registries.entities.get(entity.entity_id) ?? { ei: entity.entity_id };
  // A category marks data about the device itself, such as CPU temperature. Index 0 is valid.
  if (entry.hb || entry.ec !== undefined) return [];
  const area = findArea(entry, registries);
  return listCharacteristics(entity).map((characteristic) => ({
    accessoryId: entity.entity_id,
    characteristic,
    name: String(entity.attributes.friendly_name ?? entity.entity_id),
    deviceId: entry.di ?? null,
    homeRoomId: area?.area_id ?? null,
    homeRoomName: area?.name ?? null,
    isOutdoor: isWeatherEntity(entity),
    currentValue: values.find((value) => value.characteristic === characteristic) ?? null,
  }));
}

function findArea(entry: EntityEntry, { devices, areas }: Registries): AreaEntry | undefined {
  const device = entry.di ? devices.get(entry.di) : undefined;
  const parentDevice = device?.parent_device_id ? devices.get(device.parent_device_id) : undefined;
  const areaId = entry.ai ?? device?.area_id ?? parentDevice?.area_id;
  return areaId ? areas.get(areaId) : undefined;
}
