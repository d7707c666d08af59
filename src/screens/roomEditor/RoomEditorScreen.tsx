import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameAndTypeSection } from './NameAndTypeSection';
import { SensorsSection } from './SensorsSection';
import { TargetHumiditySection } from './TargetHumiditySection';
import { useRoomForm } from './useRoomForm';
import { VentilationSection } from './VentilationSection';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StackHeader } from '../../components/StackHeader';
import { useConfirmation } from '../../components/useConfirmation';
import type { Room, RoomInput } from '../../domain/room';
import type { ScreenProps } from '../../navigation/routes';
import { useUnsavedInputGuard } from '../../navigation/useUnsavedInputGuard';
import { selectRoom } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

export function RoomEditorScreen({ route }: ScreenProps<'RoomEditor'>): ReactNode {
  const { t } = useTranslation();
  const { addRoom, editRoom, removeRoom } = useActions();
  const { confirmAction } = useConfirmation();
  const { runTask } = useTask();
  const storedRoom = useAppState((state) => selectRoom(state, route.params?.roomId)?.room ?? null);
  const [initialRoom] = useState(storedRoom);
  const { control, formState, handleSubmit } = useRoomForm(initialRoom);
  const closeScreen = useUnsavedInputGuard(formState.isDirty);

  async function saveRoom(input: RoomInput): Promise<void> {
    await (initialRoom ? editRoom(initialRoom.id, input) : addRoom(input));
    closeScreen();
  }

  function confirmRemoval({ id, name }: Room): void {
    confirmAction({
      title: t('editor.deleteTitle', { name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => runTask(() => removeRoom(id).then(closeScreen)),
    });
  }

  return (
    <Screen>
      <StackHeader
        exitKind="close"
        title={t(initialRoom ? 'editor.editTitle' : 'editor.addTitle')}
      />
      <ScreenContent>
        <NameAndTypeSection control={control} isNewRoom={!initialRoom} />
        <TargetHumiditySection control={control} />
        <VentilationSection control={control} />
        <SensorsSection control={control} />
        {initialRoom && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('editor.deleteRoom')}
            onPress={() => confirmRemoval(initialRoom)}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('common.save')} onPress={() => runTask(handleSubmit(saveRoom))} />
      </ScreenFooter>
    </Screen>
  );
}
