import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/form/FormNumberField';
import { createOptionalNumberSchema } from '../../components/form/numberSchema';
import { Sheet } from '../../components/Sheet';
import { FLOOR_AREA_RANGE_M2 } from '../../domain/room';

interface FloorAreaSheetProps {
  initialText: string;
  placeholder: string;
  onChange: (floorAreaM2: number | null) => void;
  onClose: () => void;
}

export function FloorAreaSheet({
  initialText,
  placeholder,
  onChange,
  onClose,
}: FloorAreaSheetProps): ReactNode {
  const { t } = useTranslation();
  const schema = z.object({ floorAreaM2: createOptionalNumberSchema(FLOOR_AREA_RANGE_M2, t) });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { floorAreaM2: initialText },
  });
  const submitForm = handleSubmit(({ floorAreaM2 }) => {
    onChange(floorAreaM2);
    onClose();
  });
  return (
    <Sheet
      title={t('editor.floorAreaQuestion')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="floorAreaM2"
        label={t('editor.floorArea')}
        hint={t('editor.floorAreaDefault')}
        placeholder={placeholder}
        unit="m²"
      />
      <Button label={t('common.done')} onPress={submitForm} />
    </Sheet>
  );
}
