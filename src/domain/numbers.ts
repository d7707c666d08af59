/** Both bounds are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

const MINUS_SIGN_PATTERN = /^[-−–]\s*/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // Adding 0 turns -0 into 0, which would otherwise be formatted with a sign.
  return Math.round(value * factor) / factor + 0;
}

/** Parses a typed number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(MINUS_SIGN_PATTERN, '-').replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

export function toggleSign(text: string): string {
  const trimmedText = text.trim().replace(/^\+/, '');
  return MINUS_SIGN_PATTERN.test(trimmedText)
    ? trimmedText.replace(MINUS_SIGN_PATTERN, '')
    : `-${trimmedText}`;
}
