import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HumidityGauge } from './HumidityGauge';
import { ROOM_TYPE_ICONS } from './roomTypeIcons';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { IconTile } from '../../components/IconTile';
import { Measurement } from '../../components/Measurement';
import { Stack } from '../../components/Stack';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import type { MoldRiskLevel } from '../../domain/insights/moldRisk';
import { isReadingStale } from '../../domain/reading';
import type { AssessedRoom } from '../../domain/recommendations/assessment';
import { getActiveSnoozeEnd } from '../../domain/recommendations/recommendation';
import { isAboveTargetRh } from '../../domain/room';
import { getAdviceText } from '../../i18n/adviceText';
import { formatRoomRh, getReadingCaption } from '../../i18n/readingText';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';
import { SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { MOLD_RISK_APPEARANCES } from '../insights/moldRiskAppearances';
import { SessionChip } from '../timer/SessionChip';

interface RoomRowProps {
  assessedRoom: AssessedRoom;
  moldRiskLevel: MoldRiskLevel | undefined;
}

export function RoomRow({ assessedRoom, moldRiskLevel }: RoomRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isNarrow } = useLayout();
  const navigation = useStackNavigation();
  const now = useAppState((state) => state.now);
  const { room, latestReading: reading, runningSession, status } = assessedRoom;
  const { summary } = getAdviceText(assessedRoom, now, t, formatter);
  const snoozeEnd = getActiveSnoozeEnd(assessedRoom.recommendation, now);

  return (
    <Card
      isHighlighted={assessedRoom.needsVentilation}
      onPress={() => navigation.navigate('RoomDetail', { roomId: room.id })}
      style={styles.card}
    >
      <Stack isRow>
        <IconTile isLarge icon={ROOM_TYPE_ICONS[room.type]} />
        <Stack isRow isFlexible gap="sm" style={styles.wrapping}>
          <Stack gap="none" style={[styles.titles, isNarrow && styles.fullWidth]}>
            <Text variant="titleSmall">{room.name}</Text>
            <Text variant="caption" color="textSecondary">
              {getReadingCaption(reading, now, t, formatter)}
            </Text>
          </Stack>
          {runningSession ? (
            <SessionChip session={runningSession} />
          ) : (
            <StatusChip status={status} />
          )}
        </Stack>
      </Stack>
      {reading && !isReadingStale(reading.takenAt, now) && (
        <Stack isRow gap="lg" style={styles.wrapping}>
          <Measurement
            value={formatter.formatTemperatureValue(reading.tempC)}
            unit={formatter.temperatureSymbol}
          />
          <Measurement
            value={formatRoomRh(room, reading.rh, formatter)}
            unit="%"
            color={isAboveTargetRh(room, reading.rh) ? 'accent' : 'text'}
          />
          <HumidityGauge room={room} rh={reading.rh} />
        </Stack>
      )}
      {summary !== null && !runningSession && (
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      )}
      {snoozeEnd !== null && (
        <IconLabel
          icon="bell-sleep-outline"
          color="textSecondary"
          label={t('rooms.snoozedUntil', { time: formatter.formatTime(snoozeEnd) })}
        />
      )}
      {(moldRiskLevel === 'elevated' || moldRiskLevel === 'high') && (
        <IconLabel
          icon={MOLD_RISK_APPEARANCES[moldRiskLevel].icon}
          color={MOLD_RISK_APPEARANCES[moldRiskLevel].tone}
          label={t(`rooms.moldRisk.${moldRiskLevel}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  titles: { flexGrow: 1, flexBasis: 80 },
  fullWidth: { flexBasis: '100%' },
});
