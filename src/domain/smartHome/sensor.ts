import { isInRange } from '../numbers';
import { OUTDOOR_TEMP_RANGE_C } from '../outdoor';
import { RH_RANGE } from '../psychrometrics';
import { INDOOR_TEMP_RANGE_C } from '../reading';
import type { Timestamp } from '../time';

/** Units: `temp` °C, `humidity` %RH, `wind` km/h, `precipitation` mm in the current hour. */
export type Characteristic = 'temp' | 'humidity' | 'wind' | 'precipitation';

export type SensorPlacement = 'indoor' | 'outdoor';

export interface SensorValue {
  characteristic: Characteristic;
  value: number;
  measuredAt: Timestamp;
}

/** One characteristic of an accessory. An accessory with several is listed once for each. */
export interface Accessory {
  accessoryId: string;
  characteristic: Characteristic;
  name: string;
  /** Equal for the accessories of one physical device. */
  deviceId: string | null;
  homeRoomId: string | null;
  homeRoomName: string | null;
  /** The accessory reports the weather, and never creates a room. */
  isOutdoor: boolean;
  /** null while the accessory is unreachable. */
  currentValue: SensorValue | null;
}

/** The address of a hub and its access token, as the user typed them. */
export interface HubCredentials {
  address: string;
  token: string;
}

export type AccessFailure =
  'denied' | 'invalidAddress' | 'insecureAddress' | 'unreachable' | 'timeout' | 'noSensors';

export type SmartHomeAccess = 'granted' | AccessFailure;

/** Hygrometers read slightly above 100 % in saturated air. */
const MAX_SENSOR_RH = 105;

/** Returns the value to store, or null when the value is implausible. */
export function sanitizeSensorValue(
  characteristic: Characteristic,
  value: number,
  placement: SensorPlacement,
): number | null {
  switch (characteristic) {
    case 'temp': {
      const rangeC = placement === 'indoor' ? INDOOR_TEMP_RANGE_C : OUTDOOR_TEMP_RANGE_C;
      return isInRange(value, rangeC) ? value : null;
    }
    case 'humidity':
      return value > 0 && value <= MAX_SENSOR_RH ? Math.min(value, RH_RANGE.max) : null;
    case 'wind':
    case 'precipitation':
      return Number.isFinite(value) && value >= 0 ? value : null;
  }
}
