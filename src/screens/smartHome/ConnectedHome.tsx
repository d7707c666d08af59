import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoundSensors } from './FoundSensors';
import { ResyncRow } from './ResyncRow';
import { SensorPairPicker } from './SensorPairPicker';
import { SyncFailureBanner } from './SyncFailureBanner';
import { useSyncCaption } from './useSyncCaption';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenContent } from '../../components/ScreenContent';
import { Section } from '../../components/Section';
import { useConfirmation } from '../../components/useConfirmation';
import { useStackNavigation } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useQuery } from '../../store/useQuery';
import { useTask } from '../../store/useTask';

export function ConnectedHome(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { disconnectSmartHome, linkOutdoorSensors, loadHubAddress } = useActions();
  const { confirmAction } = useConfirmation();
  const { runTask } = useTask();
  const { data: hubAddress } = useQuery(loadHubAddress);
  const syncCaption = useSyncCaption();
  const syncFailure = useAppState((state) => state.syncFailure);
  const outdoorSensors = useAppState((state) => state.smartHome.outdoorSensors);
  const requiresCredentials = useAppState((state) => state.requiresHubCredentials);

  function confirmDisconnection(): void {
    confirmAction({
      title: t('smartHome.disconnectTitle'),
      message: t('smartHome.disconnectMessage'),
      confirmLabel: t('smartHome.disconnect'),
      onConfirm: () => runTask(disconnectSmartHome),
    });
  }

  return (
    <ScreenContent hasBottomInset>
      {syncFailure && <SyncFailureBanner status={syncFailure} />}
      <RowGroup>
        <ListRow
          icon="home-automation"
          tone={syncFailure ? 'warning' : 'primary'}
          title={t(syncFailure ? 'smartHome.notUpdating' : 'smartHome.connected')}
          subtitle={syncCaption}
        />
        <ResyncRow />
        {requiresCredentials && (
          <ButtonRow
            icon="key-outline"
            title={t('smartHome.reconnect')}
            subtitle={hubAddress ?? undefined}
            onPress={() => navigation.navigate('HubConnection')}
          />
        )}
      </RowGroup>
      <Section title={t('settings.outdoorSensors')}>
        <SensorPairPicker
          placement="outdoor"
          sensors={outdoorSensors}
          onChange={(sensors) => runTask(() => linkOutdoorSensors(sensors))}
        />
      </Section>
      <FoundSensors />
      <Button
        variant="danger"
        icon="link-off"
        label={t('smartHome.disconnect')}
        onPress={confirmDisconnection}
      />
    </ScreenContent>
  );
}
