import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClimateFields } from './ClimateFields';
import { useClimateForm } from './useClimateForm';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isSnapshotStale, OUTDOOR_TEMP_RANGE_C } from '../../domain/outdoor';
import type { Climate } from '../../domain/psychrometrics';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

interface OutdoorReadingSheetProps {
  onClose: () => void;
}

export function OutdoorReadingSheet({ onClose }: OutdoorReadingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { addManualSnapshot, clearManualSnapshot } = useActions();
  const { runTask } = useTask();
  const form = useClimateForm(OUTDOOR_TEMP_RANGE_C);
  const hasManualSnapshot = useAppState(
    ({ outdoor, now }) => outdoor?.source === 'manual' && !isSnapshotStale(outdoor.fetchedAt, now),
  );

  async function saveSnapshot(climate: Climate): Promise<void> {
    await addManualSnapshot(climate);
    onClose();
  }

  async function clearSnapshot(): Promise<void> {
    await clearManualSnapshot();
    onClose();
  }

  function submitForm(): void {
    void runTask(form.handleSubmit(saveSnapshot));
  }

  return (
    <Sheet
      overline={t('outdoor.title')}
      title={t('outdoor.sheetTitle')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <ClimateFields form={form} onSubmit={submitForm} />
      <Text color="textSecondary">{t('outdoor.sheetHint')}</Text>
      <Stack gap="xs">
        <Button label={t('reading.save')} onPress={submitForm} />
        {hasManualSnapshot && (
          <Button
            variant="danger"
            label={t('outdoor.clear')}
            onPress={() => runTask(clearSnapshot)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
