import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FloorAreaRow } from './FloorAreaRow';
import type { RoomFormSectionProps } from './useRoomForm';
import { WallTypeRow } from './WallTypeRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SliderRow } from '../../components/SliderRow';
import { SwitchRow } from '../../components/SwitchRow';
import { HEATING_SEASON_REDUCTION_MIN } from '../../domain/recommendations/sessionLength';
import { DEFAULT_SESSION_MIN_RANGE } from '../../domain/room';
import { formatMinutes } from '../../i18n/timeFormatter';

export function VentilationSection({ control }: RoomFormSectionProps): ReactNode {
  const { t } = useTranslation();
  const { field: heatingField } = useController({ control, name: 'heatingSeason' });
  const { field: lengthField } = useController({ control, name: 'defaultSessionMin' });
  return (
    <Section title={t('editor.airing')}>
      <RowGroup>
        <SwitchRow
          icon="radiator"
          title={t('editor.heatingSeason')}
          subtitle={t('editor.heatingSeasonHint', {
            duration: formatMinutes(HEATING_SEASON_REDUCTION_MIN),
          })}
          isOn={heatingField.value}
          onChange={heatingField.onChange}
        />
        <SliderRow
          label={t('editor.defaultLength')}
          range={DEFAULT_SESSION_MIN_RANGE}
          value={lengthField.value}
          valueText={formatMinutes(lengthField.value)}
          onChange={lengthField.onChange}
        />
        <WallTypeRow control={control} />
        <FloorAreaRow control={control} />
      </RowGroup>
    </Section>
  );
}
