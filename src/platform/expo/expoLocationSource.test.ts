import * as Location from 'expo-location';

import { expoLocationSource } from './expoLocationSource';
import { HOUR_MS } from '../../domain/time';

jest.mock('expo-location');

const mockModule = jest.mocked(Location);
const POSITION = { coords: { latitude: 52.5, longitude: 13.4 } } as Location.LocationObject;

beforeEach(() => jest.resetAllMocks());

describe('expoLocationSource', () => {
  it('returns denied when the foreground permission cannot be requested again', async () => {
    mockModule.getForegroundPermissionsAsync.mockResolvedValue({
      status: Location.PermissionStatus.DENIED,
      granted: false,
      canAskAgain: false,
      expires: 'never',
    });
    expect(await expoLocationSource.getPermission()).toBe('denied');
  });

  it('returns granted when the user allows the foreground permission', async () => {
    mockModule.requestForegroundPermissionsAsync.mockResolvedValue({
      status: Location.PermissionStatus.GRANTED,
      granted: true,
      canAskAgain: true,
      expires: 'never',
    });
    expect(await expoLocationSource.requestPermission()).toBe('granted');
  });

  it('returns a last known position up to 1 h old without requesting a new one', async () => {
    mockModule.getLastKnownPositionAsync.mockResolvedValue(POSITION);
    expect(await expoLocationSource.getPosition()).toEqual({ lat: 52.5, lon: 13.4 });
    expect(mockModule.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: HOUR_MS });
    expect(mockModule.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('requests a low-accuracy position when none is known', async () => {
    mockModule.getLastKnownPositionAsync.mockResolvedValue(null);
    mockModule.getCurrentPositionAsync.mockResolvedValue(POSITION);
    expect(await expoLocationSource.getPosition()).toEqual({ lat: 52.5, lon: 13.4 });
    expect(mockModule.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.Low,
    });
  });
});
