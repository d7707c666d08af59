import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MoldRiskCard } from './MoldRiskCard';
import { MoldRiskSheet } from './MoldRiskSheet';
import { QueryResult } from '../../components/QueryResult';
import { Section } from '../../components/Section';
import type { RoomState } from '../../domain/homeState';
import { useActions } from '../../store/StoreProvider';
import { useQuery } from '../../store/useQuery';

interface MoldRiskSectionProps {
  roomState: RoomState;
}

export function MoldRiskSection({ roomState }: MoldRiskSectionProps): ReactNode {
  const { t } = useTranslation();
  const { loadMoldRisks } = useActions();
  const query = useQuery(useCallback(() => loadMoldRisks([roomState]), [loadMoldRisks, roomState]));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const roomId = roomState.room.id;
  return (
    <Section title={t('mold.title')}>
      <QueryResult query={query} placeholderHeight={140}>
        {({ [roomId]: risk }) =>
          risk && <MoldRiskCard risk={risk} onPress={() => setIsSheetOpen(true)} />
        }
      </QueryResult>
      {isSheetOpen && <MoldRiskSheet roomId={roomId} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
