import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { ROOM_TYPES, type RoomType } from '../../domain/room';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ROOM_TYPE_ICONS } from '../rooms/roomTypeIcons';

interface RoomTypePickerProps {
  selectedType: RoomType;
  onChange: (type: RoomType) => void;
}

export function RoomTypePicker({ selectedType, onChange }: RoomTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Grid role="radiogroup" columnCount={4}>
      {ROOM_TYPES.map((type) => {
        const isSelected = type === selectedType;
        const color = isSelected ? 'primary' : 'text';
        const label = t(`roomTypes.${type}`);
        return (
          <Card
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            isHighlighted={isSelected}
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && { backgroundColor: colors.primaryTint }]}
          >
            <Icon name={ROOM_TYPE_ICONS[type]} size={26} color={color} />
            <Text variant="captionBold" color={color}>
              {label}
            </Text>
          </Card>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: 10 },
});
