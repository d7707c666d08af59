import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useTask } from '../../store/useTask';

interface ErrorScreenProps {
  kind: keyof typeof ERROR_ICONS;
  /** A successful retry unmounts the screen. */
  onRetry: () => Promise<void>;
}

const ERROR_ICONS = {
  failed: 'database-alert-outline',
  newerSchema: 'cellphone-arrow-down',
  render: 'alert-circle-outline',
} as const;

export function ErrorScreen({ kind, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isRunning, runTask } = useTask();
  const [hasRetried, setHasRetried] = useState(false);

  async function handleRetry(): Promise<void> {
    await onRetry();
    setHasRetried(true);
  }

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
        {hasRetried && !isRunning && (
          <Banner isAnnounced icon="alert-circle-outline" title={t('errors.retryFailed')} />
        )}
        <Button label={t('common.retry')} isBusy={isRunning} onPress={() => runTask(handleRetry)} />
      </ScreenFooter>
    </Screen>
  );
}
