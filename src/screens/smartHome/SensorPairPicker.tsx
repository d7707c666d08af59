import type { ReactNode } from 'react';

import { SensorPickerRow } from './SensorPickerRow';
import { RowGroup } from '../../components/RowGroup';
import type { SensorPlacement } from '../../domain/smartHome/sensor';
import type { SensorPair } from '../../domain/smartHome/smartHomeState';

interface SensorPairPickerProps {
  placement: SensorPlacement;
  sensors: SensorPair;
  onChange: (sensors: SensorPair) => void;
}

export function SensorPairPicker({
  placement,
  sensors,
  onChange,
}: SensorPairPickerProps): ReactNode {
  return (
    <RowGroup>
      <SensorPickerRow
        characteristic="temp"
        placement={placement}
        selectedId={sensors.tempSensorId}
        onChange={(tempSensorId) => onChange({ ...sensors, tempSensorId })}
      />
      <SensorPickerRow
        characteristic="humidity"
        placement={placement}
        selectedId={sensors.humSensorId}
        onChange={(humSensorId) => onChange({ ...sensors, humSensorId })}
      />
    </RowGroup>
  );
}
