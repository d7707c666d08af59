import type { Timestamp } from '../time';

export type RecommendationStatus =
  'recommended' | 'notRecommended' | 'deferred' | 'noData' | 'weatherUnavailable';

/** The rule that decides a status. `absHumDifference` is indoor minus outdoor, in g/m³. */
export type Reason =
  | { code: 'aboveTargetRh'; absHumDifference: number }
  | { code: 'outdoorDrier'; absHumDifference: number }
  | { code: 'noRecentSession'; absHumDifference: number }
  | { code: 'rain'; precipMm: number }
  | { code: 'wind'; windKmh: number }
  | { code: 'outdoorNotDrier'; absHumDifference: number; wouldCool: boolean }
  | { code: 'night' }
  | { code: 'recentSession'; endedAt: Timestamp }
  | { code: 'readingMissing' }
  | { code: 'readingStale'; takenAt: Timestamp }
  | { code: 'outdoorMissing' }
  | { code: 'outdoorStale'; fetchedAt: Timestamp };

export const STATUS_BY_REASON: Record<Reason['code'], RecommendationStatus> = {
  aboveTargetRh: 'recommended',
  outdoorDrier: 'recommended',
  noRecentSession: 'recommended',
  rain: 'notRecommended',
  wind: 'notRecommended',
  outdoorNotDrier: 'notRecommended',
  night: 'deferred',
  recentSession: 'deferred',
  readingMissing: 'noData',
  readingStale: 'noData',
  outdoorMissing: 'weatherUnavailable',
  outdoorStale: 'weatherUnavailable',
};
