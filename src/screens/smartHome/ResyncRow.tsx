import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ButtonRow';
import { getSyncText } from '../../i18n/syncText';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

export function ResyncRow(): ReactNode {
  const { t } = useTranslation();
  const { resyncSmartHome, showToast } = useActions();
  const { isRunning, runTask } = useTask();
  const requiresCredentials = useAppState((state) => state.requiresHubCredentials);

  async function runResync(): Promise<void> {
    const result = await resyncSmartHome();
    if (!result) return;
    showToast({
      kind: result.status === 'synced' ? 'success' : 'info',
      ...getSyncText(result, requiresCredentials, t),
    });
  }

  return (
    <ButtonRow
      icon="sync"
      title={t('smartHome.resync')}
      subtitle={t('smartHome.resyncHint')}
      hasChevron={false}
      isBusy={isRunning}
      onPress={() => runTask(runResync)}
    />
  );
}
