import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, value, icon, tone, trailing }: ListRowProps): ReactNode {
  const { isNarrow, hasLargeText } = useLayout();
  const valueText = value !== undefined && (
    <Text variant="bodyBold" color="primary" style={!isNarrow && styles.trailingValue}>
      {value}
    </Text>
  );
  return (
    <Stack isRow style={styles.row}>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      <Stack isFlexible gap="none">
        <Text variant="bodyBold" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isNarrow && valueText}
      </Stack>
      {!isNarrow && valueText}
      {trailing}
    </Stack>
  );
}

/** The row's texts as one label for screen readers. */
export function getRowLabel({ title, value, subtitle }: ListRowProps): string {
  return [title, value, subtitle].filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: SPACING.md },
  trailingValue: { maxWidth: '50%', textAlign: 'right' },
});
