import {
  BEDROOM_PROFILE,
  KITCHEN_PROFILE,
  LIVING_ROOM_PROFILE,
  OUTDOOR_PROFILE,
  type ClimateProfile,
} from './generatedClimate';
import type { Accessory, Characteristic } from '../src/domain/smartHome/sensor';

export interface FakeAccessory extends Omit<Accessory, 'characteristic' | 'currentValue'> {
  characteristics: Characteristic[];
  profile: ClimateProfile;
}

export const BEDROOM_TEMP_SENSOR: FakeAccessory = {
  accessoryId: 'bedroom-temp',
  characteristics: ['temp'],
  name: 'Bedroom thermometer',
  deviceId: 'bedroom-device',
  homeRoomId: 'home-bedroom',
  homeRoomName: 'Bedroom',
  isOutdoor: false,
  profile: BEDROOM_PROFILE,
};

export const BEDROOM_HUMIDITY_SENSOR: FakeAccessory = {
  ...BEDROOM_TEMP_SENSOR,
  accessoryId: 'bedroom-humidity',
  characteristics: ['humidity'],
  name: 'Bedroom hygrometer',
};

const LIVING_ROOM_TEMP_SENSOR: FakeAccessory = {
  accessoryId: 'living-room-temp',
  characteristics: ['temp'],
  name: 'Living room thermometer',
  deviceId: 'living-room-device',
  homeRoomId: 'home-living-room',
  homeRoomName: 'Living room',
  isOutdoor: false,
  profile: LIVING_ROOM_PROFILE,
};

const LIVING_ROOM_HUMIDITY_SENSOR: FakeAccessory = {
  ...LIVING_ROOM_TEMP_SENSOR,
  accessoryId: 'living-room-humidity',
  characteristics: ['humidity'],
  name: 'Living room hygrometer',
};

export const DEFAULT_ACCESSORIES: readonly FakeAccessory[] = [
  BEDROOM_TEMP_SENSOR,
  BEDROOM_HUMIDITY_SENSOR,
  LIVING_ROOM_TEMP_SENSOR,
  LIVING_ROOM_HUMIDITY_SENSOR,
];

/** For `addAccessory`: one accessory with both characteristics, in a third home room. */
export const KITCHEN_SENSOR: FakeAccessory = {
  accessoryId: 'kitchen-climate',
  characteristics: ['temp', 'humidity'],
  name: 'Kitchen climate sensor',
  deviceId: 'kitchen-device',
  homeRoomId: 'home-kitchen',
  homeRoomName: 'Kitchen',
  isOutdoor: false,
  profile: KITCHEN_PROFILE,
};

/** For `addAccessory`: an outdoor accessory with every characteristic. */
export const WEATHER_STATION: FakeAccessory = {
  accessoryId: 'weather-station',
  characteristics: ['temp', 'humidity', 'wind', 'precipitation'],
  name: 'Weather station',
  deviceId: 'weather-device',
  homeRoomId: null,
  homeRoomName: null,
  isOutdoor: true,
  profile: OUTDOOR_PROFILE,
};
