import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroStatistics } from '../../components/HeroStatistics';
import { calculateVentilationEffect } from '../../domain/insights/ventilationEffect';
import type { AssessedRoom } from '../../domain/recommendations/assessment';
import { formatMinutes } from '../../i18n/timeFormatter';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';

export interface EffectEstimateProps {
  assessedRoom: AssessedRoom;
  plannedMin: number;
  /** null until the room's rate is learned. */
  airChangesPerHour: number | null;
}

export function EffectEstimate({
  assessedRoom: { room, latestReading: indoor },
  plannedMin,
  airChangesPerHour,
}: EffectEstimateProps): ReactNode {
  const { t } = useTranslation();
  const { formatEnergy, formatNumber, formatRh } = useFormatter();
  const outdoor = useAppState((state) => state.outdoor);
  if (!indoor || !outdoor) return null;

  const { predictedRh, heatLossWh } = calculateVentilationEffect({
    room,
    indoor,
    outdoor,
    durationMin: plannedMin,
    airChangesPerHour,
  });
  return (
    <HeroStatistics
      statistics={[
        {
          label: t('roomDetail.predictedRhLabel', { duration: formatMinutes(plannedMin) }),
          value: t('roomDetail.predictedRh', {
            current: formatNumber(indoor.rh),
            predicted: formatRh(predictedRh),
          }),
        },
        {
          label: t('roomDetail.heatLossLabel'),
          value:
            heatLossWh === null
              ? null
              : t('roomDetail.heatLoss', { energy: formatEnergy(heatLossWh) }),
        },
      ]}
    />
  );
}
