import type { Dependencies } from './dependencies';
import {
  cancelNotification,
  getNotificationPermission,
  scheduleNotification,
} from './notifications';
import { listRooms } from '../database/roomRepository';
import { listRunningSessions } from '../database/sessionRepository';
import { getNotificationId } from '../domain/notification';
import {
  getPlannedEnd,
  isAwaitingConfirmation,
  type VentilationSession,
} from '../domain/sessions/ventilationSession';
import { I18N_BY_LANGUAGE } from '../i18n/i18n';
import { formatMinutes } from '../i18n/timeFormatter';

export type TimerAlertStatus = 'scheduled' | 'notPermitted' | 'failed';

/** Schedules the alert of every timer that is counting down. Repeating it replaces the alerts. */
export async function scheduleTimerAlerts(dependencies: Dependencies): Promise<TimerAlertStatus> {
  const { database, clock } = dependencies;
  if ((await getNotificationPermission(dependencies)) !== 'granted') return 'notPermitted';
  const rooms = await database.runQuery(listRooms);
  const sessions = await database.runQuery(listRunningSessions);
  const requests = rooms.flatMap((room) => {
    const session = sessions.find(({ roomId }) => roomId === room.id);
    const isCountingDown = session && !isAwaitingConfirmation(session, clock.getNow());
    return isCountingDown ? [scheduleTimerAlert(dependencies, session, room.name)] : [];
  });
  return (await Promise.all(requests)).every(Boolean) ? 'scheduled' : 'failed';
}

export function cancelTimerAlert(dependencies: Dependencies, roomId: string): Promise<void> {
  return cancelNotification(dependencies, getNotificationId('timer', roomId));
}

function scheduleTimerAlert(
  dependencies: Dependencies,
  session: VentilationSession,
  roomName: string,
): Promise<boolean> {
  const { t } = I18N_BY_LANGUAGE[dependencies.getDeviceLocale().language];
  return scheduleNotification(dependencies, {
    id: getNotificationId('timer', session.roomId),
    at: getPlannedEnd(session),
    title: t('notifications.timerTitle', { room: roomName }),
    body: t('notifications.timerBody', { duration: formatMinutes(session.plannedMin) }),
  });
}
