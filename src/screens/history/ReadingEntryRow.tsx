import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useConfirmation } from '../../components/useConfirmation';
import type { Reading } from '../../domain/reading';
import { joinCaptionParts } from '../../i18n/formatter';
import { useFormatter } from '../../store/LocalizationProvider';
import { useTask } from '../../store/useTask';

interface ReadingEntryRowProps {
  reading: Reading;
  onRemove: (reading: Reading) => Promise<void>;
}

export function ReadingEntryRow({ reading, onRemove }: ReadingEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRh, formatTemperature, formatTime } = useFormatter();
  const { confirmAction } = useConfirmation();
  const { runTask } = useTask();
  const isManual = reading.source === 'manual';
  const time = formatTime(reading.takenAt);
  const title = joinCaptionParts(formatTemperature(reading.tempC), formatRh(reading.rh));

  function confirmRemoval(): void {
    confirmAction({
      title: t('entries.deleteTitle'),
      message: joinCaptionParts(title, time),
      confirmLabel: t('common.delete'),
      onConfirm: () => runTask(() => onRemove(reading)),
    });
  }

  return (
    <ListRow
      icon={isManual ? 'pencil-outline' : 'access-point'}
      tone="neutral"
      title={title}
      subtitle={joinCaptionParts(time, t(`reading.source.${reading.source}`))}
      trailing={
        isManual && (
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('entries.deleteReading', { time })}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}
