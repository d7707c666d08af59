import { runBackgroundEvaluation } from './backgroundEvaluation';
import { evaluateRooms } from './evaluateRooms';
import { changeSettings } from './settings';
import { RECORDED_LOCATION_SETTINGS } from '../../dev/fakeWeather';
import {
  ADAPTER_FAULTS,
  awaitWithTimers,
  createSeededDependencies,
  listRows,
  rejectInserts,
} from '../../test/serviceHelpers';
import { createConnectedDependencies } from '../../test/smartHomeHelpers';
import type { TestDependencies } from '../../test/testDependencies';
import { HOUR_MS, SECOND_MS } from '../domain/time';

let dependencies: TestDependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  dependencies = await createConnectedDependencies();
  await changeSettings(dependencies, RECORDED_LOCATION_SETTINGS);
});

describe('runBackgroundEvaluation', () => {
  it('reads the weather and the sensors before it notifies', async () => {
    dependencies.clock.advanceTime(4 * HOUR_MS);
    dependencies.smartHome.emitValue('bedroom-humidity', 'humidity', 90);
    await runBackgroundEvaluation(dependencies);
    expect(dependencies.notifier.scheduled[0]?.title).toContain('Bedroom');
  });

  it('sends one notification when it overlaps with foreground evaluations', async () => {
    dependencies = await createSeededDependencies();
    await Promise.all([
      runBackgroundEvaluation(dependencies),
      evaluateRooms(dependencies, { shouldNotify: true }),
      evaluateRooms(dependencies, { shouldNotify: true }),
    ]);
    expect(dependencies.notifier.scheduled).toHaveLength(1);
    expect(await listRows(dependencies, 'settings')).toMatchObject([{ notifSentToday: 1 }]);
  });

  it.each(ADAPTER_FAULTS)(
    'evaluates within 20 s when every adapter %s',
    async (_, simulateFault) => {
      dependencies.weatherSource.getCurrent = simulateFault;
      dependencies.smartHome.listAccessories = simulateFault;
      dependencies.notifier.getPermission = simulateFault;
      await awaitWithTimers(runBackgroundEvaluation(dependencies), 20 * SECOND_MS);
      expect(await listRows(dependencies, 'recommendations')).toHaveLength(2);
    },
  );

  it('closes the hub connection when the evaluation fails', async () => {
    const closeConnection = jest.spyOn(dependencies.smartHome, 'closeConnection');
    await rejectInserts(dependencies, 'recommendations');
    await expect(runBackgroundEvaluation(dependencies)).rejects.toThrow('Insert rejected');
    expect(closeConnection).toHaveBeenCalledTimes(1);
  });
});
