import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { RECORDED_CONDITIONS } from '../../../dev/fakeWeather';
import { buildCompletedSession, buildReading, buildRoom, NOW } from '../../../test/builders';
import { flushUpdates, launchApp } from '../../../test/renderApp';
import { getRoomRow } from '../../../test/roomScreenHelpers';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

describe('a room row', () => {
  it('shows the values, source and age of the latest reading', async () => {
    await launchApp({
      rooms: [buildRoom()],
      readings: [buildReading({ tempC: 21.5, rh: 65, takenAt: NOW - 12 * MINUTE_MS })],
    });

    expect(getRoomRow('Bedroom')).toHaveTextContent(/Entered · 12 min ago.*21\.5 °C.*65 %/);
  });

  it('summarizes a recommendation with its reason and length', async () => {
    await launchApp({ rooms: [buildRoom()], readings: [buildReading({ tempC: 21, rh: 65 })] });

    expect(getRoomRow('Bedroom')).toHaveTextContent(/6\.4 g\/m³ drier · 10 min is enough/);
  });

  it('shows the age of a stale reading instead of its values', async () => {
    await launchApp({
      rooms: [buildRoom()],
      readings: [buildReading({ rh: 65, takenAt: NOW - 4 * HOUR_MS })],
    });

    expect(getRoomRow('Bedroom')).toHaveTextContent(/Last reading 4 h ago/);
    expect(getRoomRow('Bedroom')).not.toHaveTextContent(/65 %/);
  });

  it('shows "Wait" when the reading predates the last session', async () => {
    await launchApp({
      rooms: [buildRoom()],
      readings: [buildReading({ takenAt: NOW - 20 * MINUTE_MS })],
      sessions: [buildCompletedSession({ startedAt: NOW - 15 * MINUTE_MS, plannedMin: 10 })],
    });

    expect(getRoomRow('Bedroom')).toHaveTextContent(/Wait.*Aired 5 min ago/);
  });

  it('shows an elevated mold risk', async () => {
    await launchApp({ rooms: [buildRoom()], readings: [buildReading({ tempC: 21, rh: 65 })] });

    expect(getRoomRow('Bedroom')).toHaveTextContent(/Elevated mould risk/);
  });

  it('omits a low mold risk', async () => {
    await launchApp({ rooms: [buildRoom()], readings: [buildReading({ tempC: 21, rh: 45 })] });

    expect(getRoomRow('Bedroom')).not.toHaveTextContent(/mould/);
  });
});

describe('with Attic without a reading, Bedroom at 65 % and Kitchen at 75 %', () => {
  beforeEach(async () => {
    await launchApp({
      rooms: [
        buildRoom({ id: 'attic', name: 'Attic' }),
        buildRoom({ id: 'bedroom', name: 'Bedroom' }),
        buildRoom({ id: 'kitchen', name: 'Kitchen' }),
      ],
      readings: [
        buildReading({ roomId: 'bedroom', rh: 65 }),
        buildReading({ roomId: 'kitchen', rh: 75 }),
      ],
    });
  });

  it('lists the recommended rooms first, by humidity descending', () => {
    const names = screen.getAllByText(/^(Attic|Bedroom|Kitchen)$/);

    expect(names.map(({ props }) => props.children)).toEqual(['Kitchen', 'Bedroom', 'Attic']);
  });

  it('counts the recommended rooms', () => {
    expect(screen.getByText('2 need air')).toBeOnTheScreen();
  });
});

describe('pull-to-refresh', () => {
  it('evaluates the rooms with the new weather', async () => {
    const { weatherSource } = await launchApp({ rooms: [buildRoom()], readings: [buildReading()] });
    weatherSource.conditions = { ...RECORDED_CONDITIONS, precipMm: 2 };

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushUpdates();

    expect(getRoomRow('Bedroom')).toHaveTextContent(/Not worth it.*It’s raining/);
  });
});
