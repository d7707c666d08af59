import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClimateForm } from './useClimateForm';
import { FormNumberField } from '../../components/form/FormNumberField';
import { Grid } from '../../components/Grid';
import { useFormatter } from '../../store/LocalizationProvider';

interface ClimateFieldsProps {
  control: ClimateForm['control'];
}

export function ClimateFields({ control }: ClimateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { temperatureSymbol } = useFormatter();
  return (
    <Grid columnCount={2} gap="md">
      <FormNumberField
        control={control}
        name="temperature"
        label={t('common.temperature')}
        unit={temperatureSymbol}
        isSigned
      />
      <FormNumberField control={control} name="rh" label={t('common.humidity')} unit="%" />
    </Grid>
  );
}
