import { parseLocalTime } from '../../../test/builders';
import {
  buildTemperatureEntity,
  buildWeatherEntity,
  type HubEntity,
} from '../../../test/homeAssistantBuilders';
import { createHubFixture } from '../../../test/homeAssistantFixture';
import { getLocalTime } from '../../domain/time';

const START_TIME = parseLocalTime('2027-01-11T09:15');

function buildChange(localTime: string, state: string, attributes?: HubEntity['attributes']) {
  return { time: parseLocalTime(`2027-01-11T${localTime}`), state, attributes };
}

/** Lists the temperature samples from 09:15 to 10:00 as `HH:mm value`. */
async function readTemperatureHistory(entity: HubEntity) {
  const { smartHome } = await createHubFixture({ entities: [entity] });
  const values = await smartHome.listHistory(entity.entityId, START_TIME);
  return values
    .filter(({ characteristic }) => characteristic === 'temp')
    .map(({ measuredAt, value }) => `${getLocalTime(measuredAt)} ${value}`);
}

describe('listHistory', () => {
  it('repeats a value from before startTime every 10 min until now', async () => {
    const entity = buildTemperatureEntity({ history: [buildChange('02:00', '20')] });
    expect(await readTemperatureHistory(entity)).toEqual([
      '09:20 20',
      '09:30 20',
      '09:40 20',
      '09:50 20',
    ]);
  });

  it('samples the latest change at or before each grid time', async () => {
    const history = [
      buildChange('09:31', '20'),
      buildChange('09:38', '21'),
      buildChange('09:50', '22'),
    ];
    const entity = buildTemperatureEntity({ history });
    expect(await readTemperatureHistory(entity)).toEqual(['09:40 21', '09:50 22']);
  });

  it('leaves a gap while the entity was unavailable', async () => {
    const history = [
      buildChange('09:00', '20'),
      buildChange('09:25', 'unavailable'),
      buildChange('09:45', '22'),
    ];
    const entity = buildTemperatureEntity({ history });
    expect(await readTemperatureHistory(entity)).toEqual(['09:20 20', '09:50 22']);
  });

  it('converts rows without attributes from the current unit', async () => {
    const entity = buildTemperatureEntity({
      attributes: { unit_of_measurement: '°F' },
      history: [buildChange('09:35', '68'), buildChange('09:45', '77')],
    });
    expect(await readTemperatureHistory(entity)).toEqual(['09:40 20', '09:50 25']);
  });

  it('converts each row from its own unit when the unit changed', async () => {
    const history = [
      buildChange('09:25', '68', { unit_of_measurement: '°F' }),
      buildChange('09:35', '77', { unit_of_measurement: '°F' }),
      buildChange('09:45', '24'),
    ];
    const entity = buildTemperatureEntity({ history });
    expect(await readTemperatureHistory(entity)).toEqual(['09:30 20', '09:40 25', '09:50 24']);
  });

  it('follows the attributes of a weather entity whose condition is steady', async () => {
    const history = [
      buildChange('09:35', 'cloudy', { temperature: 3 }),
      buildChange('09:45', 'cloudy', { temperature: 4 }),
    ];
    const entity = buildWeatherEntity({ history });
    expect(await readTemperatureHistory(entity)).toEqual(['09:40 3', '09:50 4']);
  });

  it('is empty for an entity that the recorder excludes', async () => {
    expect(await readTemperatureHistory(buildTemperatureEntity())).toEqual([]);
  });

  it('is empty for a removed entity', async () => {
    const { smartHome } = await createHubFixture();
    expect(await smartHome.listHistory('sensor.removed', START_TIME)).toEqual([]);
  });

  it('is empty when the hub has no history integration', async () => {
    const { smartHome, server } = await createHubFixture();
    server.config.components = [];
    expect(await smartHome.listHistory('sensor.temperature', START_TIME)).toEqual([]);
  });

  it('rejects with unreachable when the connection drops during the request', async () => {
    const { smartHome, server } = await createHubFixture();
    await smartHome.listAccessories();
    server.mode = 'unresponsive';
    const history = smartHome.listHistory('sensor.temperature', START_TIME);
    server.dropConnections();
    await expect(history).rejects.toMatchObject({ access: 'unreachable' });
  });
});
