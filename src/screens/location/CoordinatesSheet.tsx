import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/form/FormNumberField';
import { createNumberSchema } from '../../components/form/numberSchema';
import { Grid } from '../../components/Grid';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { LAT_RANGE, LON_RANGE, type HomeLocation } from '../../domain/location';

interface CoordinatesSheetProps {
  onSubmit: (location: HomeLocation) => void;
  onClose: () => void;
}

export function CoordinatesSheet({ onSubmit, onClose }: CoordinatesSheetProps): ReactNode {
  const { t } = useTranslation();
  const schema = z.object({
    lat: createNumberSchema(LAT_RANGE, t),
    lon: createNumberSchema(LON_RANGE, t),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { lat: '', lon: '' },
  });
  return (
    <Sheet
      overline={t('location.title')}
      title={t('location.enterCoordinates')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <Grid columnCount={2} gap="md">
        <FormNumberField
          control={control}
          name="lat"
          label={t('location.latitude')}
          variant="titleSmall"
          isSigned
        />
        <FormNumberField
          control={control}
          name="lon"
          label={t('location.longitude')}
          variant="titleSmall"
          isSigned
        />
      </Grid>
      <Text color="textSecondary">{t('location.coordinatesHint')}</Text>
      <Button
        label={t('common.save')}
        onPress={handleSubmit((coordinates) => onSubmit({ ...coordinates, cityName: null }))}
      />
    </Sheet>
  );
}
