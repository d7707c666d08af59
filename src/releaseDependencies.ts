import { randomUUID } from 'expo-crypto';

import { createDatabase } from './database/database';
import { createCachingConnection } from './database/statementCache';
import { I18N_BY_LANGUAGE } from './i18n/i18n';
import { systemClock } from './platform/clock';
import { asyncStorageFlagStore } from './platform/expo/asyncStorageFlagStore';
import { openExpoConnection } from './platform/expo/expoConnection';
import { getDeviceLocale } from './platform/expo/expoDeviceLocale';
import { expoHaptics } from './platform/expo/expoHaptics';
import { expoLocationSource } from './platform/expo/expoLocationSource';
import { createExpoNotifier, type NotifierLabels } from './platform/expo/expoNotifier';
import { nativeSystemSettings } from './platform/expo/nativeSystemSettings';
import { secureCredentialStore } from './platform/expo/secureCredentialStore';
import { createHomeAssistant } from './platform/homeAssistant/homeAssistant';
import { consoleLogger } from './platform/logger';
import type { SmartHome } from './platform/smartHome';
import type { Dependencies } from './services/dependencies';

export function createReleaseDependencies(): Dependencies {
  return {
    database: createDatabase(async () => createCachingConnection(await openExpoConnection())),
    flagStore: asyncStorageFlagStore,
    clock: systemClock,
    logger: consoleLogger,
    notifier: createExpoNotifier(systemClock, getNotifierLabels),
    smartHome: createReleaseSmartHome(),
    weatherSource: null,
    locationSource: expoLocationSource,
    haptics: expoHaptics,
    systemSettings: nativeSystemSettings,
    createId: randomUUID,
    getDeviceLocale,
  };
}

export function createReleaseSmartHome(): SmartHome {
  return createHomeAssistant(secureCredentialStore, systemClock);
}

function getNotifierLabels(): NotifierLabels {
  const { t } = I18N_BY_LANGUAGE[getDeviceLocale().language];
  return {
    recommendationChannel: t('notifications.recommendationChannel'),
    timerChannel: t('notifications.timerChannel'),
    startAction: t('roomDetail.start'),
    snoozeAction: t('roomDetail.snooze'),
  };
}
