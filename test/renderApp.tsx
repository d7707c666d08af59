import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, AppState, type AppStateStatus, type Role } from 'react-native';

import { createTestDependencies } from './testDependencies';
import { RECORDED_LOCATION_SETTINGS } from '../dev/fakeWeather';
import { seedDatabase, type Fixture } from '../dev/seedDatabase';
import { App } from '../src/App';
import type { Dependencies } from '../src/services/dependencies';

/** Longer than each animation and delay of the app, and shorter than each of its timeouts. */
const FLUSH_STEP_MS = 150;
const FLUSH_STEP_COUNT = 3;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest.spyOn(Alert, 'alert');
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Test dependencies whose database holds `fixture` and the location of the recorded weather. */
export async function createAppDependencies(fixture: Fixture = {}) {
  const dependencies = createTestDependencies();
  await seedDatabase(dependencies.database, {
    ...fixture,
    settings: { ...RECORDED_LOCATION_SETTINGS, ...fixture.settings },
  });
  return dependencies;
}

export async function renderApp(dependencies: Dependencies) {
  render(<App dependencies={dependencies} />);
  await flushUpdates();
}

export async function launchApp(fixture?: Fixture) {
  const dependencies = await createAppDependencies(fixture);
  await renderApp(dependencies);
  return dependencies;
}

/** A force-quit: the next `renderApp` creates a new app instance. */
export function quitApp() {
  screen.unmount();
}

/** Runs the JavaScript timers. The app's clock is `dependencies.clock`, and does not move. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React commits at the end of each step, so a chain of effects needs several. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step++) await advanceTimers(FLUSH_STEP_MS);
}

export async function pressControl(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Both presses arrive before the next render. */
export async function doublePressButton(name: string) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Moves a slider or flips a switch, without waiting for the result. */
export function changeValue(label: string, value: number | boolean) {
  const control = screen.getByLabelText(label);
  fireEvent(
    typeof value === 'number' ? control.findByType(NativeSlider) : control,
    'valueChange',
    value,
  );
}

export function getLastAlert() {
  const [title, message, buttons = []] = jest.mocked(Alert.alert).mock.lastCall ?? [];
  return { title, message, buttons };
}

export async function pressAlertButton(text: string) {
  const button = getLastAlert().buttons.find((candidate) => candidate.text === text);
  if (!button) throw new Error(`text must label a button of the last alert, got "${text}"`);
  act(() => void button.onPress?.());
  await flushUpdates();
}

export async function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(status);
  });
  await flushUpdates();
}

/** Moves the app to the background, awaits `runInBackground`, and returns to the foreground. */
export async function resumeAppAfter(runInBackground: () => unknown) {
  await changeAppState('background');
  await runInBackground();
  await changeAppState('active');
}

/** The result of a native call that never settles. */
export function createPendingPromise() {
  return new Promise<never>(() => undefined);
}
