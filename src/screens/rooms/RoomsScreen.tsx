import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { OutdoorCard } from './OutdoorCard';
import { RoomRow } from './RoomRow';
import { RoomsHeader } from './RoomsHeader';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EntryTransition } from '../../components/EntryTransition';
import { WindowIllustration } from '../../components/illustrations/WindowIllustration';
import { useNativeControls } from '../../components/NativeControlsContext';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { sortRoomsByUrgency } from '../../domain/recommendations/assessment';
import { useStackNavigation } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useQuery } from '../../store/useQuery';
import { useTask } from '../../store/useTask';
import { SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';
import { OutdoorReadingSheet } from '../readings/OutdoorReadingSheet';
import { SyncFailureBanner } from '../smartHome/SyncFailureBanner';
import { SessionTracker } from '../timer/SessionTracker';

export function RoomsScreen(): ReactNode {
  const { colors } = useTheme();
  const { RefreshControl } = useNativeControls();
  const { loadMoldRisks, refreshSources } = useActions();
  const { isRunning: isRefreshing, runTask } = useTask();
  const rooms = useAppState((state) => state.rooms);
  const moldRisks = useQuery(useCallback(() => loadMoldRisks(rooms), [loadMoldRisks, rooms]));

  return (
    <Screen>
      <RoomsHeader />
      <FlatList
        data={sortRoomsByUrgency(rooms)}
        keyExtractor={({ room }) => room.id}
        renderItem={({ item }) => (
          <EntryTransition style={styles.row}>
            <RoomRow assessedRoom={item} moldRiskLevel={moldRisks.data?.[item.room.id]?.level} />
          </EntryTransition>
        )}
        ListHeaderComponent={HomeOverview}
        ListEmptyComponent={NoRoomsState}
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => runTask(refreshSources)}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        }
      />
    </Screen>
  );
}

function HomeOverview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const rooms = useAppState((state) => state.rooms);
  const isAccessDenied = useAppState((state) => state.syncFailure === 'denied');
  const [isOutdoorSheetOpen, setIsOutdoorSheetOpen] = useState(false);
  const urgentCount = rooms.filter((room) => room.needsVentilation).length;

  return (
    <EntryTransition style={styles.overview}>
      {rooms.map(
        ({ room, runningSession }) =>
          runningSession && (
            <SessionTracker key={room.id} roomName={room.name} session={runningSession} />
          ),
      )}
      {isAccessDenied && (
        <SyncFailureBanner
          status="denied"
          action={{ label: t('smartHome.review'), onPress: () => navigation.navigate('SmartHome') }}
        />
      )}
      <OutdoorCard onEnterReading={() => setIsOutdoorSheetOpen(true)} />
      {rooms.length > 0 && (
        <Section
          title={t('rooms.title')}
          detail={urgentCount > 0 ? t('rooms.needAir', { count: urgentCount }) : undefined}
        />
      )}
      {isOutdoorSheetOpen && <OutdoorReadingSheet onClose={() => setIsOutdoorSheetOpen(false)} />}
    </EntryTransition>
  );
}

function NoRoomsState(): ReactNode {
  const { isShort } = useLayout();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      graphic={!isShort && <WindowIllustration size={168} />}
      title={t('rooms.emptyTitle')}
      message={t('rooms.emptyMessage')}
    >
      <Button
        icon="plus"
        label={t('rooms.addFirst')}
        onPress={() => navigation.navigate('RoomEditor')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.lg },
  overview: { gap: SPACING.md },
  row: { marginBottom: SPACING.md },
});
