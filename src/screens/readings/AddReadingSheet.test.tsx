import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NOW, parseLocalTime } from '../../../test/builders';
import { confirmDialog, getLastDialog, selectTimestamp } from '../../../test/pickerHelpers';
import {
  enterText,
  flushUpdates,
  getLastAlert,
  pressAlertButton,
  pressControl,
} from '../../../test/renderApp';
import { launchRoomDetail, submitClimate } from '../../../test/roomScreenHelpers';
import { listTableRows, rejectNextCommit } from '../../../test/storedState';
import type { TestDependencies } from '../../../test/testDependencies';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await launchRoomDetail();
  await pressControl('Add reading');
});

describe('the number fields', () => {
  it('accept a decimal comma and surrounding spaces', async () => {
    await submitClimate('21,5', ' 65 ');

    expect(await listTableRows(dependencies, 'readings')).toMatchObject([
      { roomId: 'bedroom', source: 'manual', tempC: 21.5, rh: 65 },
    ]);
  });

  it('save the reading on the return key of the humidity field', async () => {
    await enterText('Temperature', '21');
    await enterText('Humidity', '65');

    fireEvent(screen.getByLabelText('Humidity'), 'submitEditing');
    await flushUpdates();

    expect(await listTableRows(dependencies, 'readings')).toMatchObject([{ tempC: 21, rh: 65 }]);
  });

  it('negate the temperature with the sign button', async () => {
    await enterText('Temperature', '4');

    await pressControl('Temperature: switch between plus and minus');

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('-4');
  });

  it.each([
    { temperature: '46', humidity: '65', expectedMessage: /from [-−]10 to 45/ },
    { temperature: '21', humidity: '101', expectedMessage: /from 0 to 100/ },
    { temperature: '21', humidity: '', expectedMessage: /from 0 to 100/ },
  ])(
    'reject "$temperature" °C and "$humidity" % with the range, and keep the input',
    async ({ temperature, humidity, expectedMessage }) => {
      await submitClimate(temperature, humidity);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(screen.getByLabelText('Temperature')).toHaveDisplayValue(temperature);
      expect(await listTableRows(dependencies, 'readings')).toEqual([]);
    },
  );
});

describe('takenAt', () => {
  it('defaults to the time of saving, not of opening the sheet', async () => {
    dependencies.clock.advanceTime(5 * MINUTE_MS);

    await submitClimate('21', '65');

    expect(await listTableRows(dependencies, 'readings')).toMatchObject([
      { takenAt: NOW + 5 * MINUTE_MS },
    ]);
  });

  it('is the selected timestamp', async () => {
    const takenAt = parseLocalTime('2027-01-10T21:30');

    await selectTimestamp('Measured', takenAt);
    await submitClimate('21', '65');

    expect(await listTableRows(dependencies, 'readings')).toMatchObject([{ takenAt }]);
  });

  it('counts as unsaved input when it is selected', async () => {
    await selectTimestamp('Measured', parseLocalTime('2027-01-10T21:30'));

    await pressControl('Close');

    expect(getLastAlert().title).toBe('Discard your changes?');
  });

  it.each([
    { name: '1 min in the future', takenAt: NOW + MINUTE_MS, expectedMessage: /in the future/ },
    { name: '91 days ago', takenAt: NOW - 91 * DAY_MS, expectedMessage: /last 90 days/ },
  ])('is rejected when it is $name', async ({ takenAt, expectedMessage }) => {
    await selectTimestamp('Measured', takenAt);
    await submitClimate('21', '65');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await listTableRows(dependencies, 'readings')).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  describe('the Android dialogs', () => {
    const selectedDate = parseLocalTime('2027-01-09T10:00');

    beforeEach(() => pressControl(/^Measured/));

    it('start with a date dialog that is limited to the current date', () => {
      expect(getLastDialog()).toMatchObject({ mode: 'date', maximumDate: new Date(NOW) });
    });

    it('continue with a time dialog on the selected date', () => {
      confirmDialog(selectedDate);

      expect(getLastDialog()).toMatchObject({ mode: 'time', value: new Date(selectedDate) });
    });

    it('leave takenAt unchanged when the time dialog is dismissed', () => {
      confirmDialog(selectedDate);

      act(() => getLastDialog()?.onDismiss?.());

      expect(screen.getByRole('button', { name: 'Measured, Now' })).toBeOnTheScreen();
    });

    it('open again with one press after a dismissal', async () => {
      act(() => getLastDialog()?.onDismiss?.());

      await pressControl(/^Measured/);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
    });
  });
}

describe('closing with unsaved input', () => {
  beforeEach(async () => {
    await enterText('Temperature', '21');
    await pressControl('Close');
  });

  it('asks first, and keeps the input', () => {
    expect(getLastAlert().title).toBe('Discard your changes?');
    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('21');
  });

  it('returns to the room detail after "Discard"', async () => {
    await pressAlertButton('Discard');

    expect(screen.getByRole('heading', { name: 'Add a first reading' })).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    rejectNextCommit(dependencies);
    await submitClimate('21', '65');
  });

  it('shows an error and stores nothing', async () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(await listTableRows(dependencies, 'readings')).toEqual([]);
  });

  it('keeps the input for a retry', async () => {
    await pressControl('Save reading');

    expect(await listTableRows(dependencies, 'readings')).toMatchObject([{ tempC: 21, rh: 65 }]);
  });
});
