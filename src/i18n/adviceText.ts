import type { TFunction } from 'i18next';

import type { Formatter } from './formatter';
import { formatMinutes } from './timeFormatter';
import type { AssessedRoom } from '../domain/recommendations/assessment';
import type { Reason } from '../domain/recommendations/reason';
import { SESSION_INTERVAL_HOURS } from '../domain/recommendations/statusRules';
import type { Timestamp } from '../domain/time';

interface AdviceText {
  headline: string;
  /** Names the deciding rule. */
  explanation: string;
  /** One line for the room list; null when the status says it all. */
  summary: string | null;
}

type RecommendedReason = Extract<
  Reason,
  { code: 'aboveTargetRh' | 'outdoorDrier' | 'noRecentSession' }
>;

/** A smaller difference would be rounded to "0.0 g/m³ drier". */
const MIN_DISPLAYED_ABS_HUM = 0.1;

export function getAdviceText(
  room: AssessedRoom,
  now: Timestamp,
  t: TFunction,
  formatter: Formatter,
): AdviceText {
  const { reason } = room;
  const { formatAge, formatQuantity } = formatter;
  switch (reason.code) {
    case 'aboveTargetRh':
    case 'outdoorDrier':
    case 'noRecentSession':
      return getRecommendedText(room, reason, t, formatter);
    case 'rain':
      return t('advice.rain', {
        returnObjects: true,
        amount: formatQuantity(reason.precipMm, 'mm', 1),
      });
    case 'wind':
      return t('advice.wind', {
        returnObjects: true,
        speed: formatQuantity(reason.windKmh, 'km/h'),
      });
    case 'outdoorNotDrier':
      return t(reason.wouldCool ? 'advice.wouldCool' : 'advice.outdoorNotDrier', {
        returnObjects: true,
      });
    case 'night':
      return t('advice.night', { returnObjects: true });
    case 'recentSession': {
      const age = formatAge(reason.endedAt, now);
      const text = t('advice.recentSession', { returnObjects: true, age });
      return { ...text, summary: text.headline };
    }
    case 'readingMissing':
    case 'outdoorMissing':
      return { ...t(`advice.${reason.code}`, { returnObjects: true }), summary: null };
    case 'readingStale':
    case 'outdoorStale': {
      const age = formatAge(
        reason.code === 'readingStale' ? reason.takenAt : reason.fetchedAt,
        now,
      );
      return { ...t(`advice.${reason.code}`, { returnObjects: true, age }), summary: null };
    }
  }
}

function getRecommendedText(
  { room, suggestedMin, warnings: [warning] }: AssessedRoom,
  reason: RecommendedReason,
  t: TFunction,
  { formatAbsHum, formatRh }: Formatter,
): AdviceText {
  const duration = formatMinutes(suggestedMin);
  const difference = formatAbsHum(Math.max(reason.absHumDifference, MIN_DISPLAYED_ABS_HUM));
  const explanation = t(`advice.${reason.code}`, {
    difference,
    target: formatRh(room.targetRhMax),
    hours: SESSION_INTERVAL_HOURS,
  });
  if (!warning) {
    return {
      headline: t('advice.openWide', { duration }),
      explanation,
      summary: t('advice.summary', { difference, duration }),
    };
  }
  return {
    headline: t(`warnings.${warning}.headline`),
    explanation: `${explanation} ${t('advice.openAtMost', { duration })}`,
    summary: t('advice.warningSummary', { warning: t(`warnings.${warning}.summary`), duration }),
  };
}
