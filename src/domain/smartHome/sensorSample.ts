import { isSnapshotStale } from '../outdoor';
import type { Climate } from '../psychrometrics';
import { isReadingStale, type Reading } from '../reading';
import type { Characteristic, SensorValue } from './sensor';
import { normalizeSensorValue, type AccessoryValue } from './sensorLink';
import type { SensorLink, SensorPair } from './smartHomeState';
import { MINUTE_MS, type Timestamp } from '../time';

/** A room with its linked sensors. A null `roomId` stands for the outdoor sensors. */
export interface SensorTarget extends SensorPair {
  roomId: string | null;
}

/** The paired values of a target: a room's reading, or an outdoor snapshot. */
export interface SensorSample extends Climate {
  roomId: string | null;
  measuredAt: Timestamp;
  windKmh: number | null;
  precipMm: number | null;
}

type Measurement = Omit<SensorValue, 'characteristic'>;
export type LatestValues = Partial<Record<Characteristic, Measurement>>;

/** The interval of the unique indexes that keep one sample for each target. */
const SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;

export function getSampleIntervalEnd(time: Timestamp): Timestamp {
  return time - (time % SAMPLE_INTERVAL_MS) + SAMPLE_INTERVAL_MS;
}

/** Returns null when `target` does not use `value`, or `value` is implausible for it. */
export function normalizeTargetValue(
  { roomId, tempSensorId, humSensorId }: SensorTarget,
  value: AccessoryValue,
  now: Timestamp,
): SensorValue | null {
  const isTempSensor = value.accessoryId === tempSensorId;
  const isHumiditySensor = value.accessoryId === humSensorId;
  const isLinked: Record<Characteristic, boolean> = {
    temp: isTempSensor,
    humidity: isHumiditySensor,
    wind: isTempSensor || isHumiditySensor,
    precipitation: isTempSensor || isHumiditySensor,
  };
  if (!isLinked[value.characteristic]) return null;
  return normalizeSensorValue(value, roomId === null ? 'outdoor' : 'indoor', now);
}

/**
 * Pairs the temperature and humidity when both are fresh at `time`, at the newer timestamp.
 * `manualReadings`, newest first, supply the value for which `target` has no sensor.
 */
export function pairValues(
  { roomId, tempSensorId, humSensorId }: SensorTarget,
  values: LatestValues,
  manualReadings: Reading[],
  time: Timestamp,
): SensorSample | null {
  const isStale = roomId === null ? isSnapshotStale : isReadingStale;
  function isFresh(measurement: Measurement | undefined): measurement is Measurement {
    // The age of a value from before the clock moved backwards is unknown.
    if (!measurement || measurement.measuredAt > time) return false;
    return !isStale(measurement.measuredAt, time);
  }

  const manualValues = getManualValues(manualReadings, time);
  const temp = tempSensorId === null ? manualValues.temp : values.temp;
  const humidity = humSensorId === null ? manualValues.humidity : values.humidity;
  if (!isFresh(temp) || !isFresh(humidity)) return null;
  // A manual reading wins a tie, and a copy of it would remain after the user deletes it.
  if (tempSensorId === null && temp.measuredAt >= humidity.measuredAt) return null;
  if (humSensorId === null && humidity.measuredAt >= temp.measuredAt) return null;
  return {
    roomId,
    measuredAt: Math.max(temp.measuredAt, humidity.measuredAt),
    tempC: temp.value,
    rh: humidity.value,
    windKmh: isFresh(values.wind) ? values.wind.value : null,
    precipMm: isFresh(values.precipitation) ? values.precipitation.value : null,
  };
}

/** Selects the stored last values that `target` uses. */
export function getLatestValues(target: SensorTarget, sensorLinks: SensorLink[]): LatestValues {
  const latestValues: LatestValues = {};
  for (const { accessoryId, characteristic, lastValue: value, lastAt: measuredAt } of sensorLinks) {
    if (value === null || measuredAt === null) continue;
    const storedValue = { accessoryId, characteristic, value, measuredAt };
    const targetValue = normalizeTargetValue(target, storedValue, measuredAt);
    if (targetValue) latestValues[characteristic] = targetValue;
  }
  return latestValues;
}

function getManualValues(manualReadings: Reading[], time: Timestamp): LatestValues {
  const reading = manualReadings.find(({ takenAt }) => takenAt <= time);
  if (!reading) return {};
  return {
    temp: { value: reading.tempC, measuredAt: reading.takenAt },
    humidity: { value: reading.rh, measuredAt: reading.takenAt },
  };
}
