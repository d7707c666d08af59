import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoomFormSectionProps } from './useRoomForm';
import { FieldError } from '../../components/form/FieldError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SliderRow } from '../../components/SliderRow';
import { TARGET_RH_RANGE } from '../../domain/room';
import { useFormatter } from '../../store/LocalizationProvider';

export function TargetHumiditySection({ control }: RoomFormSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatRh, formatRhRange } = useFormatter();
  const { field: minField } = useController({
    control,
    name: 'targetRhMin',
    rules: { deps: 'targetRhMax' },
  });
  const { field: maxField, fieldState } = useController({ control, name: 'targetRhMax' });
  return (
    <Section
      title={t('editor.targetHumidity')}
      detail={
        fieldState.invalid ? undefined : formatRhRange({ min: minField.value, max: maxField.value })
      }
    >
      <RowGroup>
        <SliderRow
          label={t('editor.lowest')}
          range={TARGET_RH_RANGE}
          value={minField.value}
          valueText={formatRh(minField.value)}
          onChange={minField.onChange}
        />
        <SliderRow
          label={t('editor.highest')}
          range={TARGET_RH_RANGE}
          value={maxField.value}
          valueText={formatRh(maxField.value)}
          onChange={maxField.onChange}
        />
      </RowGroup>
      <FieldError fieldLabel={t('editor.targetHumidity')} message={fieldState.error?.message} />
    </Section>
  );
}
