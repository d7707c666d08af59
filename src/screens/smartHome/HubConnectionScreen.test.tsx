import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  createPendingPromise,
  enterText,
  getLastAlert,
  openTab,
  pressControl,
  renderApp,
  resumeAppAfter,
} from '../../../test/renderApp';
import { createTestDependencies, type TestDependencies } from '../../../test/testDependencies';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';

const TOKEN_LABEL = 'Long-lived access token';

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
  Object.assign(dependencies.smartHome, { requiresCredentials: true });
});

async function submitCredentials(address = 'homeassistant.local:8123', token = 'token') {
  await enterText('Address', address);
  await enterText(TOKEN_LABEL, token);
  await pressControl('Connect');
}

it('returns to step 3 of onboarding with the sensors that were found', async () => {
  await dependencies.flagStore.clearFlags();
  await renderApp(dependencies);
  await pressControl('Get started');
  await pressControl('Skip');
  await pressControl('Skip');
  await pressControl('Connect smart home');

  await submitCredentials();

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  expect(screen.getByText('4 sensors · synced just now')).toBeOnTheScreen();
});

describe('opened from Settings', () => {
  beforeEach(async () => {
    await renderApp(dependencies);
    await openTab('Settings');
    await pressControl('Smart home');
    await pressControl('Connect smart home');
  });

  it('connects with trimmed credentials, and lists the sensors', async () => {
    const requestAccess = jest.spyOn(dependencies.smartHome, 'requestAccess');

    await submitCredentials(' hub.local ', ' token ');

    expect(requestAccess.mock.calls).toEqual([[{ address: 'hub.local', token: 'token' }]]);
    expect(screen.getByText(/Bedroom thermometer/)).toBeOnTheScreen();
  });

  it('shows an error at each blank field', async () => {
    await submitCredentials('', ' ');

    expect(screen.getByText('Enter the address of your Home Assistant.')).toBeOnTheScreen();
    expect(screen.getByText('Paste the token you created.')).toBeOnTheScreen();
  });

  it.each([
    { access: 'denied', expectedTitle: 'The token was rejected' },
    { access: 'invalidAddress', expectedTitle: 'That address doesn’t look right' },
    { access: 'insecureAddress', expectedTitle: 'That address isn’t encrypted' },
    { access: 'unreachable', expectedTitle: 'Can’t reach your smart home' },
    { access: 'timeout', expectedTitle: 'Your smart home took too long' },
  ] as const)('shows "$expectedTitle" for access $access', async ({ access, expectedTitle }) => {
    dependencies.smartHome.access = access;

    await submitCredentials();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows "No sensors found" for an empty listing', async () => {
    dependencies.smartHome.accessories = [];

    await submitCredentials();

    expect(screen.getByText('No sensors found')).toBeOnTheScreen();
  });

  it('shows progress until the 30 s timeout when requestAccess never settles', async () => {
    dependencies.smartHome.requestAccess = createPendingPromise;
    await submitCredentials();
    expect(screen.getByRole('button', { name: 'Looking for your sensors…' })).toBeBusy();

    await advanceTimers(30 * SECOND_MS);

    expect(screen.getByText('Your smart home took too long')).toBeOnTheScreen();
  });

  it('connects with the same input after requestAccess rejected', async () => {
    jest
      .spyOn(dependencies.smartHome, 'requestAccess')
      .mockRejectedValueOnce(new Error('native error'));
    await submitCredentials();

    await pressControl('Connect');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('keeps the address after 2 min in the background', async () => {
    await enterText('Address', 'hub.local');

    await resumeAppAfter(() => dependencies.clock.advanceTime(2 * MINUTE_MS));

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('hub.local');
  });

  it('asks before Back discards a typed token', async () => {
    await enterText(TOKEN_LABEL, 'token');

    await pressControl('Back');

    expect(getLastAlert().title).toBe('Discard your changes?');
    expect(screen.getByLabelText(TOKEN_LABEL)).toHaveDisplayValue('token');
  });

  it('fills in the stored address, and no token, for a change of credentials', async () => {
    await submitCredentials();
    dependencies.smartHome.getHubAddress = async () => 'http://hub.local:8123';

    await pressControl('Change address or token');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('http://hub.local:8123');
    expect(screen.getByLabelText(TOKEN_LABEL)).toHaveDisplayValue('');
  });
});
