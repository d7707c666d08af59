import * as Location from 'expo-location';

import { mapPermission } from './permissionStatus';
import { HOUR_MS } from '../../domain/time';
import type { LocationSource } from '../locationSource';

const MAX_POSITION_AGE_MS = HOUR_MS;

export const expoLocationSource: LocationSource = {
  getPermission: async () => mapPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => mapPermission(await Location.requestForegroundPermissionsAsync()),
  getPosition: async () => {
    // The last known position resolves at once; a new one can take many seconds indoors.
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
