import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FloorAreaSheet } from './FloorAreaSheet';
import type { RoomFormSectionProps } from './useRoomForm';
import { ButtonRow } from '../../components/ButtonRow';
import { DEFAULT_FLOOR_AREA_M2 } from '../../domain/room';
import { useFormatter } from '../../store/LocalizationProvider';

export function FloorAreaRow({ control }: RoomFormSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();
  const { field } = useController({ control, name: 'floorAreaM2' });
  const defaultAreaM2 = DEFAULT_FLOOR_AREA_M2[useWatch({ control, name: 'type' })];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const areaM2 = field.value ?? defaultAreaM2;
  const fractionDigits = Number.isInteger(areaM2) ? 0 : 1;
  return (
    <>
      <ButtonRow
        icon="floor-plan"
        title={t('editor.floorArea')}
        subtitle={t('editor.floorAreaHint')}
        value={formatQuantity(areaM2, 'm²', fractionDigits)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FloorAreaSheet
          initialText={field.value === null ? '' : formatNumber(areaM2, fractionDigits)}
          placeholder={formatNumber(defaultAreaM2)}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
