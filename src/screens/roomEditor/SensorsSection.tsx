import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoomFormSectionProps } from './useRoomForm';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { SensorPair } from '../../domain/smartHome/smartHomeState';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreProvider';
import { SensorPairPicker } from '../smartHome/SensorPairPicker';

export function SensorsSection({ control }: RoomFormSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isConnected = useAppState((state) => state.smartHome.isConnected);
  const { field: tempField } = useController({ control, name: 'tempSensorId' });
  const { field: humidityField } = useController({ control, name: 'humSensorId' });

  function changeSensors({ tempSensorId, humSensorId }: SensorPair): void {
    tempField.onChange(tempSensorId);
    humidityField.onChange(humSensorId);
  }

  return (
    <Section title={t('editor.sensors')}>
      {isConnected ? (
        <SensorPairPicker
          placement="indoor"
          sensors={{ tempSensorId: tempField.value, humSensorId: humidityField.value }}
          onChange={changeSensors}
        />
      ) : (
        <RowGroup>
          <ButtonRow
            icon="home-automation"
            title={t('smartHome.connect')}
            subtitle={t('smartHome.connectHint')}
            onPress={() => navigation.navigate('SmartHome')}
          />
        </RowGroup>
      )}
    </Section>
  );
}
