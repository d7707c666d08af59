import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClimateCharts } from './ClimateCharts';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { QueryResult } from '../../components/QueryResult';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CHART_RANGES, type ChartRange } from '../../domain/history/chartSeries';
import { getTargetRhRange, type Room } from '../../domain/room';
import { useStackNavigation } from '../../navigation/routes';
import { useActions } from '../../store/StoreProvider';
import { useQuery } from '../../store/useQuery';
import { SPACING } from '../../theme/metrics';

interface HistorySectionProps {
  room: Room;
}

/** Memoized, because its screen renders at each step of the session length slider. */
export const HistorySection = memo(function HistorySection({
  room,
}: HistorySectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { loadChartSeries } = useActions();
  const [range, setRange] = useState<ChartRange>('24h');
  const roomId = room.id;
  const query = useQuery(
    useCallback(() => loadChartSeries(roomId, range), [loadChartSeries, roomId, range]),
  );

  return (
    <Section
      title={t('history.title')}
      action={{
        label: t('history.allEntries'),
        onPress: () => navigation.navigate('Entries', { roomId }),
      }}
    >
      <Card>
        <SegmentedControl
          label={t('history.rangeLabel')}
          options={CHART_RANGES}
          selectedOption={range}
          getOptionLabel={(option) => t(`history.range.${option}`)}
          onChange={setRange}
        />
        <QueryResult query={query} placeholderHeight={320}>
          {(series) =>
            series.summary ? (
              <ClimateCharts
                key={series.range}
                series={series}
                summary={series.summary}
                targetRh={getTargetRhRange(room)}
              />
            ) : (
              <NoReadingsState />
            )
          }
        </QueryResult>
      </Card>
    </Section>
  );
});

function NoReadingsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={styles.emptyState}>
      <IconDisc icon="chart-bell-curve-cumulative" size={56} />
      <Stack gap="none">
        <Text variant="bodyBold" isCentered>
          {t('history.emptyTitle')}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('history.emptyMessage')}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignItems: 'center', paddingVertical: SPACING.lg },
});
