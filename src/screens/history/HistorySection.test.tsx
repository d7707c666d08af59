import { act, screen } from '@testing-library/react-native';
import { State, type PanGesture, type TapGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildCompletedSession, buildReading, NOW } from '../../../test/builders';
import { countChartDots, countLineVertices } from '../../../test/chartHelpers';
import { flushUpdates, pressControl } from '../../../test/renderApp';
import { launchRoomDetail, submitClimate } from '../../../test/roomScreenHelpers';
import { DAY_MS, HOUR_MS } from '../../domain/time';

/** The charts end here in the mocked frame of 320 pt. */
const CHART_END_X = 245;

async function dragToChartEnd() {
  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('chart-drag'), [
      { state: State.BEGAN, x: 0 },
      { state: State.ACTIVE, x: 0 },
      { x: CHART_END_X },
      { state: State.END, x: CHART_END_X },
    ]),
  );
  await flushUpdates();
}

async function tapChart(x: number) {
  act(() =>
    fireGestureHandler<TapGesture>(getByGestureTestId('chart-tap'), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
  await flushUpdates();
}

describe('the charts', () => {
  it('are replaced by an empty state when the range has no reading', async () => {
    await launchRoomDetail({ readings: [buildReading({ takenAt: NOW - 2 * DAY_MS })] });

    expect(screen.getByText('No readings in this period')).toBeOnTheScreen();
  });

  it('have a spoken summary with the range, mean and session count', async () => {
    await launchRoomDetail({
      readings: [
        buildReading({ tempC: 20, rh: 50, takenAt: NOW - HOUR_MS }),
        buildReading({ tempC: 22, rh: 60, takenAt: NOW }),
      ],
      sessions: [buildCompletedSession()],
    });

    const [humidityChart, temperatureChart] = screen.getAllByRole('img');

    expect(humidityChart).toHaveAccessibleName(
      'Humidity, Last 24 hours, 50–60 % · average 55, 1 airing',
    );
    expect(temperatureChart).toHaveAccessibleName(
      'Temperature, Last 24 hours, 20.0–22.0 °C · average 21.0, 1 airing',
    );
  });

  it('include a reading as soon as it is saved', async () => {
    await launchRoomDetail();

    await pressControl('Add reading');
    await submitClimate('21', '65');

    expect(screen.getByRole('img', { name: /^Humidity, Last 24 hours, 65 %/ })).toBeOnTheScreen();
  });

  it('join readings 3 h apart across their 19 buckets, also below 0 °C', async () => {
    await launchRoomDetail({
      readings: [
        buildReading({ tempC: -4, takenAt: NOW - 4 * HOUR_MS }),
        buildReading({ tempC: 0, takenAt: NOW - HOUR_MS }),
      ],
    });

    expect(countLineVertices(/^Temperature,/)).toBe(19);
  });

  it('draw readings 4 h apart as two dots without a line', async () => {
    await launchRoomDetail({
      readings: [
        buildReading({ takenAt: NOW - 5 * HOUR_MS }),
        buildReading({ takenAt: NOW - HOUR_MS }),
      ],
    });

    expect(countChartDots(/^Humidity,/)).toBe(2);
    expect(countLineVertices(/^Humidity,/)).toBe(0);
  });
});

describe('the touch read-out', () => {
  it('shows the time and both values of the point', async () => {
    await launchRoomDetail({ readings: [buildReading({ tempC: 21, rh: 65, takenAt: NOW })] });

    await dragToChartEnd();

    expect(screen.getByText(/^today 10:00/)).toBeOnTheScreen();
    expect(screen.getByText('65 % · 21.0 °C')).toBeOnTheScreen();
  });

  it('shows "No reading" in a gap', async () => {
    await launchRoomDetail({ readings: [buildReading({ takenAt: NOW - 12 * HOUR_MS })] });

    await dragToChartEnd();

    expect(screen.getByText('No reading')).toBeOnTheScreen();
  });

  it('moves to a tap away from the cursor', async () => {
    await launchRoomDetail({ readings: [buildReading({ tempC: 21, rh: 65 })] });
    await tapChart(100);

    await tapChart(CHART_END_X);

    expect(screen.getByText('65 % · 21.0 °C')).toBeOnTheScreen();
  });

  it('closes on a tap on the cursor', async () => {
    await launchRoomDetail({ readings: [buildReading({ tempC: 21, rh: 65 })] });
    await dragToChartEnd();

    await tapChart(CHART_END_X);

    expect(screen.queryByText(/^(today|yesterday) \d/)).not.toBeOnTheScreen();
  });

  it('closes when the range changes', async () => {
    await launchRoomDetail({ readings: [buildReading({ tempC: 21, rh: 65 })] });
    await dragToChartEnd();

    await pressControl('7d', 'radio');

    expect(screen.queryByText('65 % · 21.0 °C')).not.toBeOnTheScreen();
  });
});

describe('a failed query', () => {
  it('loads the chart after "Try again"', async () => {
    const { database } = await launchRoomDetail({ readings: [buildReading()] });
    jest.spyOn(database, 'runQuery').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl('7d', 'radio');

    await pressControl('Try again');

    expect(screen.getByRole('img', { name: /^Humidity, Last 7 days/ })).toBeOnTheScreen();
  });
});
