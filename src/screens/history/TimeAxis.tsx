import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPointX, type TimeScale } from './chartScale';
import { Text } from '../../components/Text';
import type { ChartRange, ChartSeries } from '../../domain/history/chartSeries';
import { useFormatter } from '../../store/LocalizationProvider';

interface TimeAxisProps {
  series: ChartSeries;
  timeScale: TimeScale;
}

const LABEL_WIDTH = 64;

/** A tick closer than this to the end of the axis would overlap "Now". */
const END_CLEARANCE = 50;

const TICK_CONDITIONS: Record<ChartRange, (date: Date) => boolean> = {
  '24h': (date) => date.getHours() % 6 === 0 && date.getMinutes() === 0,
  '7d': (date) => date.getHours() === 12,
  '30d': (date) => date.getDay() === 1 && date.getHours() === 12,
};

export function TimeAxis({ series: { points, range }, timeScale }: TimeAxisProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHour, formatWeekday } = useFormatter();
  const maxTickX = getPointX(timeScale, points.length - 1) - END_CLEARANCE;
  const ticks = points
    .map(({ startTime }, index) => ({ date: new Date(startTime), x: getPointX(timeScale, index) }))
    .filter(({ date, x }) => TICK_CONDITIONS[range](date) && x <= maxTickX);

  function formatTick(date: Date): string {
    if (range === '24h') return formatHour(date.getHours());
    return range === '7d' ? formatWeekday(date.getTime()) : formatDate(date.getTime());
  }

  return (
    <View aria-hidden>
      {ticks.map(({ date, x }) => (
        <Text
          key={x}
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          isCentered
          style={[styles.tickLabel, { left: x - LABEL_WIDTH / 2 }]}
        >
          {formatTick(date)}
        </Text>
      ))}
      <Text
        variant="caption"
        color="textSecondary"
        allowFontScaling={false}
        style={styles.endLabel}
      >
        {t('common.now')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', width: LABEL_WIDTH },
  endLabel: { alignSelf: 'flex-end' },
});
