import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EffectEstimate, type EffectEstimateProps } from './EffectEstimate';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Icon, type IconName } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { Stack } from '../../components/Stack';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import type { RecommendationStatus } from '../../domain/recommendations/reason';
import { getActiveSnoozeEnd } from '../../domain/recommendations/recommendation';
import { getAdviceText } from '../../i18n/adviceText';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';
import { SPACING } from '../../theme/metrics';
import { OutdoorReadingSheet } from '../readings/OutdoorReadingSheet';

const WATERMARK_ICONS: Record<RecommendationStatus, IconName> = {
  recommended: 'weather-windy',
  notRecommended: 'window-closed-variant',
  deferred: 'clock-outline',
  noData: 'thermometer',
  weatherUnavailable: 'cloud-question-outline',
};

export function AdviceCard(props: EffectEstimateProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useAppState((state) => state.now);
  const [isOutdoorSheetOpen, setIsOutdoorSheetOpen] = useState(false);
  const { status, warnings, recommendation } = props.assessedRoom;
  const { headline, explanation } = getAdviceText(props.assessedRoom, now, t, formatter);
  const snoozeEnd = getActiveSnoozeEnd(recommendation, now);

  return (
    <HeroCard isSubdued={status !== 'recommended'}>
      <View style={styles.watermark}>
        <Icon name={WATERMARK_ICONS[status]} size={124} color="heroOverlay" />
      </View>
      <Stack isRow>
        <StatusChip status={status} isOnHero />
      </Stack>
      <Stack gap="xs">
        <Text
          role="heading"
          variant={warnings.length > 0 ? 'titleLarge' : 'headline'}
          color="onHero"
        >
          {headline}
        </Text>
        <Text color="onHeroSecondary">{explanation}</Text>
      </Stack>
      {warnings.map((warning) => (
        <IconLabel
          key={warning}
          icon="alert-outline"
          color="onHero"
          label={t(`warnings.${warning}.explanation`)}
        />
      ))}
      {snoozeEnd !== null && (
        <IconLabel
          icon="bell-sleep-outline"
          color="onHero"
          label={t('rooms.snoozedUntil', { time: formatter.formatTime(snoozeEnd) })}
        />
      )}
      {status === 'recommended' && <EffectEstimate {...props} />}
      {status === 'weatherUnavailable' && (
        <Button
          variant="hero"
          isCompact
          icon="pencil-outline"
          label={t('outdoor.enterReading')}
          onPress={() => setIsOutdoorSheetOpen(true)}
        />
      )}
      {isOutdoorSheetOpen && <OutdoorReadingSheet onClose={() => setIsOutdoorSheetOpen(false)} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', top: 0, right: -SPACING.md },
});
