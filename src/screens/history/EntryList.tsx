import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadingEntryRow } from './ReadingEntryRow';
import { SessionEntryRow } from './SessionEntryRow';
import { useEntryPages } from './useEntryPages';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { LoadErrorBanner } from '../../components/LoadErrorBanner';
import { Section } from '../../components/Section';
import type { EntryFilter, HistoryEntry } from '../../domain/history/historyEntry';
import { useFormatter } from '../../store/LocalizationProvider';
import { useAppState } from '../../store/StoreProvider';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface EntryListProps {
  roomId: string;
  filter: EntryFilter;
}

export function EntryList({ roomId, filter }: EntryListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatter();
  const insets = useSafeAreaInsets();
  const now = useAppState((state) => state.now);
  const { entries, hasFailed, loadNextPage, retryPage, removeReading } = useEntryPages(
    roomId,
    filter,
  );

  /** The entries of one day look like one card, and are still virtualized one by one. */
  function renderEntry(entry: HistoryEntry, index: number): ReactElement {
    const isFirstOfDay = !isOnSameDay(entry, entries?.[index - 1]);
    const isLastOfDay = !isOnSameDay(entry, entries?.[index + 1]);
    return (
      <>
        {isFirstOfDay && <Section title={formatDay(entry.time, now)} />}
        <Card
          style={[
            styles.entry,
            !isFirstOfDay && styles.joinedAbove,
            !isLastOfDay && styles.joinedBelow,
          ]}
        >
          {entry.kind === 'session' ? (
            <SessionEntryRow {...entry} />
          ) : (
            <ReadingEntryRow reading={entry.reading} onRemove={removeReading} />
          )}
        </Card>
      </>
    );
  }

  const loadingIndicator = hasFailed ? undefined : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  );
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => (entry.kind === 'session' ? entry.session.id : entry.reading.id)}
      renderItem={({ item, index }) => renderEntry(item, index)}
      onEndReached={loadNextPage}
      ListEmptyComponent={entries ? NoEntriesState : loadingIndicator}
      ListFooterComponent={hasFailed ? <LoadErrorBanner onRetry={retryPage} /> : undefined}
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}

function NoEntriesState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      graphic={<IconDisc icon="format-list-bulleted" />}
      title={t('entries.emptyTitle')}
      message={t('entries.emptyMessage')}
    >
      <Button variant="outlined" label={t('entries.backToRoom')} onPress={navigation.goBack} />
    </EmptyState>
  );
}

function isOnSameDay(entry: HistoryEntry, neighbor: HistoryEntry | undefined): boolean {
  return neighbor !== undefined && isSameDay(entry.time, neighbor.time);
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 0, marginBottom: SPACING.md },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: {
    marginBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
