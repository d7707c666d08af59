import { screen } from '@testing-library/react-native';

import { RECORDED_CONDITIONS, type WeatherConditions } from '../../../dev/fakeWeather';
import { buildReading, buildRoom, NOW } from '../../../test/builders';
import { createAppDependencies, pressControl, renderApp } from '../../../test/renderApp';
import { launchRoomDetail } from '../../../test/roomScreenHelpers';
import type { Reading } from '../../domain/reading';
import { HOUR_MS } from '../../domain/time';

async function launchWithConditions(indoor: Partial<Reading>, outdoor: Partial<WeatherConditions>) {
  const dependencies = await createAppDependencies({
    rooms: [buildRoom()],
    readings: [buildReading(indoor)],
  });
  dependencies.weatherSource.conditions = { ...RECORDED_CONDITIONS, ...outdoor };
  await renderApp(dependencies);
  await pressControl(/Bedroom/);
}

describe('the reason', () => {
  it.each([
    { indoor: { rh: 65 }, outdoor: { precipMm: 1.2 }, expectedText: /It’s raining \(1\.2 mm\)/ },
    { indoor: { rh: 65 }, outdoor: { windKmh: 60 }, expectedText: /Wind of 60 km\/h/ },
    { indoor: { tempC: 29, rh: 40 }, outdoor: { tempC: 18 }, expectedText: /would still cool it/ },
    {
      indoor: { tempC: 19.5, rh: 43 },
      outdoor: { tempC: 5 },
      expectedText: /Not aired in the last 6 hours, and outside air is 1\.8 g\/m³ drier/,
    },
  ])('names the deciding rule for $indoor against $outdoor', async (testCase) => {
    await launchWithConditions(testCase.indoor, testCase.outdoor);

    expect(screen.getByText(testCase.expectedText)).toBeOnTheScreen();
  });

  it('states the age of a stale reading', async () => {
    await launchRoomDetail({ readings: [buildReading({ takenAt: NOW - 4 * HOUR_MS })] });

    expect(screen.getByText(/The last one was taken 4 h ago/)).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  it.each([
    {
      indoor: { tempC: 21, rh: 30 },
      outdoor: { tempC: -5, rh: 80 },
      expectedHeadline: 'Keep it short: the air is already dry',
    },
    {
      indoor: { tempC: 25, rh: 55 },
      outdoor: { tempC: 35, rh: 25 },
      expectedHeadline: 'Keep it short: it’s hot outside',
    },
    {
      indoor: { tempC: 15, rh: 70 },
      outdoor: { tempC: 5, rh: 80 },
      expectedHeadline: 'Keep it short: the room is cold',
    },
  ])('lead the headline for $indoor against $outdoor', async (testCase) => {
    await launchWithConditions(testCase.indoor, testCase.outdoor);

    expect(screen.getByRole('heading', { name: testCase.expectedHeadline })).toBeOnTheScreen();
  });

  it('are each explained when two apply', async () => {
    await launchWithConditions({ tempC: 15, rh: 38 }, { tempC: -5, rh: 80 });

    expect(screen.getByText(/Humidity is below your target/)).toBeOnTheScreen();
    expect(screen.getByText(/Cold walls collect moisture/)).toBeOnTheScreen();
  });
});

describe('the effect estimate for 21 °C and 65 % against 5 °C and 80 %', () => {
  it('shows the predicted humidity and the heat loss in heating season', async () => {
    await launchRoomDetail({
      rooms: [buildRoom({ heatingSeason: true })],
      readings: [buildReading()],
    });

    expect(screen.getByLabelText('Humidity after 8 min: 65 → about 45 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heat lost: about 0.1 kWh')).toBeOnTheScreen();
  });

  it('omits the heat loss outside heating season', async () => {
    await launchRoomDetail({
      rooms: [buildRoom({ heatingSeason: false })],
      readings: [buildReading()],
    });

    expect(screen.queryByText('Heat lost')).not.toBeOnTheScreen();
  });

  it('follows the selected length', async () => {
    await launchRoomDetail({ readings: [buildReading()] });

    await pressControl('Airing length: 10 min');
    await pressControl('20', 'radio');
    await pressControl('Done');

    expect(screen.getByLabelText('Humidity after 20 min: 65 → about 33 %')).toBeOnTheScreen();
  });

  it('is omitted when rain makes the status notRecommended', async () => {
    await launchWithConditions({ tempC: 21, rh: 65 }, { precipMm: 2 });

    expect(screen.queryByText(/Humidity after/)).not.toBeOnTheScreen();
  });
});
