import type { Room } from '../room';
import { EMPTY_SENSOR_PAIR } from './sensorPair';
import { planSync, type SyncInput } from './syncPlan';
import { buildRoom, NOW } from '../../../test/builders';
import { buildLinkPair, buildSensorLink } from '../../../test/smartHomeBuilders';

const FIRST_PAIR = { tempSensorId: 't1', humSensorId: 'h1' };
const SYNCED_ROOM = buildRoom({ ...FIRST_PAIR, homeRoomId: 'home-bedroom', userEdited: false });
const EDITED_ROOM = { ...SYNCED_ROOM, userEdited: true };
const WEATHER_LINKS = [
  buildSensorLink('weather', 'temp', { isOutdoor: true }),
  buildSensorLink('weather', 'humidity', { isOutdoor: true }),
];

function createPlan(overrides: Partial<SyncInput>) {
  const input: SyncInput = {
    rooms: [],
    seenHomeRoomIds: [],
    storedLinks: [],
    listedLinks: buildLinkPair(1),
    outdoorSensors: EMPTY_SENSOR_PAIR,
    isOutdoorUserSelected: false,
    ...overrides,
  };
  return planSync(input, NOW, () => 'new-room');
}

function listUpdatedRooms(rooms: Room[], listedLinks: SyncInput['listedLinks']) {
  return createPlan({ rooms, listedLinks, seenHomeRoomIds: ['home-bedroom'] }).updatedRooms;
}

describe('planSync for a new home room', () => {
  it('adds an unedited room with a guessed type and the unambiguous pair', () => {
    expect(createPlan({ listedLinks: buildLinkPair(1) }).addedRooms).toMatchObject([
      {
        ...FIRST_PAIR,
        name: 'Bedroom',
        type: 'bedroom',
        homeRoomId: 'home-bedroom',
        userEdited: false,
      },
    ]);
  });

  it('adds an unlinked room when the pair is ambiguous', () => {
    const listedLinks = [...buildLinkPair(1), ...buildLinkPair(2)];
    expect(createPlan({ listedLinks }).addedRooms).toMatchObject([EMPTY_SENSOR_PAIR]);
  });

  it('adds no room when the home room was seen before', () => {
    expect(createPlan({ seenHomeRoomIds: ['home-bedroom'] }).addedRooms).toEqual([]);
  });

  it("only marks the home room as seen when the user's own room has its name", () => {
    expect(createPlan({ rooms: [buildRoom({ name: 'BEDROOM' })] })).toMatchObject({
      addedRooms: [],
      updatedRooms: [],
      newHomeRoomIds: ['home-bedroom'],
    });
  });

  it('numbers the second of two home rooms whose names differ only by case', () => {
    const listedLinks = [
      ...buildLinkPair(1, { homeRoomId: 'a', homeRoomName: 'Küche' }),
      ...buildLinkPair(2, { homeRoomId: 'b', homeRoomName: 'KÜCHE' }),
    ];
    expect(createPlan({ listedLinks }).addedRooms).toMatchObject([
      { name: 'Küche' },
      { name: 'KÜCHE 2' },
    ]);
  });

  it('reuses the unedited room of the same name whose home room is no longer listed', () => {
    const listedLinks = buildLinkPair(2, { homeRoomId: 'recreated' });
    expect(createPlan({ rooms: [SYNCED_ROOM], listedLinks })).toMatchObject({
      addedRooms: [],
      updatedRooms: [{ homeRoomId: 'recreated', tempSensorId: 't2', humSensorId: 'h2' }],
    });
  });
});

describe('planSync for an unedited room', () => {
  it('updates nothing for an unchanged listing', () => {
    expect(listUpdatedRooms([SYNCED_ROOM], buildLinkPair(1))).toEqual([]);
  });

  it('keeps the linked pair when a second pair is added', () => {
    expect(
      listUpdatedRooms(
        [SYNCED_ROOM],
        [...buildLinkPair(1), ...buildLinkPair(2, { deviceId: 'd2' })],
      ),
    ).toEqual([]);
  });

  it('links the pair that replaces a removed one', () => {
    expect(listUpdatedRooms([SYNCED_ROOM], buildLinkPair(2))).toMatchObject([
      { tempSensorId: 't2', humSensorId: 'h2' },
    ]);
  });

  it('unlinks sensors that moved to another home room', () => {
    const listedLinks = buildLinkPair(1, { homeRoomId: 'office', homeRoomName: 'Office' });
    expect(listUpdatedRooms([SYNCED_ROOM], listedLinks)).toMatchObject([EMPTY_SENSOR_PAIR]);
  });

  it('updates the name and type when the home room is renamed', () => {
    const listedLinks = buildLinkPair(1, { homeRoomName: 'Office' });
    expect(listUpdatedRooms([SYNCED_ROOM], listedLinks)).toMatchObject([
      { name: 'Office', type: 'office' },
    ]);
  });

  it('keeps the name when another room has the new one', () => {
    const rooms = [SYNCED_ROOM, buildRoom({ id: 'office', name: 'Office' })];
    expect(listUpdatedRooms(rooms, buildLinkPair(1, { homeRoomName: 'Office' }))).toEqual([]);
  });
});

describe('planSync for a userEdited room', () => {
  it('keeps the name when the home room is renamed', () => {
    expect(listUpdatedRooms([EDITED_ROOM], buildLinkPair(1, { homeRoomName: 'Office' }))).toEqual(
      [],
    );
  });

  it('links no sensor', () => {
    expect(listUpdatedRooms([{ ...EDITED_ROOM, ...EMPTY_SENSOR_PAIR }], buildLinkPair(1))).toEqual(
      [],
    );
  });

  it('clears only the link to a removed accessory', () => {
    const listedLinks = [buildSensorLink('t1', 'temp'), buildSensorLink('h2', 'humidity')];
    expect(listUpdatedRooms([EDITED_ROOM], listedLinks)).toEqual([
      { ...EDITED_ROOM, humSensorId: null },
    ]);
  });
});

describe('planSync for outdoor sensors', () => {
  it('links a weather accessory without adding a room', () => {
    expect(createPlan({ listedLinks: WEATHER_LINKS })).toMatchObject({
      addedRooms: [],
      outdoorSensors: { tempSensorId: 'weather', humSensorId: 'weather' },
    });
  });

  it.each([FIRST_PAIR, EMPTY_SENSOR_PAIR])("keeps the user's selection %j", (outdoorSensors) => {
    const listedLinks = [...WEATHER_LINKS, ...buildLinkPair(1)];
    const plan = createPlan({ listedLinks, outdoorSensors, isOutdoorUserSelected: true });
    expect(plan.outdoorSensors).toEqual(outdoorSensors);
  });

  it('clears the links to removed accessories', () => {
    const plan = createPlan({
      listedLinks: [],
      outdoorSensors: FIRST_PAIR,
      isOutdoorUserSelected: true,
    });
    expect(plan.outdoorSensors).toEqual(EMPTY_SENSOR_PAIR);
  });
});

describe('planSync summary', () => {
  it('counts an accessory with two characteristics once', () => {
    const storedLinks = [...buildLinkPair(1), ...buildLinkPair(2)];
    const listedLinks = [...buildLinkPair(1), ...WEATHER_LINKS];
    expect(createPlan({ storedLinks, listedLinks }).summary).toEqual({
      homeRoomNames: ['Bedroom'],
      sensorCount: 3,
      addedRoomCount: 1,
      addedSensorCount: 1,
      removedSensorCount: 2,
    });
  });
});
