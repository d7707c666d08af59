import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { guessRoomType } from '../../domain/guessRoomType';
import { listHomeRooms } from '../../domain/smartHome/homeRoom';
import type { SensorLink } from '../../domain/smartHome/smartHomeState';
import { useAppState } from '../../store/StoreProvider';
import { ROOM_TYPE_ICONS } from '../rooms/roomTypeIcons';

export function FoundSensors(): ReactNode {
  const { t } = useTranslation();
  const sensorLinks = useAppState((state) => state.smartHome.sensorLinks);
  if (sensorLinks.length === 0) return null;

  const outdoorLinks = sensorLinks.filter((link) => link.isOutdoor);
  const unassignedLinks = sensorLinks.filter((link) => !link.isOutdoor && link.homeRoomId === null);
  return (
    <Section title={t('smartHome.found')}>
      <RowGroup>
        {listHomeRooms(sensorLinks).map(({ id, name, sensorLinks: links }) => (
          <ListRow
            key={id}
            icon={ROOM_TYPE_ICONS[guessRoomType(name)]}
            title={name}
            subtitle={joinNames(links)}
          />
        ))}
        {outdoorLinks.length > 0 && (
          <ListRow
            icon="weather-partly-cloudy"
            title={t('outdoor.title')}
            subtitle={joinNames(outdoorLinks)}
          />
        )}
        {unassignedLinks.length > 0 && (
          <ListRow
            icon="access-point"
            tone="neutral"
            title={t('smartHome.noHomeRoom')}
            subtitle={joinNames(unassignedLinks)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function joinNames(sensorLinks: SensorLink[]): string {
  return [...new Set(sensorLinks.map((link) => link.name))].join(', ');
}
