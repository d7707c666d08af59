import { assessRooms, type AssessedRoom } from './assessment';
import { getCurrentOutdoor, type HomeState } from '../homeState';
import { getSentTodayCount, selectNotifications, selectSuggestions } from './notificationPolicy';
import type { OutdoorSnapshot } from '../outdoor';
import type { Recommendation } from './recommendation';
import { advanceRecommendation, applyNotification } from './recommendationState';
import type { Settings } from '../settings';
import { getLocalDate, type Timestamp } from '../time';

export interface Evaluation {
  now: Timestamp;
  /** The daily counter includes `notifiedRooms`. */
  settings: Settings;
  outdoor: OutdoorSnapshot | null;
  /** Every room, with its next recommendation. */
  rooms: AssessedRoom[];
  notifiedRooms: AssessedRoom[];
  /** Rooms whose delivered notification no longer applies. */
  dismissedRooms: AssessedRoom[];
}

/** Runs the state machine and the notification policy once. */
export function evaluateHome(home: HomeState, canNotify: boolean, now: Timestamp): Evaluation {
  const { settings } = home;
  const outdoor = getCurrentOutdoor(home, now);
  const assessedRooms = assessRooms(home, now);
  const advancedRooms = assessedRooms.map((room) => ({
    ...room,
    recommendation: advanceRecommendation(room, outdoor, settings.cooldownMin, now),
  }));
  const suggestedRooms = selectSuggestions(advancedRooms, settings, now);
  const notifiedRooms = canNotify ? selectNotifications(suggestedRooms, settings, now) : [];

  function getNextRecommendation(room: AssessedRoom): Recommendation {
    if (notifiedRooms.includes(room)) return applyNotification(room.recommendation, now);
    // A notification in this evaluation disqualifies the remaining normal-priority rooms.
    const isSuggested =
      suggestedRooms.includes(room) && (room.priority === 'high' || notifiedRooms.length === 0);
    return isSuggested ? { ...room.recommendation, state: 'suggested' } : room.recommendation;
  }

  return {
    now,
    settings: {
      ...settings,
      notifDay: getLocalDate(now),
      notifSentToday: getSentTodayCount(settings, now) + notifiedRooms.length,
    },
    outdoor,
    rooms: advancedRooms.map((room) => ({ ...room, recommendation: getNextRecommendation(room) })),
    notifiedRooms,
    dismissedRooms: assessedRooms.filter(
      (room) => room.recommendation.hasActiveNotification && !room.needsVentilation,
    ),
  };
}
