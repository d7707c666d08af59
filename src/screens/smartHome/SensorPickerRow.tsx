import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ButtonRow';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { isReadingStale } from '../../domain/reading';
import type { SensorPlacement } from '../../domain/smartHome/sensor';
import type { SensorLink } from '../../domain/smartHome/smartHomeState';
import { joinCaptionParts } from '../../i18n/formatter';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';

interface SensorPickerRowProps {
  characteristic: 'temp' | 'humidity';
  placement: SensorPlacement;
  selectedId: string | null;
  onChange: (accessoryId: string | null) => void;
}

export function SensorPickerRow({
  characteristic,
  placement,
  selectedId,
  onChange,
}: SensorPickerRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRh, formatTemperature } = useFormatter();
  const now = useAppState((state) => state.now);
  const sensorLinks = useAppState((state) => state.smartHome.sensorLinks).filter(
    (link) =>
      link.characteristic === characteristic && (placement === 'outdoor' || !link.isOutdoor),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLink = sensorLinks.find((link) => link.accessoryId === selectedId);
  const isTemperature = characteristic === 'temp';

  function formatLastValue({ lastValue, lastAt }: SensorLink): string {
    if (lastValue === null || lastAt === null || isReadingStale(lastAt, now))
      return t('sensors.noValue');
    return isTemperature ? formatTemperature(lastValue) : formatRh(lastValue);
  }

  function selectSensor(accessoryId: string | null): void {
    onChange(accessoryId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ButtonRow
        icon={isTemperature ? 'thermometer' : 'water-percent'}
        title={t(isTemperature ? 'common.temperature' : 'common.humidity')}
        subtitle={
          selectedLink
            ? joinCaptionParts(selectedLink.name, formatLastValue(selectedLink))
            : t('sensors.notLinked')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t(`sensors.pickTitle.${characteristic}`)}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowGroup role="radiogroup">
            <RadioRow
              title={t('sensors.none')}
              subtitle={t('sensors.noneHint')}
              isSelected={!selectedLink}
              onPress={() => selectSensor(null)}
            />
            {sensorLinks.map((link) => (
              <RadioRow
                key={link.accessoryId}
                title={link.name}
                subtitle={link.homeRoomName ?? undefined}
                value={formatLastValue(link)}
                isSelected={link === selectedLink}
                onPress={() => selectSensor(link.accessoryId)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
