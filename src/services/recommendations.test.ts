import { cancelSnooze, snoozeRoom } from './recommendations';
import { NOW } from '../../test/builders';
import { createSeededDependencies, loadBedroom, runSession } from '../../test/serviceHelpers';
import type { TestDependencies } from '../../test/testDependencies';
import { HOUR_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createSeededDependencies();
});

describe('snoozeRoom', () => {
  it('snoozes a room before its first evaluation, and keeps its status', async () => {
    await snoozeRoom(dependencies, 'bedroom');
    expect(await loadBedroom(dependencies)).toMatchObject({
      status: 'recommended',
      recommendation: { state: 'snoozed', snoozeUntil: NOW + HOUR_MS },
    });
  });

  it('does not shorten a cooldown of 90 min', async () => {
    await runSession(dependencies, 10);
    await snoozeRoom(dependencies, 'bedroom');
    dependencies.clock.advanceTime(HOUR_MS);
    expect((await loadBedroom(dependencies))?.recommendation.state).toBe('cooldown');
  });
});

describe('cancelSnooze', () => {
  it('restores needsVentilation', async () => {
    await snoozeRoom(dependencies, 'bedroom');
    await cancelSnooze(dependencies, 'bedroom');
    expect((await loadBedroom(dependencies))?.needsVentilation).toBe(true);
  });
});
