import type { HubCredentials } from '../../src/domain/smartHome/sensor';
import type { CredentialStore } from '../../src/platform/credentialStore';

let storedCredentials: HubCredentials | null = null;

/** The browser has no secure storage, so the token lasts until the page is reloaded. */
export const memoryCredentialStore: CredentialStore = {
  loadCredentials: async () => storedCredentials,
  saveCredentials: async (credentials) => {
    storedCredentials = credentials;
  },
  deleteCredentials: async () => {
    storedCredentials = null;
  },
};
