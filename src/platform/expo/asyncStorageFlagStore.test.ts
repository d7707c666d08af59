import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncStorageFlagStore } from './asyncStorageFlagStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

describe('asyncStorageFlagStore', () => {
  it('stores a flag under its name', async () => {
    await asyncStorageFlagStore.setFlag('onboardingCompleted');
    expect(await AsyncStorage.getItem('onboardingCompleted')).toBe('true');
  });

  it('returns true only for the flag that was set', async () => {
    await asyncStorageFlagStore.setFlag('onboardingCompleted');
    expect(await asyncStorageFlagStore.getFlag('onboardingCompleted')).toBe(true);
    expect(await asyncStorageFlagStore.getFlag('exactAlarmOffered')).toBe(false);
  });

  it('leaves no key after clearFlags', async () => {
    await asyncStorageFlagStore.setFlag('onboardingCompleted');
    await asyncStorageFlagStore.setFlag('exactAlarmOffered');
    await asyncStorageFlagStore.clearFlags();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
