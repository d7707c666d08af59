import * as SecureStore from 'expo-secure-store';

import type { HubCredentials } from '../../domain/smartHome/sensor';
import type { CredentialStore } from '../credentialStore';

const CREDENTIALS_KEY = 'hubCredentials';

// The background task reads the token while the phone is locked, which the iOS default forbids.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** One item holds both fields, so a failed write cannot pair a token with another address. */
export const secureCredentialStore: CredentialStore = {
  loadCredentials: async () => {
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, STORE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as HubCredentials);
  },
  saveCredentials: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), STORE_OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, STORE_OPTIONS),
};
