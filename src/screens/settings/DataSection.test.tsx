import { screen } from '@testing-library/react-native';

import { seedDatabase } from '../../../dev/seedDatabase';
import { buildCompletedSession, buildRoom, buildRunningSession } from '../../../test/builders';
import { openTab, pressAlertButton, pressControl, renderApp } from '../../../test/renderApp';
import {
  createConnectedDependencies,
  listNonEmptyTables,
  listRoomNames,
} from '../../../test/smartHomeHelpers';
import { getStoredSettings, listActiveNotificationIds } from '../../../test/storedState';
import type { TestDependencies } from '../../../test/testDependencies';
import { DEFAULT_SETTINGS } from '../../domain/settings';

describe('Delete all data with a connected home and a running timer', () => {
  let dependencies: TestDependencies;

  beforeEach(async () => {
    dependencies = await createConnectedDependencies();
    await seedDatabase(dependencies.database, {
      settings: { maxPerDay: 9 },
      rooms: [buildRoom({ name: 'Office' })],
      sessions: [buildCompletedSession(), buildRunningSession()],
    });
    await renderApp(dependencies);
    await openTab('Settings');
    await pressControl('Delete all data');
  });

  it('keeps the rooms on Cancel', async () => {
    await pressAlertButton('Cancel');

    expect(await listRoomNames(dependencies)).toHaveLength(3);
  });

  it('returns to onboarding, which leads to an empty Rooms tab', async () => {
    await pressAlertButton('Delete everything');

    await pressControl('Get started');
    await pressControl('Skip');
    await pressControl('Skip');
    await pressControl('Continue without sensors');

    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });

  it('leaves only default settings, and no flag or notification', async () => {
    await pressAlertButton('Delete everything');

    expect(await listNonEmptyTables(dependencies)).toEqual(['settings']);
    expect(await getStoredSettings(dependencies)).toMatchObject(DEFAULT_SETTINGS);
    expect(await dependencies.flagStore.getFlag('onboardingCompleted')).toBe(false);
    expect(listActiveNotificationIds(dependencies)).toEqual([]);
  });

  it('lists no erased room when clearFlags rejects after the erase', async () => {
    dependencies.flagStore.clearFlags = () => Promise.reject(new Error('native error'));

    await pressAlertButton('Delete everything');
    await openTab('Rooms');

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });
});
