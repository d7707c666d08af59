import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureCredentialStore } from './secureCredentialStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const CREDENTIALS = { address: 'http://homeassistant.local:8123', token: 'test-token' };
const CREDENTIALS_JSON = '{"address":"http://homeassistant.local:8123","token":"test-token"}';
const EXPECTED_OPTIONS = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };

describe('secureCredentialStore', () => {
  it('saves one item that is readable after the first unlock, on this device only', async () => {
    await secureCredentialStore.saveCredentials(CREDENTIALS);
    expect(setItemAsync).toHaveBeenCalledWith('hubCredentials', CREDENTIALS_JSON, EXPECTED_OPTIONS);
  });

  it('returns the stored credentials', async () => {
    jest.mocked(getItemAsync).mockResolvedValue(CREDENTIALS_JSON);
    expect(await secureCredentialStore.loadCredentials()).toEqual(CREDENTIALS);
    expect(getItemAsync).toHaveBeenCalledWith('hubCredentials', EXPECTED_OPTIONS);
  });

  it('returns null when no item is stored', async () => {
    jest.mocked(getItemAsync).mockResolvedValue(null);
    expect(await secureCredentialStore.loadCredentials()).toBeNull();
  });

  it('deletes the item', async () => {
    await secureCredentialStore.deleteCredentials();
    expect(deleteItemAsync).toHaveBeenCalledWith('hubCredentials', EXPECTED_OPTIONS);
  });
});
