import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdviceCard } from './AdviceCard';
import { CurrentReading } from './CurrentReading';
import { LinkSuggestionBanner } from './LinkSuggestionBanner';
import { RoomActions } from './RoomActions';
import { SessionFooter } from './SessionFooter';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useRouteEntity } from '../../navigation/useRouteEntity';
import { selectRoom } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useQuery } from '../../store/useQuery';
import { HistorySection } from '../history/HistorySection';
import { MoldRiskSection } from '../insights/MoldRiskSection';
import { PatternSection } from '../insights/PatternSection';
import { SessionTracker } from '../timer/SessionTracker';

export function RoomDetailScreen({ navigation, route }: ScreenProps<'RoomDetail'>): ReactNode {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const { loadRoomInsights } = useActions();
  const assessedRoom = useRouteEntity(useAppState((state) => selectRoom(state, roomId)));
  const insights = useQuery(
    useCallback(() => loadRoomInsights(roomId), [loadRoomInsights, roomId]),
  );
  // null follows the suggested length.
  const [selectedMin, setSelectedMin] = useState<number | null>(null);

  if (!assessedRoom) return null;
  const { room, runningSession, suggestedMin } = assessedRoom;
  const plannedMin = selectedMin ?? suggestedMin;
  return (
    <Screen>
      <StackHeader
        title={room.name}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={t('roomDetail.edit')}
            onPress={() => navigation.navigate('RoomEditor', { roomId })}
          />
        }
      />
      <ScreenContent>
        {runningSession ? (
          <SessionTracker roomName={room.name} session={runningSession} />
        ) : (
          <AdviceCard
            assessedRoom={assessedRoom}
            plannedMin={plannedMin}
            airChangesPerHour={insights.data?.airChangeRate.airChangesPerHour ?? null}
          />
        )}
        <LinkSuggestionBanner room={room} />
        <CurrentReading roomState={assessedRoom} />
        <RoomActions roomState={assessedRoom} />
        <HistorySection room={room} />
        <MoldRiskSection roomState={assessedRoom} />
        <PatternSection insights={insights} />
      </ScreenContent>
      <SessionFooter
        assessedRoom={assessedRoom}
        plannedMin={plannedMin}
        onLengthChange={setSelectedMin}
      />
    </Screen>
  );
}
