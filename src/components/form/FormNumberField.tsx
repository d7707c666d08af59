import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { toggleSign } from '../../domain/numbers';
import { useLayout } from '../../theme/useLayout';
import { IconButton } from '../IconButton';

interface FormNumberFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  /** Adds a sign button, because the decimal keypad has no minus key. */
  isSigned?: boolean;
}

/** A number field for a sheet. Its form value is the typed text; see `createNumberSchema`. */
export function FormNumberField<Values extends FieldValues, Output>({
  isSigned,
  ...props
}: FormNumberFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { field } = useController({ control: props.control, name: props.name });
  const signButton = isSigned && (
    <IconButton
      icon="plus-minus-variant"
      tone="primary"
      label={t('form.changeSign', { field: props.label })}
      onPress={() => field.onChange(toggleSign(field.value))}
    />
  );
  return (
    <FormTextField
      isInSheet
      keyboardType="decimal-pad"
      variant={isNarrow ? 'titleMedium' : 'titleLarge'}
      leading={signButton}
      {...props}
    />
  );
}
