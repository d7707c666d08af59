import {
  sanitizeSensorValue,
  type Accessory,
  type SensorPlacement,
  type SensorValue,
} from './sensor';
import type { SensorLink } from './smartHomeState';
import type { Timestamp } from '../time';

export interface AccessoryValue extends SensorValue {
  accessoryId: string;
}

/** Returns null for an implausible value. A hub's clock can be ahead, so `measuredAt` is clamped. */
export function normalizeSensorValue(
  { characteristic, value, measuredAt }: SensorValue,
  placement: SensorPlacement,
  now: Timestamp,
): SensorValue | null {
  const sanitizedValue = sanitizeSensorValue(characteristic, value, placement);
  if (sanitizedValue === null || !Number.isFinite(measuredAt)) return null;
  return {
    characteristic,
    value: sanitizedValue,
    measuredAt: Math.floor(Math.min(measuredAt, now)),
  };
}

/** Returns one link for each listed accessory. An unreachable one keeps its stored value. */
export function createSensorLinks(
  accessories: Accessory[],
  storedLinks: SensorLink[],
  now: Timestamp,
): SensorLink[] {
  const storedLinksByKey = indexByKey(storedLinks);
  return [...indexByKey(accessories)].map(([key, { currentValue, ...accessory }]) => {
    const { lastValue = null, lastAt = null } = storedLinksByKey.get(key) ?? {};
    const link = { ...accessory, lastValue, lastAt };
    return (currentValue && updateLastValue(link, currentValue, now)) ?? link;
  });
}

/** Applies `values` in order, and returns only the links that accepted one. */
export function listUpdatedLinks(
  storedLinks: SensorLink[],
  values: AccessoryValue[],
  now: Timestamp,
): SensorLink[] {
  const storedLinksByKey = indexByKey(storedLinks);
  const updatedLinks = new Map<string, SensorLink>();
  for (const value of values) {
    const key = getLinkKey(value);
    const link = updatedLinks.get(key) ?? storedLinksByKey.get(key);
    const updatedLink = link && updateLastValue(link, value, now);
    if (updatedLink) updatedLinks.set(key, updatedLink);
  }
  return [...updatedLinks.values()];
}

/** Returns null when `sensorValue` is implausible, or older than the stored value. */
function updateLastValue(
  link: SensorLink,
  sensorValue: SensorValue,
  now: Timestamp,
): SensorLink | null {
  // Any sensor can be linked outdoors, so the narrower indoor range applies only when pairing.
  const normalizedValue = normalizeSensorValue(sensorValue, 'outdoor', now);
  if (!normalizedValue) return null;
  const { value, measuredAt } = normalizedValue;
  // A `lastAt` after `now` means that the clock has moved backwards, and must not block updates.
  if (link.lastAt !== null && link.lastAt > measuredAt && link.lastAt <= now) return null;
  return { ...link, lastValue: value, lastAt: measuredAt };
}

type LinkKeyFields = Pick<SensorLink, 'accessoryId' | 'characteristic'>;

function getLinkKey({ accessoryId, characteristic }: LinkKeyFields): string {
  return `${characteristic}:${accessoryId}`;
}

function indexByKey<Item extends LinkKeyFields>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [getLinkKey(item), item]));
}
