import { RECORDED_LOCATION } from './fakeWeather';
import type { Coordinates } from '../src/domain/location';
import type { PermissionStatus } from '../src/domain/permission';
import type { LocationSource } from '../src/platform/locationSource';

interface FakeLocationSource extends LocationSource {
  permission: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus;
  /** With null, `getPosition` never settles. */
  position: Coordinates | null;
}

export function createFakeLocationSource(): FakeLocationSource {
  const source: FakeLocationSource = {
    permission: 'undetermined',
    promptResult: 'granted',
    position: { lat: RECORDED_LOCATION.lat, lon: RECORDED_LOCATION.lon },
    getPermission: async () => source.permission,
    requestPermission: async () => {
      if (source.permission === 'undetermined') source.permission = source.promptResult;
      return source.permission;
    },
    getPosition: () =>
      new Promise((resolve) => {
        if (source.position) resolve(source.position);
      }),
  };
  return source;
}
