import type { IconName } from '../../components/Icon';
import type { MoldRiskLevel } from '../../domain/insights/moldRisk';
import type { Tone } from '../../theme/colors';

export const MOLD_RISK_APPEARANCES: Record<MoldRiskLevel, { icon: IconName; tone: Tone }> = {
  unknown: { icon: 'water-outline', tone: 'neutral' },
  low: { icon: 'water-check-outline', tone: 'primary' },
  elevated: { icon: 'water-alert-outline', tone: 'accent' },
  high: { icon: 'water-alert', tone: 'danger' },
};
