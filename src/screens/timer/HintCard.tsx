import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/colors';

interface HintCardProps {
  icon: IconName;
  tone?: Tone;
  message: string;
}

export function HintCard({ icon, tone, message }: HintCardProps): ReactNode {
  return (
    <Card>
      <Stack isRow>
        <IconTile icon={icon} tone={tone} />
        <Text>{message}</Text>
      </Stack>
    </Card>
  );
}
