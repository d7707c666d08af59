import type { ReactNode } from 'react';

import { BAR_MAX_FONT_SCALE, HeaderBar } from './HeaderBar';
import { Stack } from './Stack';
import { Text } from './Text';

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
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {overline}
        </Text>
        <Text
          role="heading"
          variant="titleLarge"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
      </Stack>
    </HeaderBar>
  );
}
