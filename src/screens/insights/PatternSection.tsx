import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { QueryResult } from '../../components/QueryResult';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { MIN_RATE_SAMPLE_COUNT, type AirChangeRate } from '../../domain/insights/airChangeRate';
import {
  MIN_PEAK_DAY_COUNT,
  PEAK_PERIOD_DAYS,
  type PeakHumidity,
} from '../../domain/insights/peakHumidityHour';
import type { RoomInsights } from '../../domain/insights/roomInsights';
import { calculateHalfExchangeMin } from '../../domain/insights/ventilationEffect';
import { formatMinutes } from '../../i18n/timeFormatter';
import { useFormatter } from '../../store/LocalizationProvider';
import type { Query } from '../../store/useQuery';

interface PatternSectionProps {
  insights: Query<RoomInsights>;
}

export function PatternSection({ insights }: PatternSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('pattern.title')}>
      <QueryResult query={insights} placeholderHeight={124}>
        {({ peakHumidity, airChangeRate }) => (
          <RowGroup>
            <PeakHumidityRow {...peakHumidity} />
            <AirChangeRateRow {...airChangeRate} />
          </RowGroup>
        )}
      </QueryResult>
    </Section>
  );
}

function PeakHumidityRow({ localHour, dayCount }: PeakHumidity): ReactNode {
  const { t } = useTranslation();
  const { formatHour } = useFormatter();
  if (dayCount < MIN_PEAK_DAY_COUNT) {
    const subtitle = t('pattern.peakNeeded', { count: MIN_PEAK_DAY_COUNT - dayCount });
    return (
      <ListRow
        icon="weather-sunset"
        tone="neutral"
        title={t('pattern.peakPending')}
        subtitle={subtitle}
      />
    );
  }
  const title =
    localHour === null ? t('pattern.noPeak') : t('pattern.peak', { time: formatHour(localHour) });
  return (
    <ListRow
      icon="weather-sunset"
      title={title}
      subtitle={t('pattern.peakSource', { days: PEAK_PERIOD_DAYS })}
    />
  );
}

function AirChangeRateRow({ airChangesPerHour, sampleCount }: AirChangeRate): ReactNode {
  const { t } = useTranslation();
  if (airChangesPerHour === null) {
    const subtitle = t('pattern.rateNeeded', { count: MIN_RATE_SAMPLE_COUNT - sampleCount });
    return (
      <ListRow
        icon="speedometer"
        tone="neutral"
        title={t('pattern.ratePending')}
        subtitle={subtitle}
      />
    );
  }
  const duration = formatMinutes(calculateHalfExchangeMin(airChangesPerHour));
  return (
    <ListRow
      icon="speedometer"
      title={t('pattern.rate', { duration })}
      subtitle={t('pattern.rateSource', { sessions: sampleCount })}
    />
  );
}
