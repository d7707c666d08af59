import type { ReplayResult } from './replayMeasurements';
import { MINUTE_MS } from '../../src/domain/time';

const MAX_NOTIFICATION_DELAY_MIN = 30;

export function formatJsonReport({ statusCounts, notifications }: ReplayResult): string {
  return JSON.stringify({
    statusCounts,
    notifications: notifications.map(({ timestamp, room }) => ({ timestamp, room })),
  });
}

export function formatTextReport({
  dayCount,
  statusCounts,
  notifications,
  highHumidityEvents,
}: ReplayResult): string {
  const notifiedEvents = highHumidityEvents.filter((event) =>
    notifications.some(
      ({ room, time }) =>
        room === event.room &&
        time >= event.time &&
        time - event.time <= MAX_NOTIFICATION_DELAY_MIN * MINUTE_MS,
    ),
  );
  return [
    ...Object.entries(statusCounts).map(([status, count]) => `${status}: ${count}`),
    `notifications: ${notifications.length}`,
    `notifications per day: ${(notifications.length / dayCount).toFixed(2)}`,
    `high-humidity events notified within ${MAX_NOTIFICATION_DELAY_MIN} min: ${notifiedEvents.length} of ${highHumidityEvents.length}`,
  ].join('\n');
}
