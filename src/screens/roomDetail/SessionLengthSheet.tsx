import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Measurement } from '../../components/Measurement';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Slider } from '../../components/Slider';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  COMPLETION_THRESHOLD_MIN,
  PLANNED_MIN_RANGE,
} from '../../domain/sessions/ventilationSession';
import { formatMinutes } from '../../i18n/timeFormatter';
import { ShortSessionBanner } from '../timer/ShortSessionBanner';

interface SessionLengthSheetProps {
  plannedMin: number;
  suggestedMin: number;
  onChange: (plannedMin: number) => void;
  onClose: () => void;
}

const PRESET_LENGTHS_MIN = [5, 10, 15, 20, 30];

export function SessionLengthSheet({
  plannedMin,
  suggestedMin,
  onChange,
  onClose,
}: SessionLengthSheetProps): ReactNode {
  const { t } = useTranslation();
  const title = t('sessionLength.title');
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack isRow>
        <IconButton
          icon="minus"
          label={t('sessionLength.decrease')}
          isDisabled={plannedMin <= PLANNED_MIN_RANGE.min}
          onPress={() => onChange(plannedMin - 1)}
        />
        <Stack isFlexible gap="none" style={styles.length}>
          <Measurement variant="display" value={String(plannedMin)} unit="min" />
          <Text color="textSecondary" isCentered>
            {t('sessionLength.suggested', { duration: formatMinutes(suggestedMin) })}
          </Text>
        </Stack>
        <IconButton
          icon="plus"
          label={t('sessionLength.increase')}
          isDisabled={plannedMin >= PLANNED_MIN_RANGE.max}
          onPress={() => onChange(plannedMin + 1)}
        />
      </Stack>
      {plannedMin < COMPLETION_THRESHOLD_MIN && <ShortSessionBanner />}
      <Slider
        label={title}
        range={PLANNED_MIN_RANGE}
        value={plannedMin}
        valueText={formatMinutes(plannedMin)}
        onChange={onChange}
      />
      <SegmentedControl
        label={t('sessionLength.presets')}
        options={PRESET_LENGTHS_MIN}
        selectedOption={plannedMin}
        getOptionLabel={String}
        onChange={onChange}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  length: { alignItems: 'center' },
});
