import type { Characteristic } from './sensor';
import type { SensorLink, SensorPair } from './smartHomeState';

export const EMPTY_SENSOR_PAIR: SensorPair = { tempSensorId: null, humSensorId: null };

export function isPairComplete({ tempSensorId, humSensorId }: SensorPair): boolean {
  return tempSensorId !== null && humSensorId !== null;
}

export function listPairAccessoryIds({ tempSensorId, humSensorId }: SensorPair): string[] {
  return [...new Set([tempSensorId, humSensorId])].filter((accessoryId) => accessoryId !== null);
}

/** Sets each id of `pair` to null unless `sensorLinks` has it, with the same characteristic. */
export function clearUnlistedSensors(pair: SensorPair, sensorLinks: SensorLink[]): SensorPair {
  function isListed(accessoryId: string | null, characteristic: Characteristic): boolean {
    return sensorLinks.some(
      (link) => link.accessoryId === accessoryId && link.characteristic === characteristic,
    );
  }
  return {
    tempSensorId: isListed(pair.tempSensorId, 'temp') ? pair.tempSensorId : null,
    humSensorId: isListed(pair.humSensorId, 'humidity') ? pair.humSensorId : null,
  };
}

/** A pair is unambiguous with one sensor of each characteristic, or one device that has both. */
export function findUnambiguousPair(sensorLinks: SensorLink[]): SensorPair | null {
  const tempLinks = sensorLinks.filter((link) => link.characteristic === 'temp');
  const humidityLinks = sensorLinks.filter((link) => link.characteristic === 'humidity');
  const pairs = tempLinks.flatMap((temp) => humidityLinks.map((humidity) => ({ temp, humidity })));
  const devicePairs = pairs.filter(({ temp, humidity }) => isSameDevice(temp, humidity));
  const [pair, ...otherPairs] = pairs.length === 1 ? pairs : devicePairs;
  if (!pair || otherPairs.length > 0) return null;
  return { tempSensorId: pair.temp.accessoryId, humSensorId: pair.humidity.accessoryId };
}

/** Returns the first outdoor accessory that reports both temperature and humidity. */
export function findWeatherPair(sensorLinks: SensorLink[]): SensorPair | null {
  const outdoorLinks = sensorLinks.filter((link) => link.isOutdoor);
  const pairs = outdoorLinks.map(({ accessoryId }) =>
    clearUnlistedSensors({ tempSensorId: accessoryId, humSensorId: accessoryId }, outdoorLinks),
  );
  return pairs.find(isPairComplete) ?? null;
}

function isSameDevice(a: SensorLink, b: SensorLink): boolean {
  return a.accessoryId === b.accessoryId || (a.deviceId !== null && a.deviceId === b.deviceId);
}
