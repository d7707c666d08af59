import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { HistoryEntry } from '../../domain/history/historyEntry';
import { MINUTE_MS } from '../../domain/time';
import { joinCaptionParts } from '../../i18n/formatter';
import { formatMinutes } from '../../i18n/timeFormatter';
import { useFormatter } from '../../store/LocalizationProvider';

type SessionEntry = Extract<HistoryEntry, { kind: 'session' }>;

export function SessionEntryRow({
  session: { startedAt, endedAt },
  rhBefore,
  rhAfter,
}: SessionEntry): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatRh, formatTime } = useFormatter();
  const rhChangeText =
    rhBefore !== null &&
    rhAfter !== null &&
    t('entries.rhChange', { before: formatNumber(rhBefore), after: formatRh(rhAfter) });
  return (
    <ListRow
      icon="weather-windy"
      title={t('entries.session', { duration: formatMinutes((endedAt - startedAt) / MINUTE_MS) })}
      subtitle={joinCaptionParts(`${formatTime(startedAt)}–${formatTime(endedAt)}`, rhChangeText)}
    />
  );
}
