import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { createNumberSchema } from '../../components/form/numberSchema';
import type { NumberRange } from '../../domain/numbers';
import { RH_RANGE, type Climate } from '../../domain/psychrometrics';
import { convertRangeFromCelsius, convertToCelsius } from '../../domain/temperature';
import { useAppState } from '../../store/StoreProvider';

export type ClimateForm = UseFormReturn<{ temperature: string; rh: string }, unknown, Climate>;

/** Takes the temperature in the user's unit, and submits it in °C. */
export function useClimateForm(tempRangeC: NumberRange): ClimateForm {
  const { t } = useTranslation();
  const unit = useAppState((state) => state.settings.unit);
  const schema = z
    .object({
      temperature: createNumberSchema(convertRangeFromCelsius(tempRangeC, unit), t),
      rh: createNumberSchema(RH_RANGE, t),
    })
    .transform(({ temperature, rh }) => ({ tempC: convertToCelsius(temperature, unit), rh }));
  return useForm({ resolver: zodResolver(schema), defaultValues: { temperature: '', rh: '' } });
}
