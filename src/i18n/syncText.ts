import type { TFunction } from 'i18next';

import { joinCaptionParts } from './formatter';
import type { SyncResult } from '../domain/smartHome/smartHomeState';

interface SyncText {
  title: string;
  message: string;
}

/** `denied` is a rejected token when the smart home has credentials, otherwise a declined prompt. */
export function getSyncText(
  result: SyncResult,
  requiresCredentials: boolean,
  t: TFunction,
): SyncText {
  if (result.status === 'denied' && !requiresCredentials)
    return t('smartHome.accessDenied', { returnObjects: true });
  if (result.status !== 'synced')
    return t(`smartHome.failure.${result.status}`, { returnObjects: true });

  const { addedRoomCount, addedSensorCount, removedSensorCount } = result.summary;
  const changes = joinCaptionParts(
    addedRoomCount > 0 && t('smartHome.addedRooms', { count: addedRoomCount }),
    addedSensorCount > 0 && t('smartHome.addedSensors', { count: addedSensorCount }),
    removedSensorCount > 0 && t('smartHome.removedSensors', { count: removedSensorCount }),
  );
  return { title: t('smartHome.synced'), message: changes || t('smartHome.noChanges') };
}
