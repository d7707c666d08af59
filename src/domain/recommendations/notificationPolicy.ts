import { getRhExcess, type AssessedRoom } from './assessment';
import { wasNotifiedWithin } from './recommendation';
import type { Settings } from '../settings';
import { MIN_ABS_HUM_DIFFERENCE } from './statusRules';
import { getLocalDate, getLocalTime, HOUR_MS, MINUTE_MS, type Timestamp } from '../time';

/** Normal-priority notifications use at most this many of a day's, and half of `maxPerDay`. */
const MAX_NORMAL_PRIORITY_PER_DAY = 2;
const NORMAL_PRIORITY_INTERVAL_MS = 6 * HOUR_MS;

/** The start is inclusive and the end exclusive. Equal times mean no quiet hours. */
export function isInQuietHours({ quietStart, quietEnd }: Settings, now: Timestamp): boolean {
  const time = getLocalTime(now);
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

export function getSentTodayCount({ notifDay, notifSentToday }: Settings, now: Timestamp): number {
  return notifDay === getLocalDate(now) ? notifSentToday : 0;
}

/** Selects the rooms that qualify for a notification, in the order in which they get one. */
export function selectSuggestions(
  rooms: AssessedRoom[],
  settings: Settings,
  now: Timestamp,
): AssessedRoom[] {
  const candidates = rooms
    .filter(({ status }) => status === 'recommended')
    .filter(({ recommendation: { state } }) => state === 'idle' || state === 'suggested')
    .sort((a, b) => getRhExcess(b) - getRhExcess(a));
  const highPriorityRooms = candidates.filter(({ priority }) => priority === 'high');
  if (!isNormalPriorityAllowed(rooms, settings, now)) return highPriorityRooms;

  const normalPriorityRooms = candidates
    .filter((room) => room.priority === 'normal' && qualifiesAtNormalPriority(room))
    .sort((a, b) => getLastNotifiedAt(a) - getLastNotifiedAt(b));
  return [...highPriorityRooms, ...normalPriorityRooms];
}

/** Applies quiet hours, each room's cooldown and the daily limit to `selectSuggestions`' result. */
export function selectNotifications(
  suggestedRooms: AssessedRoom[],
  settings: Settings,
  now: Timestamp,
): AssessedRoom[] {
  if (isInQuietHours(settings, now)) return [];
  const cooldownMs = settings.cooldownMin * MINUTE_MS;
  const remainingCount = Math.max(0, settings.maxPerDay - getSentTodayCount(settings, now));
  return (
    suggestedRooms
      .filter(({ recommendation }) => !wasNotifiedWithin(recommendation, cooldownMs, now))
      // The first notification starts NORMAL_PRIORITY_INTERVAL_MS for the rooms after it.
      .filter(({ priority }, index) => priority === 'high' || index === 0)
      .slice(0, remainingCount)
  );
}

function isNormalPriorityAllowed(
  rooms: AssessedRoom[],
  settings: Settings,
  now: Timestamp,
): boolean {
  const dailyLimit = Math.min(MAX_NORMAL_PRIORITY_PER_DAY, Math.ceil(settings.maxPerDay / 2));
  const hasRecentNotification = rooms.some(({ recommendation }) =>
    wasNotifiedWithin(recommendation, NORMAL_PRIORITY_INTERVAL_MS, now),
  );
  return getSentTodayCount(settings, now) < dailyLimit && !hasRecentNotification;
}

function qualifiesAtNormalPriority({ reason, warnings }: AssessedRoom): boolean {
  const isDrierOutdoors =
    'absHumDifference' in reason && reason.absHumDifference >= MIN_ABS_HUM_DIFFERENCE;
  return isDrierOutdoors && warnings.length === 0;
}

function getLastNotifiedAt({ recommendation }: AssessedRoom): Timestamp {
  return recommendation.lastNotifiedAt ?? 0;
}
