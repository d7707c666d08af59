import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createRoomSchema } from './roomSchema';
import { DEFAULT_ROOM_INPUT, type Room, type RoomInput } from '../../domain/room';
import { useAppState } from '../../store/StoreProvider';

export interface RoomFormSectionProps {
  control: Control<RoomInput>;
}

/** `room` is null for a new room. */
export function useRoomForm(room: Room | null): UseFormReturn<RoomInput> {
  const { t } = useTranslation();
  const otherRoomNames = useAppState((state) => state.rooms)
    .filter((other) => other.room.id !== room?.id)
    .map((other) => other.room.name);
  return useForm<RoomInput>({
    resolver: zodResolver(createRoomSchema(otherRoomNames, t)),
    defaultValues: room ?? DEFAULT_ROOM_INPUT,
    mode: 'onChange',
  });
}
