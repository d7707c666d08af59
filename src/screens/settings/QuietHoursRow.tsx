import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from './useSettings';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DateTimeRow } from '../../components/DateTimeRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getLocalTime, type LocalTime, type Timestamp } from '../../domain/time';
import { useFormatter } from '../../store/LocalizationProvider';

const BOUNDS = [
  { field: 'quietStart', icon: 'weather-night' },
  { field: 'quietEnd', icon: 'weather-sunset-up' },
] as const;

export function QuietHoursRow(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { settings, saveSettings } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rangeText = BOUNDS.map(({ field }) => formatTime(getPickerValue(settings[field]))).join(
    '–',
  );
  return (
    <>
      <ButtonRow
        icon="weather-night"
        title={t('settings.quietHours')}
        value={settings.quietStart === settings.quietEnd ? t('settings.quietOff') : rangeText}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          overline={t('settings.tips')}
          title={t('settings.quietHours')}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowGroup>
            {BOUNDS.map(({ field, icon }) => (
              <DateTimeRow
                key={field}
                icon={icon}
                label={t(`settings.${field}`)}
                mode="time"
                value={getPickerValue(settings[field])}
                valueText={formatTime(getPickerValue(settings[field]))}
                onChange={(time) => saveSettings({ [field]: getLocalTime(time) })}
              />
            ))}
          </RowGroup>
          <Text color="textSecondary">{t('settings.quietHint')}</Text>
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/** Uses a date without a clock change, on which every wall-clock time exists. */
function getPickerValue(time: LocalTime): Timestamp {
  return new Date(`2024-01-15T${time}:00`).getTime();
}
