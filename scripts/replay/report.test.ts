import type { ReplayResult } from './replayMeasurements';
import { formatJsonReport, formatTextReport } from './report';
import { MINUTE_MS } from '../../src/domain/time';
import { NOW } from '../../test/builders';

const RESULT: ReplayResult = {
  dayCount: 4,
  statusCounts: {
    recommended: 3,
    notRecommended: 1,
    deferred: 0,
    noData: 0,
    weatherUnavailable: 0,
  },
  notifications: [{ timestamp: '2027-01-11 10:00', time: NOW, room: 'attic' }],
  highHumidityEvents: [],
};

describe('formatJsonReport', () => {
  it('lists the status counts, and the timestamp and room of each notification', () => {
    expect(JSON.parse(formatJsonReport(RESULT))).toEqual({
      statusCounts: RESULT.statusCounts,
      notifications: [{ timestamp: '2027-01-11 10:00', room: 'attic' }],
    });
  });
});

describe('formatTextReport', () => {
  it('reports 1 notification in 4 days as 0.25 per day', () => {
    expect(formatTextReport(RESULT)).toContain('notifications per day: 0.25');
  });

  it.each([
    [1, 'attic', 0],
    [1, 'attic', 30],
    [0, 'attic', 31],
    [0, 'attic', -1],
    [0, 'cellar', 0],
  ])('counts %d for an event in the %s %d min before the notification', (count, room, delayMin) => {
    const highHumidityEvents = [{ room, time: NOW - delayMin * MINUTE_MS }];
    expect(formatTextReport({ ...RESULT, highHumidityEvents })).toContain(`30 min: ${count} of 1`);
  });
});
