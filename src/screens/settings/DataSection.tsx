import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import appConfig from '../../../app.json';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useConfirmation } from '../../components/useConfirmation';
import { useStackNavigation } from '../../navigation/routes';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { deleteAllData } = useActions();
  const { confirmAction } = useConfirmation();
  const { isRunning, runTask } = useTask();

  function confirmDeletion(): void {
    confirmAction({
      title: t('settings.deleteTitle'),
      message: t('settings.deleteMessage'),
      confirmLabel: t('settings.deleteConfirm'),
      onConfirm: () => runTask(deleteAllData),
    });
  }

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ButtonRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.version', { version: appConfig.expo.version })}
          onPress={() => navigation.navigate('About')}
        />
        <ButtonRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.deleteAll')}
          hasChevron={false}
          isBusy={isRunning}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </Section>
  );
}
