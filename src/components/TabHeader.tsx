import type { ReactNode } from 'react';

import { HeaderBar } from './HeaderBar';
import { Stack } from './Stack';
import { Text } from './Text';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';

interface TabHeaderProps {
  overline: string;
  title: string;
}

export function TabHeader({ overline, title }: TabHeaderProps): ReactNode {
  return (
    <HeaderBar>
      <Stack isFlexible gap="none">
        <Text
          variant="overline"
          color="primary"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {overline}
        </Text>
        <Text
          role="heading"
          variant="titleLarge"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
      </Stack>
    </HeaderBar>
  );
}
