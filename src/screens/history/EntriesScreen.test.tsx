import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildCompletedSession, buildReading, NOW, parseLocalTime } from '../../../test/builders';
import { flushUpdates, pressAlertButton, pressControl } from '../../../test/renderApp';
import { launchRoomDetail } from '../../../test/roomScreenHelpers';
import { rejectNextCommit } from '../../../test/storedState';
import type { TestDependencies } from '../../../test/testDependencies';
import { HOUR_MS } from '../../domain/time';

/** The day headings and entry titles, in display order. */
function listTitles() {
  return screen
    .getAllByText(/^(Today|Yesterday|Aired for .*|.* °C · .*)$/)
    .map(({ props }) => props.children.replace(/\s/g, ' '));
}

describe('with two manual readings around a session, and an older sensor reading', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await launchRoomDetail({
      readings: [
        buildReading({ rh: 58, source: 'sensor', takenAt: parseLocalTime('2027-01-10T22:00') }),
        buildReading({ rh: 65, takenAt: parseLocalTime('2027-01-11T08:55') }),
        buildReading({ rh: 50, takenAt: parseLocalTime('2027-01-11T09:15') }),
      ],
      sessions: [buildCompletedSession({ startedAt: parseLocalTime('2027-01-11T09:00') })],
    });
    await pressControl('All entries');
  });

  it('lists the entries by day, newest first', () => {
    expect(listTitles()).toEqual([
      'Today',
      '21.0 °C · 50 %',
      'Aired for 10 min',
      '21.0 °C · 65 %',
      'Yesterday',
      '21.0 °C · 58 %',
    ]);
  });

  it('shows the humidity before and after the session', () => {
    expect(screen.getByText('09:00–09:10 · Humidity 65 → 50 %')).toBeOnTheScreen();
  });

  it.each([
    { filter: 'Entered', expectedTitles: ['Today', '21.0 °C · 50 %', '21.0 °C · 65 %'] },
    { filter: 'Airings', expectedTitles: ['Today', 'Aired for 10 min'] },
  ])('applies the filter "$filter"', async ({ filter, expectedTitles }) => {
    await pressControl(filter, 'radio');

    expect(listTitles()).toEqual(expectedTitles);
  });

  it('has no delete button for the sensor reading', () => {
    expect(screen.queryByLabelText('Delete the reading of 22:00')).not.toBeOnTheScreen();
  });

  it('removes a deleted reading from the list', async () => {
    await pressControl('Delete the reading of 09:15');
    await pressAlertButton('Delete');

    expect(screen.queryByText('21.0 °C · 50 %')).not.toBeOnTheScreen();
  });

  it('shows the previous reading on the room detail after a deletion', async () => {
    await pressControl('Delete the reading of 09:15');
    await pressAlertButton('Delete');
    await pressControl('Back');

    expect(screen.getByLabelText('Humidity: 65 %')).toBeOnTheScreen();
  });

  it('removes the humidity of a deleted reading from the session', async () => {
    await pressControl('Delete the reading of 09:15');
    await pressAlertButton('Delete');

    expect(screen.queryByText(/Humidity 65 → 50 %/)).not.toBeOnTheScreen();
  });

  it('shows an error and keeps the reading when the deletion fails', async () => {
    rejectNextCommit(dependencies);

    await pressControl('Delete the reading of 09:15');
    await pressAlertButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(screen.getByText('21.0 °C · 50 %')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('leads from the empty state back to the room detail', async () => {
    await launchRoomDetail();
    await pressControl('All entries');

    await pressControl('Back to the room');

    expect(screen.getByRole('button', { name: 'Add reading' })).toBeOnTheScreen();
  });

  it('appends the second page of 60 readings at the end of the list', async () => {
    await launchRoomDetail({
      readings: Array.from({ length: 60 }, (_, index) =>
        buildReading({ takenAt: NOW - index * HOUR_MS }),
      ),
    });
    await pressControl('All entries');

    fireEvent(screen.getByText('Today'), 'endReached');
    await flushUpdates();

    // Without layout events, a virtualized list renders only its first rows.
    expect(screen.UNSAFE_getAllByType(FlatList).at(-1)?.props.data).toHaveLength(60);
  });

  it('loads a failed page after "Try again"', async () => {
    const { database } = await launchRoomDetail({ readings: [buildReading({ rh: 65 })] });
    jest.spyOn(database, 'runQuery').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl('All entries');

    await pressControl('Try again');

    expect(listTitles()).toEqual(['Today', '21.0 °C · 65 %']);
  });
});
