import { evaluateRooms } from './evaluateRooms';
import { addRoom, editRoom, removeRoom } from './rooms';
import { loadSessionStatistics } from './sessionStatistics';
import { buildRoom } from '../../test/builders';
import {
  createSeededDependencies,
  listRows,
  loadBedroom,
  runSession,
  startTimer,
} from '../../test/serviceHelpers';
import { listRoomNames } from '../../test/smartHomeHelpers';
import { listActiveNotificationIds } from '../../test/storedState';
import type { TestDependencies } from '../../test/testDependencies';
import { DEFAULT_ROOM_INPUT } from '../domain/room';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createSeededDependencies();
});

describe('addRoom', () => {
  it.each(["'); DROP TABLE rooms; --", '$name ? "%_\\', '007', 'null', '🛏'.repeat(40)])(
    'stores the name %s as text',
    async (name) => {
      await addRoom(dependencies, { ...DEFAULT_ROOM_INPUT, name });
      expect(await listRoomNames(dependencies)).toEqual(['Bedroom', 'Kitchen', name]);
    },
  );

  it('rejects KÜCHE when Küche exists', async () => {
    await addRoom(dependencies, { ...DEFAULT_ROOM_INPUT, name: 'Küche' });
    const write = addRoom(dependencies, { ...DEFAULT_ROOM_INPUT, name: 'KÜCHE' });
    await expect(write).rejects.toThrow('UNIQUE');
  });
});

describe('editRoom', () => {
  it('changes only the given fields and userEdited', async () => {
    const room = buildRoom({ userEdited: false, tempSensorId: 'sensor' });
    dependencies = await createSeededDependencies({ rooms: [room] });
    await editRoom(dependencies, 'bedroom', { name: 'BEDROOM' });
    const expected = { ...room, name: 'BEDROOM', userEdited: true };
    expect((await loadBedroom(dependencies))?.room).toEqual(expected);
  });

  it('rejects an unknown roomId', async () => {
    await expect(editRoom(dependencies, 'attic', {})).rejects.toThrow('got attic');
  });
});

describe('removeRoom', () => {
  it('deletes the running session and the alert of that room only', async () => {
    await startTimer(dependencies, 10, 'bedroom');
    await startTimer(dependencies, 10, 'kitchen');
    await removeRoom(dependencies, 'bedroom');
    const sessions = await listRows(dependencies, 'ventilation_sessions');
    expect(sessions).toMatchObject([{ roomId: 'kitchen' }]);
    expect(listActiveNotificationIds(dependencies)).toEqual(['timer:kitchen']);
  });

  it('dismisses the delivered notification', async () => {
    await evaluateRooms(dependencies, { shouldNotify: true });
    await removeRoom(dependencies, 'bedroom');
    expect(dependencies.notifier.active.size).toBe(0);
  });

  it('removes session totals, and keeps streak dates and unlocks', async () => {
    await runSession(dependencies, 10);
    await removeRoom(dependencies, 'bedroom');
    expect(await loadSessionStatistics(dependencies)).toMatchObject({
      totals: [],
      streakDates: ['2027-01-11'],
      unlocks: [{ id: 'sessions1' }],
    });
  });
});
