import type { IconName } from '../../components/Icon';
import type { RoomType } from '../../domain/room';

export const ROOM_TYPE_ICONS: Record<RoomType, IconName> = {
  living: 'sofa-outline',
  bedroom: 'bed-outline',
  kids: 'teddy-bear',
  office: 'desk',
  kitchen: 'stove',
  bathroom: 'bathtub-outline',
  other: 'door',
};
