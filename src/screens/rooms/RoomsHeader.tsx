import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';
import { useLocationName } from '../location/useLocationName';

export function RoomsHeader(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const navigation = useStackNavigation();
  const locationName = useLocationName();
  return (
    <HeaderBar>
      <Text
        role="heading"
        variant="overline"
        color="primary"
        allowFontScaling={false}
        style={[styles.wordmark, isNarrow && styles.narrowWordmark]}
      >
        {t('common.appName')}
      </Text>
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <Touchable
        aria-label={
          locationName ? t('location.change', { name: locationName }) : t('location.notSet')
        }
        onPress={() => navigation.navigate('Location')}
        style={styles.location}
      >
        <Icon name="map-marker-outline" size={18} color="primary" />
        <Text variant="bodyBold" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {locationName ?? t('location.notSet')}
        </Text>
        {!isNarrow && <Icon name="chevron-down" size={18} color="textSecondary" />}
      </Touchable>
      <IconButton
        icon="plus"
        label={t('rooms.add')}
        onPress={() => navigation.navigate('RoomEditor')}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontSize: 16, lineHeight: 22, flexShrink: 0 },
  narrowWordmark: { fontSize: 14 },
  divider: { width: 1, height: SPACING.xl },
  location: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
