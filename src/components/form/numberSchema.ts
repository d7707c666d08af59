import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { parseDecimal, type NumberRange } from '../../domain/numbers';

type TextSchema<Output> = z.ZodType<Output, z.ZodTypeDef, string>;

/** Turns typed text into a number within `range`. Any other text gets a message with the range. */
export function createNumberSchema({ min, max }: NumberRange, t: TFunction): TextSchema<number> {
  const message = t('form.numberRange', { min, max });
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number({ message }).min(min, message).max(max, message));
}

/** Like `createNumberSchema`, and blank text becomes null. */
export function createOptionalNumberSchema(
  range: NumberRange,
  t: TFunction,
): TextSchema<number | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createNumberSchema(range, t).nullable());
}
