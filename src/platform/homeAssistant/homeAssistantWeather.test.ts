import { FORECAST_TIMEOUT_MS } from './forecastCache';
import { NOW } from '../../../test/builders';
import { buildWeatherEntity, type HubEntity } from '../../../test/homeAssistantBuilders';
import { createHubFixture, waitUntil } from '../../../test/homeAssistantFixture';
import type { Accessory, SensorValue } from '../../domain/smartHome/sensor';
import { HOUR_MS } from '../../domain/time';

function buildForecastHour(offsetHours: number, precipitation: number) {
  return { datetime: new Date(NOW + offsetHours * HOUR_MS).toISOString(), precipitation };
}

function getValuesByCharacteristic(accessories: Accessory[]) {
  return Object.fromEntries(
    accessories.map(({ characteristic, currentValue }) => [
      characteristic,
      currentValue?.value ?? null,
    ]),
  );
}

async function readWeather(overrides: Partial<HubEntity>) {
  const { smartHome } = await createHubFixture({ entities: [buildWeatherEntity(overrides)] });
  return getValuesByCharacteristic(await smartHome.listAccessories());
}

describe('weather entity', () => {
  it('is one outdoor accessory, listed once for each characteristic', async () => {
    const { smartHome } = await createHubFixture({
      entities: [buildWeatherEntity({ forecast: [buildForecastHour(0, 0)] })],
    });
    expect(await smartHome.listAccessories()).toMatchObject([
      { accessoryId: 'weather.home', isOutdoor: true, characteristic: 'temp' },
      { accessoryId: 'weather.home', isOutdoor: true, characteristic: 'humidity' },
      { accessoryId: 'weather.home', isOutdoor: true, characteristic: 'wind' },
      { accessoryId: 'weather.home', isOutdoor: true, characteristic: 'precipitation' },
    ]);
  });

  it('omits wind and precipitation when the provider has neither', async () => {
    const values = await readWeather({ attributes: { wind_speed: undefined } });
    expect(values).toEqual({ temp: 5, humidity: 80 });
  });

  it('converts 41 °F to 5 °C', async () => {
    const values = await readWeather({ attributes: { temperature: 41, temperature_unit: '°F' } });
    expect(values.temp).toBeCloseTo(5);
  });

  it.each([
    [10, 'km/h', 10],
    [10, 'm/s', 36],
    [10, 'mph', 16.09],
    [10, 'kn', 18.52],
    [10, 'ft/s', 10.97],
    [7, 'Beaufort', 55.74],
  ])('converts a wind speed of %d %s to %d km/h', async (speed, unit, expectedKmh) => {
    const values = await readWeather({ attributes: { wind_speed: speed, wind_speed_unit: unit } });
    expect(values.wind).toBeCloseTo(expectedKmh);
  });

  it('has no wind value for an unknown unit', async () => {
    expect((await readWeather({ attributes: { wind_speed_unit: 'mm/d' } })).wind).toBeNull();
  });

  it('converts 0.1 in of precipitation to 2.54 mm', async () => {
    const values = await readWeather({
      attributes: { precipitation_unit: 'in' },
      forecast: [buildForecastHour(0, 0.1)],
    });
    expect(values.precipitation).toBeCloseTo(2.54);
  });

  it.each([
    [
      2,
      'starts in the past',
      [buildForecastHour(-1, 1), buildForecastHour(0, 2), buildForecastHour(1, 3)],
    ],
    [3, 'starts at the next hour', [buildForecastHour(1, 3), buildForecastHour(2, 4)]],
    [null, 'starts in 2 h', [buildForecastHour(2, 4)]],
    [null, 'has expired', [buildForecastHour(-1, 1)]],
    [null, 'is null', null],
  ])('has precipitation %p when the forecast %s', async (expectedMm, _description, forecast) => {
    expect((await readWeather({ forecast })).precipitation).toBe(expectedMm);
  });

  it('keeps its values when only the condition is unknown', async () => {
    expect(await readWeather({ state: 'unknown' })).toEqual({ temp: 5, humidity: 80, wind: 12 });
  });

  it('keeps its characteristics without values while unavailable', async () => {
    const values = await readWeather({
      state: 'unavailable',
      attributes: { wind_speed: undefined },
      forecast: [buildForecastHour(0, 2)],
    });
    expect(values).toEqual({ temp: null, humidity: null, wind: null, precipitation: null });
  });

  it('is listed without a precipitation value when the forecast never arrives', async () => {
    const { smartHome, server, advanceTime } = await createHubFixture({
      entities: [buildWeatherEntity({ forecast: undefined })],
    });
    const accessories = smartHome.listAccessories();
    await waitUntil(() =>
      server.receivedCommands.some(({ type }) => type === 'weather/subscribe_forecast'),
    );
    await advanceTime(FORECAST_TIMEOUT_MS);
    expect(getValuesByCharacteristic(await accessories)).toMatchObject({
      temp: 5,
      precipitation: null,
    });
  });

  it('reports precipitation with the first values of a subscription', async () => {
    const { smartHome } = await createHubFixture({
      entities: [buildWeatherEntity({ forecast: [buildForecastHour(0, 2)] })],
    });
    const values: SensorValue[] = [];
    smartHome.subscribe('weather.home', (value) => values.push(value));
    await waitUntil(() => values.length > 0);
    expect(values.slice(0, 4).map(({ value }) => value)).toEqual([5, 80, 12, 2]);
  });
});
