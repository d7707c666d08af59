import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoomFormSectionProps } from './useRoomForm';
import { ButtonRow } from '../../components/ButtonRow';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { WALL_TYPES, type WallType } from '../../domain/room';

export function WallTypeRow({ control }: RoomFormSectionProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'wallType' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectWallType(wallType: WallType): void {
    field.onChange(wallType);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ButtonRow
        icon="wall"
        title={t('editor.walls')}
        subtitle={t('editor.wallsHint')}
        value={t(`wallTypes.${field.value}.title`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('editor.walls')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup role="radiogroup">
            {WALL_TYPES.map((wallType) => (
              <RadioRow
                key={wallType}
                title={t(`wallTypes.${wallType}.title`)}
                subtitle={t(`wallTypes.${wallType}.hint`)}
                isSelected={wallType === field.value}
                onPress={() => selectWallType(wallType)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
