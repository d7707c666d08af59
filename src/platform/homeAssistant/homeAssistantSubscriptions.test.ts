import { REQUEST_TIMEOUT_MS } from './hubConnection';
import { HEARTBEAT_INTERVAL_MS, RECONNECT_DELAY_MS } from './subscriptions';
import { NOW } from '../../../test/builders';
import { createHubFixture, waitUntil } from '../../../test/homeAssistantFixture';
import type { SensorValue } from '../../domain/smartHome/sensor';
import { HOUR_MS } from '../../domain/time';
import type { SmartHome } from '../smartHome';

function recordValues(smartHome: SmartHome, accessoryId = 'sensor.temperature') {
  const values: SensorValue[] = [];
  const unsubscribe = smartHome.subscribe(accessoryId, (value) => values.push(value));
  return { values, unsubscribe };
}

/** Subscribes to the temperature sensor, and waits for its initial 21 °C. */
async function createSubscribedFixture() {
  const fixture = await createHubFixture();
  const subscription = recordValues(fixture.smartHome);
  await waitUntil(() => subscription.values.length > 0);
  return { ...fixture, ...subscription };
}

describe('subscribe', () => {
  it('reports the current value once', async () => {
    const { values } = await createSubscribedFixture();
    expect(values).toEqual([{ characteristic: 'temp', value: 21, measuredAt: NOW }]);
  });

  it('reports changes of its own entity only', async () => {
    const { server, values } = await createSubscribedFixture();
    server.setState('sensor.humidity', '70');
    server.setState('sensor.temperature', '19.5');
    await waitUntil(() => values.length > 1);
    expect(values).toMatchObject([{ value: 21 }, { value: 19.5 }]);
  });

  it('keeps a value that is steady for 4 h fresh', async () => {
    const { values, advanceTime } = await createSubscribedFixture();
    for (let heartbeatCount = 1; heartbeatCount <= 48; heartbeatCount++) {
      await advanceTime(HEARTBEAT_INTERVAL_MS);
      await waitUntil(() => values.length > heartbeatCount);
    }
    expect(values.at(-1)).toMatchObject({ value: 21, measuredAt: NOW + 4 * HOUR_MS });
  });

  it('does not repeat the last value of an unavailable entity', async () => {
    const { smartHome, server, values, advanceTime } = await createSubscribedFixture();
    server.setState('sensor.temperature', 'unavailable');
    const humidity = recordValues(smartHome, 'sensor.humidity');
    await waitUntil(() => humidity.values.length > 0);
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    await waitUntil(() => humidity.values.length > 1);
    expect(values).toHaveLength(1);
  });

  it('closes a half-open socket without repeating the value', async () => {
    const { server, values, advanceTime } = await createSubscribedFixture();
    server.mode = 'unresponsive';
    await advanceTime(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS);
    await waitUntil(() => server.countSockets() === 0);
    expect(values).toHaveLength(1);
  });

  it('reports the value that changed while the connection was dropped', async () => {
    const { server, values, advanceTime } = await createSubscribedFixture();
    server.dropConnections();
    await waitUntil(() => server.countSockets() === 0);
    server.setState('sensor.temperature', '18');
    await advanceTime(RECONNECT_DELAY_MS);
    await waitUntil(() => values.length > 1);
    expect(values).toMatchObject([{ value: 21 }, { value: 18 }]);
  });

  it('connects when a hub that was unreachable at the start becomes available', async () => {
    const { smartHome, server, advanceTime } = await createHubFixture();
    server.mode = 'unreachable';
    const { values } = recordValues(smartHome);
    await waitUntil(() => server.requestedUrls.length === 1 && server.countSockets() === 0);
    server.mode = 'available';
    await advanceTime(RECONNECT_DELAY_MS);
    await waitUntil(() => values.length > 0);
    expect(values).toMatchObject([{ value: 21 }]);
  });

  it('reports nothing after unsubscribe', async () => {
    const { smartHome, server, values, unsubscribe } = await createSubscribedFixture();
    unsubscribe();
    server.setState('sensor.temperature', '18');
    await smartHome.listAccessories();
    expect(values).toHaveLength(1);
  });

  it('reports a change after revokeAccess failed to delete the credentials', async () => {
    const { smartHome, server, credentialStore, values } = await createSubscribedFixture();
    jest.spyOn(credentialStore, 'deleteCredentials').mockRejectedValueOnce(new Error('Keychain'));
    await expect(smartHome.revokeAccess()).rejects.toThrow('Keychain');
    server.setState('sensor.temperature', '18');
    await waitUntil(() => values.length > 1);
    expect(values).toMatchObject([{ value: 21 }, { value: 18 }]);
  });

  describe('with a revoked token', () => {
    async function createRevokedFixture() {
      const fixture = await createSubscribedFixture();
      const { server, advanceTime } = fixture;
      server.revokeToken();
      await waitUntil(() => server.countSockets() === 0);
      await advanceTime(RECONNECT_DELAY_MS);
      await waitUntil(() => server.requestedUrls.length === 2 && server.countSockets() === 0);
      return fixture;
    }

    it('stops reconnecting after one rejection', async () => {
      const { server, advanceTime } = await createRevokedFixture();
      await advanceTime(HOUR_MS);
      expect(server.requestedUrls).toHaveLength(2);
    });

    it('resumes when a new token is granted', async () => {
      const { smartHome, server, values } = await createRevokedFixture();
      server.setState('sensor.temperature', '18');
      await smartHome.requestAccess(server.credentials);
      await waitUntil(() => values.length > 1);
      expect(values).toMatchObject([{ value: 21 }, { value: 18 }]);
    });
  });
});

describe('closeConnection', () => {
  it('leaves no socket or timer after a subscription', async () => {
    const { smartHome, server } = await createSubscribedFixture();
    smartHome.closeConnection();
    await waitUntil(() => server.countSockets() === 0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('clears a scheduled reconnection', async () => {
    const { smartHome, server } = await createSubscribedFixture();
    server.dropConnections();
    await waitUntil(() => server.countSockets() === 0);
    smartHome.closeConnection();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no socket or timer during authentication', async () => {
    const { smartHome, server } = await createHubFixture();
    server.mode = 'unresponsive';
    recordValues(smartHome);
    await waitUntil(() => server.countOpenSockets() === 1);
    smartHome.closeConnection();
    await waitUntil(() => server.countSockets() === 0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('opens no socket when called while the credentials load', async () => {
    const { smartHome, server } = await createHubFixture();
    const accessories = smartHome.listAccessories();
    smartHome.closeConnection();
    await expect(accessories).rejects.toMatchObject({ access: 'unreachable' });
    expect(server.requestedUrls).toEqual([]);
  });

  it('closes a socket that ignores close while connecting, as on Android', async () => {
    const { smartHome, server } = await createHubFixture();
    jest.spyOn(WebSocket.prototype, 'close').mockImplementationOnce(() => undefined);
    const access = smartHome.requestAccess(server.credentials);
    smartHome.closeConnection();
    await access;
    await waitUntil(() => server.countSockets() === 0);
    expect(server.receivedCommands).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('ends earlier subscriptions, and connects again for a later one', async () => {
    const { smartHome, values } = await createSubscribedFixture();
    smartHome.closeConnection();
    const laterSubscription = recordValues(smartHome);
    await waitUntil(() => laterSubscription.values.length > 0);
    expect(values).toHaveLength(1);
  });
});
