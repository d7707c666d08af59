import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type ChipVariant } from './Chip';
import type { IconName } from './Icon';
import type { RecommendationStatus } from '../domain/recommendations/reason';

interface StatusChipProps {
  status: RecommendationStatus;
  isOnHero?: boolean;
}

const STATUS_APPEARANCES: Record<RecommendationStatus, { variant: ChipVariant; icon?: IconName }> =
  {
    recommended: { variant: 'filled', icon: 'weather-windy' },
    notRecommended: { variant: 'neutral', icon: 'window-closed-variant' },
    deferred: { variant: 'warning', icon: 'clock-outline' },
    noData: { variant: 'dashed' },
    weatherUnavailable: { variant: 'dashed' },
  };

export function StatusChip({ status, isOnHero }: StatusChipProps): ReactNode {
  const { t } = useTranslation();
  const { variant, icon } = STATUS_APPEARANCES[status];
  return <Chip label={t(`status.${status}`)} variant={isOnHero ? 'hero' : variant} icon={icon} />;
}
