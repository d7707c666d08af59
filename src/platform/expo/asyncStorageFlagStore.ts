import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStore } from '../flagStore';

/** AsyncStorage holds nothing but the flags, so `clearFlags` clears all of it. */
export const asyncStorageFlagStore: FlagStore = {
  getFlag: async (flag) => (await AsyncStorage.getItem(flag)) === 'true',
  setFlag: (flag) => AsyncStorage.setItem(flag, 'true'),
  clearFlags: () => AsyncStorage.clear(),
};
