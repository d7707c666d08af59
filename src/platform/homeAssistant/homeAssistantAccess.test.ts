import { LOCAL_RETRY_DELAY_MS } from './credentials';
import { CONNECT_TIMEOUT_MS } from './hubConnection';
import { createHubFixture, waitUntil } from '../../../test/homeAssistantFixture';

const CREDENTIALS = { address: 'http://homeassistant.local:8123', token: 'long-lived-token' };

async function createUnconfiguredFixture() {
  const fixture = await createHubFixture();
  await fixture.credentialStore.deleteCredentials();
  return fixture;
}

describe('requestAccess', () => {
  it('stores a pasted dashboard URL and a token with white space in normalized form', async () => {
    const { smartHome, credentialStore } = await createUnconfiguredFixture();
    const access = await smartHome.requestAccess({
      address: 'HomeAssistant.local:8123/lovelace/0/',
      token: ' long-lived-token\r\n',
    });
    expect(access).toBe('granted');
    expect(await credentialStore.loadCredentials()).toEqual(CREDENTIALS);
  });

  it('finds the hub on port 80 when the address has no port', async () => {
    const { smartHome, server } = await createUnconfiguredFixture();
    server.credentials = { ...CREDENTIALS, address: 'http://192.168.1.20' };
    await smartHome.requestAccess({ ...CREDENTIALS, address: '192.168.1.20' });
    expect(await smartHome.getHubAddress()).toBe('http://192.168.1.20');
  });

  it('uses only TLS for a public host without a scheme', async () => {
    const { smartHome, server } = await createUnconfiguredFixture();
    await smartHome.requestAccess({ ...CREDENTIALS, address: 'hub.example.com' });
    expect(server.requestedUrls).toEqual([
      'wss://hub.example.com/api/websocket',
      'wss://hub.example.com:8123/api/websocket',
    ]);
  });

  it.each([
    ['invalidAddress', { address: 'my hub' }],
    ['insecureAddress', { address: 'http://hub.example.com' }],
    ['denied', { token: ' \n' }],
  ])('returns %s for %j without opening a socket', async (expectedAccess, overrides) => {
    const { smartHome, server } = await createUnconfiguredFixture();
    expect(await smartHome.requestAccess({ ...CREDENTIALS, ...overrides })).toBe(expectedAccess);
    expect(server.requestedUrls).toEqual([]);
  });

  it('returns denied after one attempt with a wrong token', async () => {
    const { smartHome, server } = await createUnconfiguredFixture();
    const access = await smartHome.requestAccess({ address: 'homeassistant.local', token: 'x' });
    expect(access).toBe('denied');
    expect(server.requestedUrls).toHaveLength(1);
  });

  it('keeps the stored credentials when new ones are denied', async () => {
    const { smartHome, credentialStore } = await createHubFixture();
    await smartHome.requestAccess({ ...CREDENTIALS, token: 'wrong-token' });
    expect(await credentialStore.loadCredentials()).toEqual(CREDENTIALS);
  });

  it.each([
    ['noSensors', 'RUNNING'],
    ['unreachable', 'STARTING'],
  ] as const)(
    'keeps the stored credentials after %s from another hub that is %s without entities',
    async (expectedAccess, state) => {
      const { smartHome, server, credentialStore } = await createHubFixture({ entities: [] });
      server.credentials = { address: 'https://hub.example.com', token: 'other-token' };
      server.config.state = state;
      expect(await smartHome.requestAccess(server.credentials)).toBe(expectedAccess);
      expect(await credentialStore.loadCredentials()).toEqual(CREDENTIALS);
    },
  );

  it.each([
    ['granted', 'available'],
    ['unreachable', 'unreachable'],
  ] as const)('returns %s when a local hub is %s at the retry', async (expectedAccess, mode) => {
    const { smartHome, server, advanceTime } = await createUnconfiguredFixture();
    server.mode = 'unreachable';
    const access = smartHome.requestAccess(CREDENTIALS);
    await waitUntil(() => server.countSockets() === 0);
    server.mode = mode;
    await advanceTime(LOCAL_RETRY_DELAY_MS);
    expect(await access).toBe(expectedAccess);
  });

  it('returns timeout without sending the token when the server never requests it', async () => {
    const { smartHome, server, advanceTime } = await createUnconfiguredFixture();
    server.mode = 'unresponsive';
    const access = smartHome.requestAccess(CREDENTIALS);
    await waitUntil(() => server.countOpenSockets() === 1);
    await advanceTime(CONNECT_TIMEOUT_MS);
    expect(await access).toBe('timeout');
    await waitUntil(() => server.countSockets() === 0);
    expect(server.receivedCommands).toEqual([]);
  });

  it('returns denied without an argument, although valid credentials are stored', async () => {
    const { smartHome } = await createHubFixture();
    expect(await smartHome.requestAccess()).toBe('denied');
  });
});

describe('revokeAccess', () => {
  it('closes the socket and deletes the credentials', async () => {
    const { smartHome, server, credentialStore } = await createHubFixture();
    await smartHome.listAccessories();
    await smartHome.revokeAccess();
    await waitUntil(() => server.countSockets() === 0);
    expect(await credentialStore.loadCredentials()).toBeNull();
  });

  it('prevents a pending requestAccess from storing credentials', async () => {
    const { smartHome, credentialStore } = await createUnconfiguredFixture();
    await Promise.all([smartHome.requestAccess(CREDENTIALS), smartHome.revokeAccess()]);
    expect(await credentialStore.loadCredentials()).toBeNull();
  });
});
