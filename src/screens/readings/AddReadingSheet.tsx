import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClimateFields } from './ClimateFields';
import { useClimateForm } from './useClimateForm';
import { Button } from '../../components/Button';
import { DateTimeRow } from '../../components/DateTimeRow';
import { FieldError } from '../../components/form/FieldError';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import type { Climate } from '../../domain/psychrometrics';
import { findTimestampError, INDOOR_TEMP_RANGE_C, RETENTION_DAYS } from '../../domain/reading';
import type { Room } from '../../domain/room';
import type { Timestamp } from '../../domain/time';
import { useFormatter } from '../../store/LocalizationProvider';
import { useActions } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

interface AddReadingSheetProps {
  room: Room;
  onClose: () => void;
}

export function AddReadingSheet({ room, onClose }: AddReadingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { addManualReading, getNow, showToast } = useActions();
  const { runTask } = useTask();
  const form = useClimateForm(INDOOR_TEMP_RANGE_C);
  // null stands for the time of saving.
  const [takenAt, setTakenAt] = useState<Timestamp | null>(null);
  const timestampError = takenAt === null ? null : findTimestampError(takenAt, getNow());

  async function saveReading(climate: Climate): Promise<void> {
    if (timestampError) return;
    await addManualReading(room.id, climate, takenAt ?? getNow());
    // An earlier reading may change nothing that is on the screen.
    if (takenAt !== null) {
      showToast({
        kind: 'success',
        title: t('reading.saved'),
        message: formatDayAndTime(takenAt, getNow()),
      });
    }
    onClose();
  }

  function submitForm(): void {
    void runTask(form.handleSubmit(saveReading));
  }

  return (
    <Sheet
      overline={room.name}
      title={t('reading.add')}
      hasUnsavedInput={form.formState.isDirty || takenAt !== null}
      onClose={onClose}
    >
      <ClimateFields form={form} onSubmit={submitForm} />
      <Stack gap="sm">
        <RowGroup>
          <DateTimeRow
            icon="clock-outline"
            label={t('reading.measured')}
            mode="datetime"
            value={takenAt ?? getNow()}
            valueText={takenAt === null ? t('common.now') : formatDayAndTime(takenAt, getNow())}
            maxValue={getNow()}
            onChange={setTakenAt}
          />
        </RowGroup>
        {timestampError && (
          <FieldError
            fieldLabel={t('reading.measured')}
            message={t(`reading.${timestampError}`, { days: RETENTION_DAYS })}
          />
        )}
      </Stack>
      <Button label={t('reading.save')} onPress={submitForm} />
    </Sheet>
  );
}
