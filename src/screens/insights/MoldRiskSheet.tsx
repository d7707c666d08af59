import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CRITICAL_SURFACE_RH } from '../../domain/insights/moldRisk';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter } from '../../store/LocalizationProvider';

interface MoldRiskSheetProps {
  roomId: string;
  onClose: () => void;
}

const REMEDIES = [
  { key: 'heat', icon: 'radiator' },
  { key: 'furniture', icon: 'wardrobe-outline' },
  { key: 'moisture', icon: 'door-closed' },
] as const;

export function MoldRiskSheet({ roomId, onClose }: MoldRiskSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRh } = useFormatter();
  const navigation = useStackNavigation();
  return (
    <Sheet overline={t('mold.title')} title={t('mold.explain')} onClose={onClose}>
      <Stack gap="xs">
        <Text variant="bodyBold">{t('mold.methodTitle')}</Text>
        <Text color="textSecondary">{t('mold.method', { rh: formatRh(CRITICAL_SURFACE_RH) })}</Text>
        <Section title={t('mold.helpTitle')}>
          <RowGroup>
            {REMEDIES.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`mold.${key}.title`)}
                subtitle={t(`mold.${key}.hint`)}
              />
            ))}
          </RowGroup>
        </Section>
      </Stack>
      <Button
        variant="outlined"
        icon="wall"
        label={t('mold.editWalls')}
        onPress={() => navigation.navigate('RoomEditor', { roomId })}
      />
    </Sheet>
  );
}
