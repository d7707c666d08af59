import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '../../src/components/DateTimePicker';
import { getLocalDate } from '../../src/domain/time';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../src/theme/metrics';
import { FONT_FAMILY } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';

export function DateTimePicker({ label, mode, value, onChange }: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isTimeOnly = mode === 'time';
  return (
    <input
      aria-label={label}
      type={isTimeOnly ? 'time' : 'datetime-local'}
      defaultValue={lightFormat(value, isTimeOnly ? 'HH:mm' : "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        const time = Date.parse(
          isTimeOnly ? `${getLocalDate(value)}T${target.value}` : target.value,
        );
        if (!Number.isNaN(time)) onChange(time);
      }}
      style={{
        marginBottom: SPACING.md,
        padding: SPACING.md,
        border: `${BORDER_WIDTH}px solid ${colors.inputBorder}`,
        borderRadius: RADIUS.tile,
        font: `16px ${FONT_FAMILY.bold}`,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        background: colors.card,
      }}
    />
  );
}
