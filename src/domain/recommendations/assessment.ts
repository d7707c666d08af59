import { getCurrentOutdoor, type HomeState, type RoomState } from '../homeState';
import { STATUS_BY_REASON, type Reason, type RecommendationStatus } from './reason';
import { getActiveSnoozeEnd } from './recommendation';
import { calculateSuggestedMin } from './sessionLength';
import { findReason, type StatusContext } from './statusRules';
import type { Timestamp } from '../time';
import { listWarnings, type Warning } from './warnings';

/** A room with the advice that applies at one instant. */
export interface AssessedRoom extends RoomState {
  status: RecommendationStatus;
  reason: Reason;
  priority: 'high' | 'normal';
  warnings: Warning[];
  suggestedMin: number;
  /** The status is `recommended`, and the room is neither snoozed nor in a session. */
  needsVentilation: boolean;
}

export function assessRoom(roomState: RoomState, context: StatusContext): AssessedRoom {
  const { room, latestReading, recommendation, runningSession } = roomState;
  const { outdoor, now } = context;
  const reason = findReason(roomState, context);
  const status = STATUS_BY_REASON[reason.code];
  const isRecommended = status === 'recommended' && latestReading !== null && outdoor !== null;
  return {
    ...roomState,
    status,
    reason,
    priority: reason.code === 'aboveTargetRh' ? 'high' : 'normal',
    warnings: isRecommended ? listWarnings(latestReading, outdoor, room.targetRhMin) : [],
    suggestedMin: isRecommended
      ? calculateSuggestedMin(outdoor.tempC, room.heatingSeason)
      : room.defaultSessionMin,
    needsVentilation:
      isRecommended && runningSession === null && getActiveSnoozeEnd(recommendation, now) === null,
  };
}

export function assessRooms(home: HomeState, now: Timestamp): AssessedRoom[] {
  const context = {
    outdoor: getCurrentOutdoor(home, now),
    daylightOnly: home.settings.daylightOnly,
    now,
  };
  return home.rooms.map((roomState) => assessRoom(roomState, context));
}

/** Percentage points by which the latest reading exceeds `targetRhMax`; negative below it. */
export function getRhExcess({ room, latestReading }: RoomState): number {
  return (latestReading?.rh ?? 0) - room.targetRhMax;
}

/** Rooms that need ventilation come first, most humid first. The others keep their order. */
export function sortRoomsByUrgency(rooms: AssessedRoom[]): AssessedRoom[] {
  const urgentRooms = rooms
    .filter((room) => room.needsVentilation)
    .sort((a, b) => getRhExcess(b) - getRhExcess(a));
  return [...urgentRooms, ...rooms.filter((room) => !room.needsVentilation)];
}
