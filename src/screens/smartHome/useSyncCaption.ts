import { useTranslation } from 'react-i18next';

import { joinCaptionParts } from '../../i18n/formatter';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';

/** For example "4 sensors · synced 2 min ago". */
export function useSyncCaption(): string {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useAppState((state) => state.now);
  const { syncedAt, sensorLinks } = useAppState((state) => state.smartHome);
  if (syncedAt === null) return t('smartHome.notConnected');
  const count = new Set(sensorLinks.map((link) => link.accessoryId)).size;
  return joinCaptionParts(
    t('smartHome.sensorCount', { count }),
    t('smartHome.syncedAge', { age: formatAge(syncedAt, now) }),
  );
}
