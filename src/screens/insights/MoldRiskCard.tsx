import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { MOLD_RISK_APPEARANCES } from './moldRiskAppearances';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { MoldRisk, MoldRiskLevel } from '../../domain/insights/moldRisk';
import { useFormatter } from '../../store/LocalizationProvider';

interface MoldRiskCardProps {
  risk: MoldRisk;
  onPress: () => void;
}

type EstimatedRisk = Exclude<MoldRisk, { level: 'unknown' }>;

const METER_LEVELS: MoldRiskLevel[] = ['low', 'elevated', 'high'];
const HOURS_PER_DAY = 24;

export function MoldRiskCard({ risk, onPress }: MoldRiskCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRh, formatTemperature } = useFormatter();
  const { icon, tone } = MOLD_RISK_APPEARANCES[risk.level];
  const caption =
    risk.level === 'unknown'
      ? t(`mold.missingInput.${risk.missingInput}`)
      : t('mold.surface', {
          temperature: formatTemperature(risk.surfaceTempC, 0),
          rh: formatRh(risk.surfaceRh),
        });
  return (
    <Card accessibilityHint={t('mold.explain')} onPress={onPress}>
      <Stack isRow>
        <IconTile isLarge icon={icon} tone={tone} />
        <Stack isFlexible gap="none">
          <Stack isRow gap="xs">
            <Text variant="titleSmall">{t(`mold.level.${risk.level}`)}</Text>
            <Icon name="information-outline" size={18} color="textSecondary" />
          </Stack>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Stack>
      </Stack>
      {risk.level !== 'unknown' && (
        <>
          <Stack isRow gap="xs">
            {METER_LEVELS.map((level, index) => (
              <Stack key={level} isFlexible>
                <ProgressBar
                  fraction={index <= METER_LEVELS.indexOf(risk.level) ? 1 : 0}
                  color={tone === 'accent' ? 'accentGraphic' : tone}
                />
              </Stack>
            ))}
          </Stack>
          <Text color="textSecondary">
            {getCriticalHoursText(risk, t)}{' '}
            <Trans
              i18nKey="mold.safeRh"
              values={{ rh: formatRh(Math.floor(risk.maxSafeRh)) }}
              components={{ bold: <Text variant="bodyBold" /> }}
            />
          </Text>
        </>
      )}
    </Card>
  );
}

function getCriticalHoursText(
  { criticalHourCount: critical, measuredHourCount: measured }: EstimatedRisk,
  t: TFunction,
): string {
  if (measured <= 1) return t('mold.presentOnly');
  if (measured < HOURS_PER_DAY) return t('mold.criticalMeasuredHours', { critical, measured });
  return critical === 0 ? t('mold.noCriticalHours') : t('mold.criticalHours', { critical });
}
