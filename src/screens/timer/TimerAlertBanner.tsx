import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

/** Says why the timer alert will not come or may be late, and offers the remedy. */
export function TimerAlertBanner(): ReactNode {
  const { t } = useTranslation();
  const { enableNotifications, openExactAlarmSettings, rescheduleTimerAlerts } = useActions();
  const { runTask } = useTask();
  const alertStatus = useAppState((state) => state.timerAlertStatus);
  const shouldOfferExactAlarm = useAppState(
    (state) => state.hasExactAlarmSetting && !state.isExactAlarmOffered,
  );

  if (alertStatus !== 'scheduled') {
    const action =
      alertStatus === 'failed'
        ? { label: t('common.retry'), onPress: () => runTask(rescheduleTimerAlerts) }
        : { label: t('notifications.turnOn'), onPress: () => runTask(enableNotifications) };
    return (
      <Banner
        icon="bell-off-outline"
        title={t('timer.noAlertTitle')}
        message={t(alertStatus === 'failed' ? 'timer.alertFailedMessage' : 'timer.noAlertMessage')}
        action={action}
      />
    );
  }
  if (!shouldOfferExactAlarm) return null;
  return (
    <Banner
      tone="primary"
      icon="alarm"
      title={t('notifications.exactAlarmTitle')}
      message={t('notifications.exactAlarmMessage')}
      action={{
        label: t('notifications.exactAlarmAction'),
        onPress: () => runTask(openExactAlarmSettings),
      }}
    />
  );
}
