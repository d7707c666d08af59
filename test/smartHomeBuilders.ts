import type { Characteristic } from '../src/domain/smartHome/sensor';
import type { SensorTarget } from '../src/domain/smartHome/sensorSample';
import type { SensorLink } from '../src/domain/smartHome/smartHomeState';

export const ROOM_TARGET: SensorTarget = {
  roomId: 'bedroom',
  tempSensorId: 't1',
  humSensorId: 'h1',
};
export const OUTDOOR_TARGET: SensorTarget = { ...ROOM_TARGET, roomId: null };

/** In the home room "Bedroom", without a device or a value. */
export function buildSensorLink(
  accessoryId: string,
  characteristic: Characteristic,
  overrides: Partial<SensorLink> = {},
): SensorLink {
  return {
    accessoryId,
    characteristic,
    name: accessoryId,
    deviceId: null,
    homeRoomId: 'home-bedroom',
    homeRoomName: 'Bedroom',
    isOutdoor: false,
    lastValue: null,
    lastAt: null,
    ...overrides,
  };
}

/** The temperature sensor `t<index>` and the humidity sensor `h<index>`. */
export function buildLinkPair(index: number, overrides: Partial<SensorLink> = {}): SensorLink[] {
  return [
    buildSensorLink(`t${index}`, 'temp', overrides),
    buildSensorLink(`h${index}`, 'humidity', overrides),
  ];
}
