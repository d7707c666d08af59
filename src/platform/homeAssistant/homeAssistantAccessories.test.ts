import { inspect } from 'node:util';

import { REQUEST_TIMEOUT_MS } from './hubConnection';
import { NOW } from '../../../test/builders';
import { buildHumidityEntity, buildTemperatureEntity } from '../../../test/homeAssistantBuilders';
import { createHubFixture } from '../../../test/homeAssistantFixture';

describe('listAccessories', () => {
  it('lists a sensor entity with its value measured at the time of reading', async () => {
    const { smartHome } = await createHubFixture();
    expect(await smartHome.listAccessories()).toContainEqual({
      accessoryId: 'sensor.humidity',
      characteristic: 'humidity',
      name: 'Bedroom humidity',
      deviceId: 'thermometer',
      homeRoomId: 'bedroom',
      homeRoomName: 'Bedroom',
      isOutdoor: false,
      currentValue: { characteristic: 'humidity', value: 65, measuredAt: NOW },
    });
  });

  it.each([
    ['-3.5', '°C', -3.5],
    ['69.8', '°F', 21],
    ['294.15', 'K', 21],
  ])('converts %s %s to %d °C', async (state, unit, expectedTempC) => {
    const { smartHome } = await createHubFixture({
      entities: [buildTemperatureEntity({ state, attributes: { unit_of_measurement: unit } })],
    });
    const [accessory] = await smartHome.listAccessories();
    expect(accessory?.currentValue?.value).toBeCloseTo(expectedTempC);
  });

  it.each(['unavailable', 'unknown', '', 'nan'])(
    'lists state %j without a value',
    async (state) => {
      const { smartHome } = await createHubFixture({
        entities: [buildTemperatureEntity({ state })],
      });
      expect(await smartHome.listAccessories()).toMatchObject([{ currentValue: null }]);
    },
  );

  it.each([
    [
      'a diagnostic CPU temperature',
      buildTemperatureEntity({
        entityId: 'sensor.processor_temperature',
        registryEntry: { ec: 1 },
      }),
    ],
    ['category index 0', buildTemperatureEntity({ registryEntry: { ec: 0 } })],
    ['a hidden entity', buildTemperatureEntity({ registryEntry: { hb: true } })],
    ['a setpoint', buildTemperatureEntity({ entityId: 'number.target_temperature' })],
    ['soil moisture', buildHumidityEntity({ attributes: { device_class: 'moisture' } })],
    ['humidity in g/m³', buildHumidityEntity({ attributes: { unit_of_measurement: 'g/m³' } })],
  ])('skips %s', async (_description, entity) => {
    const { smartHome } = await createHubFixture({ entities: [entity] });
    expect(await smartHome.listAccessories()).toEqual([]);
  });

  it.each([
    ['the entity', { ai: 'office', di: 'station' }, 'Office'],
    ['the device', { di: 'station' }, 'Kitchen'],
    ['the parent device', { di: 'module' }, 'Kitchen'],
    ['a child device with its own area', { di: 'officeModule' }, 'Office'],
    ['a missing registry entry', null, null],
  ])('resolves the area through %s', async (_description, registryEntry, homeRoomName) => {
    const { smartHome } = await createHubFixture({
      entities: [buildTemperatureEntity({ registryEntry })],
      devices: [
        { id: 'station', area_id: 'kitchen' },
        { id: 'module', area_id: null, parent_device_id: 'station' },
        { id: 'officeModule', area_id: 'office', parent_device_id: 'station' },
      ],
      areas: [
        { area_id: 'kitchen', name: 'Kitchen' },
        { area_id: 'office', name: 'Office' },
      ],
    });
    expect(await smartHome.listAccessories()).toMatchObject([{ homeRoomName }]);
  });

  it('lists 2,000 entities', async () => {
    const entities = Array.from({ length: 2000 }, (_value, index) =>
      buildTemperatureEntity({ entityId: `sensor.temperature_${index}` }),
    );
    const { smartHome } = await createHubFixture({ entities });
    expect(await smartHome.listAccessories()).toHaveLength(2000);
  });

  it('sends six read-only messages, none for a single entity', async () => {
    const { smartHome, server } = await createHubFixture();
    await smartHome.listAccessories();
    expect(server.receivedCommands.map(({ type }) => type)).toEqual([
      'auth',
      'get_config',
      'subscribe_entities',
      'config/entity_registry/list_for_display',
      'config/device_registry/list',
      'config/area_registry/list',
    ]);
  });

  it('shares one socket between concurrent calls', async () => {
    const { smartHome, server } = await createHubFixture();
    await Promise.all([smartHome.listAccessories(), smartHome.listAccessories()]);
    expect(server.requestedUrls).toHaveLength(1);
  });

  it('rejects with unreachable when the hub refuses the socket', async () => {
    const { smartHome, server } = await createHubFixture();
    server.mode = 'unreachable';
    await expect(smartHome.listAccessories()).rejects.toMatchObject({ access: 'unreachable' });
  });

  it('rejects with unreachable while the hub is starting', async () => {
    const { smartHome, server } = await createHubFixture({ entities: [] });
    server.config.state = 'NOT_RUNNING';
    await expect(smartHome.listAccessories()).rejects.toMatchObject({ access: 'unreachable' });
  });

  it('rejects with a denied error that omits the revoked token', async () => {
    const { smartHome, server } = await createHubFixture();
    const { token } = server.credentials;
    server.revokeToken();
    const error = await smartHome.listAccessories().catch((reason) => reason);
    expect(error).toMatchObject({ name: 'SmartHomeAccessError', access: 'denied' });
    expect(inspect(error, { depth: null })).not.toContain(token);
  });

  it('rejects with timeout on a half-open socket, and reconnects at the next call', async () => {
    const { smartHome, server, advanceTime } = await createHubFixture();
    await smartHome.listAccessories();
    server.mode = 'unresponsive';
    const error = smartHome.listAccessories().catch((reason) => reason);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(await error).toMatchObject({ access: 'timeout' });
    server.mode = 'available';
    await smartHome.listAccessories();
    expect(server.requestedUrls).toHaveLength(2);
  });
});
