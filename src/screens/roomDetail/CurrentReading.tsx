import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Measurement } from '../../components/Measurement';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RoomState } from '../../domain/homeState';
import { calculateAbsoluteHumidity } from '../../domain/psychrometrics';
import { isReadingStale } from '../../domain/reading';
import { isAboveTargetRh } from '../../domain/room';
import { joinCaptionParts } from '../../i18n/formatter';
import { ABS_HUM_SYMBOL } from '../../i18n/numberFormatter';
import { formatRoomRh, getReadingCaption } from '../../i18n/readingText';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';
import { SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

interface CurrentReadingProps {
  roomState: RoomState;
}

interface StatisticTileProps extends ComponentProps<typeof Measurement> {
  label: string;
}

export function CurrentReading({
  roomState: { room, latestReading: reading, lastSessionEndedAt },
}: CurrentReadingProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useAppState((state) => state.now);
  if (!reading) return null;

  const isStale = isReadingStale(reading.takenAt, now);
  const color = isStale ? 'textSecondary' : 'text';
  const lastSessionText =
    lastSessionEndedAt !== null &&
    t('roomDetail.lastAired', { time: formatter.formatDayAndTime(lastSessionEndedAt, now) });
  return (
    <Stack gap="sm">
      <Grid columnCount={3}>
        <StatisticTile
          label={t('common.temperature')}
          value={formatter.formatTemperatureValue(reading.tempC)}
          unit={formatter.temperatureSymbol}
          color={color}
        />
        <StatisticTile
          label={t('common.humidity')}
          value={formatRoomRh(room, reading.rh, formatter)}
          unit="%"
          color={!isStale && isAboveTargetRh(room, reading.rh) ? 'accent' : color}
        />
        <StatisticTile
          label={t('common.absoluteHumidity')}
          value={formatter.formatNumber(calculateAbsoluteHumidity(reading), 1)}
          unit={ABS_HUM_SYMBOL}
          color={color}
        />
      </Grid>
      <Text variant="caption" color="textSecondary" isCentered>
        {joinCaptionParts(getReadingCaption(reading, now, t, formatter), lastSessionText)}
      </Text>
    </Stack>
  );
}

function StatisticTile({ label, ...measurement }: StatisticTileProps): ReactNode {
  const { isNarrow } = useLayout();
  return (
    <Card
      accessible
      aria-label={`${label}: ${measurement.value} ${measurement.unit}`}
      style={styles.tile}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Measurement variant={isNarrow ? 'titleMedium' : 'titleLarge'} {...measurement} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: 10 },
});
