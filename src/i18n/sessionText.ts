import type { TFunction } from 'i18next';

import { formatMinutes } from './timeFormatter';
import { COMPLETION_THRESHOLD_MIN } from '../domain/sessions/ventilationSession';

export function getShortSessionMessage(t: TFunction): string {
  return t('sessionLength.tooShort', { duration: formatMinutes(COMPLETION_THRESHOLD_MIN) });
}
