import { screen } from '@testing-library/react-native';

import { KITCHEN_SENSOR } from '../../../dev/fakeAccessories';
import {
  advanceTimers,
  createPendingPromise,
  flushUpdates,
  openTab,
  pressAlertButton,
  pressControl,
  renderApp,
  resumeAppAfter,
} from '../../../test/renderApp';
import { getRoomRow } from '../../../test/roomScreenHelpers';
import { createConnectedDependencies, listSensorReadings } from '../../../test/smartHomeHelpers';
import type { TestDependencies } from '../../../test/testDependencies';
import { SECOND_MS } from '../../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createConnectedDependencies();
  dependencies.smartHome.listHistory = async () => [];
  await renderApp(dependencies);
  await openTab('Settings');
  await pressControl('Smart home');
});

async function returnToRooms() {
  await pressControl('Back');
  await openTab('Rooms');
}

describe('Resync', () => {
  it('reports an unchanged home', async () => {
    await pressControl('Resync');

    expect(screen.getByRole('alert')).toHaveTextContent(/Everything was up to date/);
  });

  it('reports an added and a removed accessory', async () => {
    dependencies.smartHome.addAccessory(KITCHEN_SENSOR);
    dependencies.smartHome.removeAccessory('bedroom-temp');

    await pressControl('Resync');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /1 new room · 1 new sensor · 1 sensor removed/,
    );
  });

  it('reports a timeout after 10 s when the listing never settles', async () => {
    dependencies.smartHome.listAccessories = createPendingPromise;

    await pressControl('Resync');
    await advanceTimers(10 * SECOND_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/Your smart home took too long/);
  });

  it('clears the failure of a rejected listing on the next success', async () => {
    dependencies.smartHome.listingError = new Error('socket closed');
    await pressControl('Resync');
    expect(screen.getByText('Sensors aren’t updating')).toBeOnTheScreen();

    dependencies.smartHome.listingError = null;
    await pressControl('Resync');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

it('shows a linked sensor pair as the source of the outdoor card', async () => {
  await pressControl('Temperature, Not linked');
  await pressControl(/^Living room thermometer, [\d.]+ °C/, 'radio');
  await pressControl('Humidity, Not linked');
  await pressControl(/^Living room hygrometer, \d+ %/, 'radio');
  await returnToRooms();

  expect(screen.getByText('Sensor · updated just now')).toBeOnTheScreen();
});

it('is linked from Rooms when access was revoked', async () => {
  await returnToRooms();
  await resumeAppAfter(() => (dependencies.smartHome.access = 'denied'));

  await pressControl('Review');

  expect(screen.getByText('Sensors aren’t updating')).toBeOnTheScreen();
});

describe('Disconnect', () => {
  it('keeps the stored reading', async () => {
    await pressControl('Disconnect');
    await pressAlertButton('Disconnect');

    expect(screen.getByRole('button', { name: 'Connect smart home' })).toBeOnTheScreen();
    expect(await listSensorReadings(dependencies, 'Bedroom')).toHaveLength(1);
  });

  it('shows a live value of 83 % after connecting again', async () => {
    await pressControl('Disconnect');
    await pressAlertButton('Disconnect');
    await pressControl('Connect smart home');
    await returnToRooms();

    dependencies.clock.advanceTime(SECOND_MS);
    dependencies.smartHome.emitValue('bedroom-humidity', 'humidity', 83);
    await flushUpdates();

    expect(getRoomRow('Bedroom')).toHaveTextContent(/83 ?%/);
  });
});
