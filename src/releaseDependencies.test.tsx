import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';

import { MINUTE_MS } from './domain/time';
import { createReleaseDependencies } from './releaseDependencies';
import { runBackgroundEvaluation } from './services/backgroundEvaluation';
import { connectSmartHome } from './services/smartHomeConnection';
import { deleteAllData } from './services/storedData';
import { NOW } from '../test/builders';
import { readAllTables } from '../test/databaseContent';
import { startHomeAssistantServer, type HomeAssistantServer } from '../test/homeAssistantServer';
import { openNodeConnection, type NodeConnection } from '../test/nodeConnection';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', temperatureUnit: 'celsius' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-notifications', () =>
  jest.requireActual('../test/mockExpoNotifications').mockExpoNotifications(),
);
jest.mock('expo-secure-store');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockConnection }));

const secureItems = new Map<string, string>();
let mockConnection: NodeConnection;
let server: HomeAssistantServer;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  secureItems.clear();
  const { getItemAsync, setItemAsync, deleteItemAsync } = jest.mocked(SecureStore);
  getItemAsync.mockImplementation(async (key) => secureItems.get(key) ?? null);
  setItemAsync.mockImplementation(async (key, value) => void secureItems.set(key, value));
  deleteItemAsync.mockImplementation(async (key) => void secureItems.delete(key));
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({
    status: PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: 'never',
  });
  mockConnection = openNodeConnection();
  server = await startHomeAssistantServer();
});

afterEach(() => server.stopServer());

async function connectHub() {
  const dependencies = createReleaseDependencies();
  const result = await connectSmartHome(dependencies, {
    address: 'homeassistant.local:8123/',
    token: server.credentials.token,
  });
  dependencies.smartHome.closeConnection();
  expect(result.status).toBe('synced');
  return dependencies;
}

it('notifies from a background run of a new instance when the hub reports 21 °C and 65 %', async () => {
  server.setState('sensor.humidity', '30');
  await connectHub();
  server.setState('sensor.humidity', '65');
  jest.mocked(Date.now).mockReturnValue(NOW + 15 * MINUTE_MS);

  await runBackgroundEvaluation(createReleaseDependencies());

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.flat()).toMatchObject([
    {
      content: {
        title: 'Bedroom: time to air',
        body: expect.stringMatching(/^Open wide for 10\smin\..*6\.4\sg\/m³ drier/),
        categoryIdentifier: 'recommendation',
      },
    },
  ]);
});

it('writes the token only to secure storage', async () => {
  const { token } = server.credentials;

  await connectHub();

  expect([...secureItems.values()]).toEqual([expect.stringContaining(token)]);
  expect(JSON.stringify(await readAllTables(mockConnection))).not.toContain(token);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it('removes the token on deleteAllData', async () => {
  const dependencies = await connectHub();

  await deleteAllData(dependencies);

  expect(secureItems.size).toBe(0);
});
