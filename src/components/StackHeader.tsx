import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';

interface StackHeaderProps {
  title: string;
  exitKind?: keyof typeof EXIT_BUTTONS;
  trailing?: ReactNode;
}

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
  minimize: { icon: 'chevron-down', labelKey: 'timer.minimize' },
} as const;

export function StackHeader({ title, exitKind = 'back', trailing }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, labelKey } = EXIT_BUTTONS[exitKind];
  return (
    <HeaderBar>
      <IconButton icon={icon} label={t(labelKey)} onPress={navigation.goBack} />
      <Text
        role="heading"
        variant="titleMedium"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  trailing: { width: MIN_TOUCH_SIZE },
});
