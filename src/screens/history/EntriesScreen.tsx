import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryList } from './EntryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { ENTRY_FILTERS, type EntryFilter } from '../../domain/history/historyEntry';
import type { ScreenProps } from '../../navigation/routes';
import { selectRoom } from '../../store/selectors';
import { useAppState } from '../../store/StoreProvider';
import { SPACING } from '../../theme/metrics';

export function EntriesScreen({ route }: ScreenProps<'Entries'>): ReactNode {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const roomName = useAppState((state) => selectRoom(state, roomId)?.room.name ?? '');
  const [filter, setFilter] = useState<EntryFilter>('all');
  return (
    <Screen>
      <StackHeader title={t('entries.title', { room: roomName })} />
      <View style={styles.filter}>
        <SegmentedControl
          label={t('entries.filterLabel')}
          options={ENTRY_FILTERS}
          selectedOption={filter}
          getOptionLabel={(option) => t(`entries.filter.${option}`)}
          onChange={setFilter}
        />
      </View>
      <EntryList key={filter} roomId={roomId} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
