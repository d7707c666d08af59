import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClimateForm } from './useClimateForm';
import { FormNumberField } from '../../components/form/FormNumberField';
import { Stack } from '../../components/Stack';
import { useFormatter } from '../../store/LocalizationProvider';
import { useLayout } from '../../theme/useLayout';

interface ClimateFieldsProps {
  form: ClimateForm;
  onSubmit: () => void;
}

export function ClimateFields({
  form: { control, setFocus },
  onSubmit,
}: ClimateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { temperatureSymbol } = useFormatter();
  const isRow = !useLayout().hasLargeText;
  return (
    <Stack style={isRow && styles.row}>
      <View style={isRow && styles.temperature}>
        <FormNumberField
          control={control}
          name="temperature"
          label={t('common.temperature')}
          unit={temperatureSymbol}
          isSigned
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('rh')}
        />
      </View>
      <View style={isRow && styles.humidity}>
        <FormNumberField
          control={control}
          name="rh"
          label={t('common.humidity')}
          unit="%"
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Wider, because it also holds the sign button.
  temperature: { flex: 3 },
  humidity: { flex: 2 },
});
