import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { buildReading, buildRoom } from '../builders';
import { enterText, flushUpdates, getLastAlert, launchApp, pressControl } from '../renderApp';
import { launchRoomDetail, submitClimate } from '../roomScreenHelpers';
import { rejectNextCommit } from '../storedState';
import type { TestDependencies } from '../testDependencies';

/** An icon's glyph is text too, but matches no letter or digit. */
const READABLE_NAME = /\w/;

function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

describe('names and states', () => {
  it.each([
    { screenName: 'Rooms', buttonNames: [] },
    { screenName: 'RoomDetail', buttonNames: [/Bedroom/] },
    { screenName: 'AddReadingSheet', buttonNames: [/Bedroom/, /Add reading/] },
    { screenName: 'RoomEditor', buttonNames: [/Bedroom/, /Edit room/] },
    { screenName: 'Entries', buttonNames: [/Bedroom/, /All entries/] },
  ])('names every button of $screenName', async ({ buttonNames }) => {
    await launchApp({ rooms: [buildRoom()], readings: [buildReading()] });

    for (const buttonName of buttonNames) await pressControl(buttonName);

    const namedButtonCount = screen.getAllByRole('button', { name: READABLE_NAME }).length;
    expect(namedButtonCount).toBe(screen.getAllByRole('button').length);
  });

  it('marks only the selected chart range as checked', async () => {
    await launchRoomDetail();

    await pressControl('7d', 'radio');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('7d');
  });

  it('gives a slider its value with the unit', async () => {
    await launchApp();

    await pressControl('Add room');

    expect(screen.getByLabelText('Lowest')).toHaveAccessibilityValue({ text: /^40\s%$/ });
  });

  it('moves a slider by one step on the increment action', async () => {
    await launchApp();
    await pressControl('Add room');

    fireEvent(screen.getByLabelText('Lowest'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await flushUpdates();

    expect(screen.getByLabelText('Lowest')).toHaveAccessibilityValue({ text: /^41\s%$/ });
  });
});

describe('with the Add reading sheet open', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await launchRoomDetail();
    await pressControl('Add reading');
  });

  it('hides the screen behind the sheet from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Start airing' })).not.toBeOnTheScreen();
  });

  it('announces a field error', async () => {
    await submitClimate('21', '101');

    expect(listAnnouncements()).toEqual(['Humidity: Enter a number from 0 to 100.']);
  });

  it('announces an error toast', async () => {
    rejectNextCommit(dependencies);

    await submitClimate('21', '65');

    expect(listAnnouncements()).toEqual(['That didn’t work. Please try again.']);
  });

  it('announces the error toast again when the retry fails too', async () => {
    rejectNextCommit(dependencies);
    await submitClimate('21', '65');
    rejectNextCommit(dependencies);

    await pressControl('Save reading');

    expect(listAnnouncements()).toHaveLength(2);
  });

  if (Platform.OS === 'android') {
    it('closes only the sheet on Android Back', async () => {
      await pressHardwareBack();

      expect(screen.getByRole('button', { name: 'Start airing' })).toBeOnTheScreen();
    });

    it('returns to Rooms on a second Android Back', async () => {
      await pressHardwareBack();
      await pressHardwareBack();

      expect(screen.getByRole('heading', { name: 'Your rooms' })).toBeOnTheScreen();
    });

    it('asks before Android Back discards unsaved input', async () => {
      await enterText('Humidity', '65');

      await pressHardwareBack();

      expect(getLastAlert().title).toBe('Discard your changes?');
      expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('65');
    });
  }
});
