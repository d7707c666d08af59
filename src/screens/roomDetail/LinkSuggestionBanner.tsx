import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { Room } from '../../domain/room';
import { findLinkSuggestion } from '../../domain/smartHome/smartHomeState';
import { useStackNavigation } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useTask } from '../../store/useTask';

interface LinkSuggestionBannerProps {
  room: Room;
}

export function LinkSuggestionBanner({ room }: LinkSuggestionBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { editRoom } = useActions();
  const { runTask } = useTask();
  const sensorLinks = useAppState((state) => state.smartHome.sensorLinks);
  const suggestion = findLinkSuggestion(room, sensorLinks);
  if (!suggestion) return null;

  const { title, message, action } = t(`roomDetail.linkSuggestion.${suggestion.kind}`, {
    returnObjects: true,
  });
  const onPress =
    suggestion.kind === 'link'
      ? () => runTask(() => editRoom(room.id, suggestion.sensors))
      : () => navigation.navigate('RoomEditor', { roomId: room.id });
  return (
    <Banner
      tone="primary"
      icon="access-point"
      title={title}
      message={message}
      action={{ label: action, onPress }}
    />
  );
}
