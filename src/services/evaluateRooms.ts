import type { Dependencies } from './dependencies';
import { readHomeState } from './homeState';
import {
  cancelNotification,
  getNotificationPermission,
  scheduleNotification,
} from './notifications';
import { discardExpiredSessions } from './sessions';
import { cancelTimerAlert } from './timerAlerts';
import { upsertRecommendations } from '../database/recommendationRepository';
import { updateSettings } from '../database/settingsRepository';
import { getNotificationId } from '../domain/notification';
import type { AssessedRoom } from '../domain/recommendations/assessment';
import { evaluateHome, type Evaluation } from '../domain/recommendations/evaluation';
import { getAdviceText } from '../i18n/adviceText';
import { createFormatter } from '../i18n/formatter';
import { I18N_BY_LANGUAGE } from '../i18n/i18n';

interface EvaluationOptions {
  /** False after the user's own edits, which update the status without a notification. */
  shouldNotify: boolean;
  /** Called in commit order, before the notifier, which may be slow. */
  onCommitted?: (evaluation: Evaluation) => void;
}

/**
 * The decision and its record are one transaction, so evaluations never overlap, even across
 * runtimes, and a notification is sent at most once.
 */
export async function evaluateRooms(
  dependencies: Dependencies,
  { shouldNotify, onCommitted }: EvaluationOptions,
): Promise<Evaluation> {
  const { database, clock } = dependencies;
  const canNotify = shouldNotify && (await getNotificationPermission(dependencies)) === 'granted';
  const { evaluation, expiredRoomIds } = await database.runTransaction(async (connection) => {
    const now = clock.getNow();
    const roomIds = await discardExpiredSessions(connection, now);
    const result = evaluateHome(await readHomeState(connection, now), canNotify, now);
    await upsertRecommendations(
      connection,
      result.rooms.map((room) => room.recommendation),
    );
    if (result.notifiedRooms.length > 0) await updateSettings(connection, result.settings);
    return { evaluation: result, expiredRoomIds: roomIds };
  });
  onCommitted?.(evaluation);

  await Promise.all([
    ...expiredRoomIds.map((roomId) => cancelTimerAlert(dependencies, roomId)),
    ...evaluation.dismissedRooms.map(({ room }) =>
      cancelNotification(dependencies, getNotificationId('recommendation', room.id)),
    ),
    ...evaluation.notifiedRooms.map((room) => sendRecommendation(dependencies, room, evaluation)),
  ]);
  return evaluation;
}

function sendRecommendation(
  dependencies: Dependencies,
  assessedRoom: AssessedRoom,
  { settings, now }: Evaluation,
): Promise<boolean> {
  const locale = dependencies.getDeviceLocale();
  const { t } = I18N_BY_LANGUAGE[locale.language];
  const { headline, explanation } = getAdviceText(
    assessedRoom,
    now,
    t,
    createFormatter(locale, settings.unit),
  );
  return scheduleNotification(dependencies, {
    id: getNotificationId('recommendation', assessedRoom.room.id),
    at: now,
    title: t('notifications.recommendationTitle', { room: assessedRoom.room.name }),
    body: `${headline}. ${explanation}`,
  });
}
