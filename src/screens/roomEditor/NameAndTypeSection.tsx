import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoomTypePicker } from './RoomTypePicker';
import type { RoomFormSectionProps } from './useRoomForm';
import { FormTextField } from '../../components/form/FormTextField';
import { Section } from '../../components/Section';
import { guessRoomType } from '../../domain/guessRoomType';
import type { RoomType } from '../../domain/room';

interface NameAndTypeSectionProps extends RoomFormSectionProps {
  isNewRoom: boolean;
}

/** A new room's type follows its name until the user selects one. */
export function NameAndTypeSection({ control, isNewRoom }: NameAndTypeSectionProps): ReactNode {
  const { t } = useTranslation();
  const { field: nameField } = useController({ control, name: 'name' });
  const { field: typeField } = useController({ control, name: 'type' });
  const [isTypeSelected, setIsTypeSelected] = useState(!isNewRoom);

  function changeName(name: string): void {
    nameField.onChange(name);
    const guessedType = guessRoomType(name);
    if (!isTypeSelected && guessedType !== 'other') typeField.onChange(guessedType);
  }

  function selectType(type: RoomType): void {
    setIsTypeSelected(true);
    typeField.onChange(type);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        returnKeyType="done"
        onChangeText={changeName}
      />
      <Section title={t('editor.type')}>
        <RoomTypePicker selectedType={typeField.value} onChange={selectType} />
      </Section>
    </>
  );
}
