import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuietHoursRow } from './QuietHoursRow';
import { useSettings } from './useSettings';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SliderRow } from '../../components/SliderRow';
import { SwitchRow } from '../../components/SwitchRow';
import { getHomeLocation } from '../../domain/location';
import { COOLDOWN_MIN_RANGE, MAX_PER_DAY_RANGE } from '../../domain/settings';
import { formatMinutes } from '../../i18n/timeFormatter';
import { useStackNavigation } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

const COOLDOWN_STEP_MIN = 15;

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openExactAlarmSettings } = useActions();
  const { runTask } = useTask();
  const { settings, saveSettings } = useSettings();
  const hasExactAlarmSetting = useAppState((state) => state.hasExactAlarmSetting);
  const hasLocation = getHomeLocation(settings) !== null;

  function changeDaylightOnly(daylightOnly: boolean): void {
    saveSettings({ daylightOnly });
    if (daylightOnly && !hasLocation) navigation.navigate('Location');
  }

  return (
    <Section title={t('settings.tips')}>
      <RowGroup>
        <SwitchRow
          icon="white-balance-sunny"
          title={t('settings.daylightOnly')}
          subtitle={t(
            settings.daylightOnly && !hasLocation
              ? 'settings.daylightNeedsLocation'
              : 'settings.daylightOnlyHint',
          )}
          isOn={settings.daylightOnly}
          onChange={changeDaylightOnly}
        />
        <QuietHoursRow />
        <SliderRow
          label={t('settings.maxPerDay')}
          range={MAX_PER_DAY_RANGE}
          value={settings.maxPerDay}
          valueText={String(settings.maxPerDay)}
          onChange={(maxPerDay) => saveSettings({ maxPerDay })}
        />
        <SliderRow
          label={t('settings.cooldown')}
          range={COOLDOWN_MIN_RANGE}
          step={COOLDOWN_STEP_MIN}
          value={settings.cooldownMin}
          valueText={formatMinutes(settings.cooldownMin)}
          onChange={(cooldownMin) => saveSettings({ cooldownMin })}
        />
        {hasExactAlarmSetting && (
          <ButtonRow
            icon="alarm"
            title={t('notifications.exactAlarmTitle')}
            subtitle={t('notifications.exactAlarmMessage')}
            onPress={() => runTask(openExactAlarmSettings)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
