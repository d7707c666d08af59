import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';

interface ErrorScreenProps {
  kind: keyof typeof ERROR_ICONS;
  onRetry: () => void;
}

const ERROR_ICONS = {
  failed: 'database-alert-outline',
  newerSchema: 'cellphone-arrow-down',
  render: 'alert-circle-outline',
} as const;

export function ErrorScreen({ kind, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasTopInset>
      <ScreenContent isCentered>
        <EmptyState
          graphic={<IconDisc icon={ERROR_ICONS[kind]} tone="warning" />}
          title={t(`errors.${kind}.title`)}
          message={t(`errors.${kind}.message`)}
        />
      </ScreenContent>
      <ScreenFooter isTransparent>
        <Button label={t('common.retry')} onPress={onRetry} />
      </ScreenFooter>
    </Screen>
  );
}
