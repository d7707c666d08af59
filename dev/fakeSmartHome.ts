import { DEFAULT_ACCESSORIES, type FakeAccessory } from './fakeAccessories';
import { generateClimate } from './generatedClimate';
import type {
  Accessory,
  Characteristic,
  SensorValue,
  SmartHomeAccess,
} from '../src/domain/smartHome/sensor';
import { DAY_MS, MINUTE_MS, type Timestamp } from '../src/domain/time';
import type { Clock } from '../src/platform/clock';
import { SmartHomeAccessError, type SmartHome } from '../src/platform/smartHome';

/**
 * An `unreachable` or `slow` sensor is listed, but reports no value. `listHistory` rejects for
 * the first, and never settles for the second.
 */
type SensorMode = 'normal' | 'unreachable' | 'slow';

export interface FakeSmartHome extends SmartHome {
  /** The result of `requestAccess`. With any other value than `granted`, every request fails. */
  access: SmartHomeAccess;
  /** When it is set, `listAccessories` rejects with it. */
  listingError: Error | null;
  accessories: readonly FakeAccessory[];
  /** Replaces an accessory with the same `accessoryId`. */
  addAccessory(accessory: FakeAccessory): void;
  removeAccessory(accessoryId: string): void;
  getSensorMode(accessoryId: string): SensorMode;
  setSensorMode(accessoryId: string, mode: SensorMode): void;
  /** Replaces the generated values from now on, and reports `value` to the subscribers. */
  emitValue(accessoryId: string, characteristic: Characteristic, value: number): void;
  /** The fake starts no timer, so its owner calls this on an interval. */
  emitCurrentValues(): void;
}

interface Subscription {
  accessoryId: string;
  listener: (value: SensorValue) => void;
}

const HISTORY_DURATION_MS = 30 * DAY_MS;
const HISTORY_INTERVAL_MS = 10 * MINUTE_MS;
const WIND_KMH = 12;

export function createFakeSmartHome(clock: Clock): FakeSmartHome {
  const sensorModes = new Map<string, SensorMode>();
  const subscriptions = new Set<Subscription>();
  /** Newest first. */
  const overrides: (SensorValue & { accessoryId: string })[] = [];

  function listValues(
    { accessoryId, characteristics, profile }: FakeAccessory,
    measuredAt: Timestamp,
  ): SensorValue[] {
    const { tempC, rh } = generateClimate(profile, measuredAt);
    const generated = { temp: tempC, humidity: rh, wind: WIND_KMH, precipitation: 0 };
    return characteristics.map((characteristic) => {
      const override = overrides.find(
        (candidate) =>
          candidate.accessoryId === accessoryId &&
          candidate.characteristic === characteristic &&
          candidate.measuredAt <= measuredAt,
      );
      return { characteristic, value: override?.value ?? generated[characteristic], measuredAt };
    });
  }

  function isReporting(accessoryId: string): boolean {
    return home.access === 'granted' && home.getSensorMode(accessoryId) === 'normal';
  }

  function notifySubscribers(accessoryId: string, value: SensorValue): void {
    if (!isReporting(accessoryId)) return;
    for (const subscription of subscriptions) {
      if (subscription.accessoryId === accessoryId) subscription.listener(value);
    }
  }

  function listCharacteristics(accessory: FakeAccessory): Accessory[] {
    const { characteristics, profile, ...description } = accessory;
    return listValues(accessory, clock.getNow()).map((value) => ({
      ...description,
      characteristic: value.characteristic,
      currentValue: isReporting(accessory.accessoryId) ? value : null,
    }));
  }

  const home: FakeSmartHome = {
    access: 'granted',
    listingError: null,
    accessories: DEFAULT_ACCESSORIES,
    requiresCredentials: false,
    requestAccess: async () => home.access,
    revokeAccess: async () => home.closeConnection(),
    getHubAddress: async () => null,
    listAccessories: async () => {
      if (home.access !== 'granted') throw new SmartHomeAccessError(home.access);
      if (home.listingError) throw home.listingError;
      return home.accessories.flatMap(listCharacteristics);
    },
    listHistory: async (accessoryId, startTime) => {
      if (home.access !== 'granted') throw new SmartHomeAccessError(home.access);
      const mode = home.getSensorMode(accessoryId);
      if (mode === 'unreachable') throw new SmartHomeAccessError('unreachable');
      if (mode === 'slow') return new Promise(() => undefined);
      const accessory = home.accessories.find((candidate) => candidate.accessoryId === accessoryId);
      if (!accessory) return [];
      const times = listHistoryTimes(startTime, clock.getNow());
      return times.flatMap((time) => listValues(accessory, time));
    },
    subscribe: (accessoryId, listener) => {
      const subscription = { accessoryId, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    closeConnection: () => subscriptions.clear(),
    addAccessory: (accessory) => {
      home.removeAccessory(accessory.accessoryId);
      home.accessories = [...home.accessories, accessory];
    },
    removeAccessory: (accessoryId) => {
      home.accessories = home.accessories.filter(
        (candidate) => candidate.accessoryId !== accessoryId,
      );
    },
    getSensorMode: (accessoryId) => sensorModes.get(accessoryId) ?? 'normal',
    setSensorMode: (accessoryId, mode) => void sensorModes.set(accessoryId, mode),
    emitValue: (accessoryId, characteristic, value) => {
      const sensorValue = { characteristic, value, measuredAt: clock.getNow() };
      overrides.unshift({ ...sensorValue, accessoryId });
      notifySubscribers(accessoryId, sensorValue);
    },
    emitCurrentValues: () => {
      for (const { accessoryId, currentValue } of home.accessories.flatMap(listCharacteristics)) {
        if (currentValue) notifySubscribers(accessoryId, currentValue);
      }
    },
  };
  return home;
}

function listHistoryTimes(startTime: Timestamp, now: Timestamp): Timestamp[] {
  const earliestTime = Math.max(startTime, now - HISTORY_DURATION_MS);
  const firstTime = Math.ceil(earliestTime / HISTORY_INTERVAL_MS) * HISTORY_INTERVAL_MS;
  const times: Timestamp[] = [];
  for (let time = firstTime; time <= now; time += HISTORY_INTERVAL_MS) times.push(time);
  return times;
}
