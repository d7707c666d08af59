import { screen } from '@testing-library/react-native';

import { buildReading, buildRoom } from '../../../test/builders';
import {
  changeValue,
  enterText,
  flushUpdates,
  getLastAlert,
  launchApp,
  pressAlertButton,
  pressControl,
} from '../../../test/renderApp';
import { getRoomRow, launchRoomDetail } from '../../../test/roomScreenHelpers';
import { listTableRows, rejectNextCommit } from '../../../test/storedState';
import type { TestDependencies } from '../../../test/testDependencies';

let dependencies: TestDependencies;

describe('adding a room', () => {
  beforeEach(async () => {
    dependencies = await launchApp();
    await pressControl('Add room');
  });

  it('stores the value of every field', async () => {
    await enterText('Name', '  Studio ');
    await pressControl('Office', 'radio');
    changeValue('Lowest', 35);
    changeValue('Highest', 55);
    changeValue('Heating season', true);
    changeValue('Default length', 20);
    await flushUpdates();
    await pressControl(/^Outside walls/);
    await pressControl(/^Renovated/, 'radio');
    await pressControl(/^Floor area/);
    await enterText('Floor area', '17,5');
    await pressControl('Done');
    await pressControl('Save');

    expect(await listTableRows(dependencies, 'rooms')).toMatchObject([
      {
        name: 'Studio',
        type: 'office',
        targetRhMin: 35,
        targetRhMax: 55,
        heatingSeason: 1,
        defaultSessionMin: 20,
        wallType: 'renovated',
        floorAreaM2: 17.5,
      },
    ]);
  });

  it('guesses the type from the name', async () => {
    await enterText('Name', 'Small kitchen');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Kitchen');
  });

  it('keeps a selected type when the name changes', async () => {
    await pressControl('Office', 'radio');
    await enterText('Name', 'Small kitchen');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Office');
  });

  it.each([
    { name: '   ', expectedMessage: 'Give the room a name.' },
    { name: 'x'.repeat(41), expectedMessage: 'Use 40 characters at most.' },
  ])('rejects the name "$name"', async ({ name, expectedMessage }) => {
    await enterText('Name', name);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('rejects a targetRhMin that equals targetRhMax', async () => {
    await enterText('Name', 'Studio');
    changeValue('Lowest', 60);
    await flushUpdates();
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/lowest humidity must be below/);
  });

  it('clears the range error when targetRhMin is corrected', async () => {
    changeValue('Highest', 35);
    changeValue('Lowest', 30);
    await flushUpdates();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('rejects a floor area of 0 m²', async () => {
    await pressControl(/^Floor area/);
    await enterText('Floor area', '0');
    await pressControl('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 500.');
  });

  it('shows an error, stores nothing and keeps the input when the write fails', async () => {
    await enterText('Name', 'Studio');
    rejectNextCommit(dependencies);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(await listTableRows(dependencies, 'rooms')).toEqual([]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio');
  });
});

describe('editing Bedroom in a home that also has Küche', () => {
  beforeEach(async () => {
    dependencies = await launchRoomDetail({
      rooms: [buildRoom(), buildRoom({ id: 'kitchen', name: 'Küche' })],
      readings: [buildReading()],
    });
    await pressControl('Edit room');
  });

  it('shows the new name on the room detail', async () => {
    await enterText('Name', 'Guest room');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Guest room' })).toBeOnTheScreen();
  });

  it('updates the advice when only heatingSeason changes', async () => {
    changeValue('Heating season', true);
    await flushUpdates();
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Open wide for 8 min' })).toBeOnTheScreen();
  });

  it('rejects the name KÜCHE as a duplicate', async () => {
    await enterText('Name', 'KÜCHE');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a room with this name.');
  });

  it('closes without a prompt when nothing changed', async () => {
    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Bedroom' })).toBeOnTheScreen();
  });

  it('asks before it closes with unsaved input', async () => {
    await enterText('Name', 'Guest room');
    await pressControl('Close');

    expect(getLastAlert().title).toBe('Discard your changes?');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Guest room');
  });

  it('keeps the stored name after "Discard"', async () => {
    await enterText('Name', 'Guest room');
    await pressControl('Close');
    await pressAlertButton('Discard');

    expect(screen.getByRole('heading', { name: 'Bedroom' })).toBeOnTheScreen();
  });

  it('asks before it deletes the room', async () => {
    await pressControl('Delete room');

    expect(getLastAlert().title).toBe('Delete “Bedroom”?');
    expect(await listTableRows(dependencies, 'rooms')).toHaveLength(2);
  });

  it('returns to the list of the remaining rooms after "Delete"', async () => {
    await pressControl('Delete room');
    await pressAlertButton('Delete');

    expect(getRoomRow('Küche')).toBeOnTheScreen();
    expect(screen.queryByText('Bedroom')).not.toBeOnTheScreen();
  });
});
