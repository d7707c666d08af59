import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Confetti } from './Confetti';
import { EntryTransition } from './EntryTransition';
import { IconDisc } from './IconDisc';
import { Medal } from './Medal';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { SECOND_MS } from '../domain/time';
import type { Toast } from '../store/appState';
import { useActions, useAppState } from '../store/StoreProvider';
import { RADIUS, SPACING } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { useTheme } from '../theme/useTheme';

const TOAST_DURATION_MS = 6 * SECOND_MS;
const GRAPHIC_SIZE = 44;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

const TOAST_GRAPHICS: Record<Toast['kind'], ReactNode> = {
  success: <IconDisc icon="check" size={GRAPHIC_SIZE} />,
  info: <IconDisc icon="information-outline" tone="warning" size={GRAPHIC_SIZE} />,
  error: <IconDisc icon="alert-circle-outline" tone="danger" size={GRAPHIC_SIZE} />,
  streak: <Medal icon="fire" size={GRAPHIC_SIZE} />,
  unlock: (
    <View>
      <Confetti />
      <Medal icon="trophy" size={GRAPHIC_SIZE} />
    </View>
  ),
};

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const { hideToast } = useActions();
  const toast = useAppState((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message}`);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  // An error can occur while the keyboard covers the bottom of the screen.
  const position =
    toast.kind === 'error'
      ? { top: insets.top + SPACING.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <EntryTransition
      key={toast.title}
      style={[styles.toast, position, { backgroundColor: colors.toast }]}
    >
      {!hasLargeText && TOAST_GRAPHICS[toast.kind]}
      <Stack accessible role="alert" isFlexible gap="none">
        <Text variant={isNarrow ? 'bodyBold' : 'titleSmall'} color="onHero">
          {toast.title}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'body'} color="onHero">
          {toast.message}
        </Text>
      </Stack>
      <TextButton
        label={toast.action?.label ?? t('common.ok')}
        color="onHeroLink"
        onPress={() => {
          hideToast();
          toast.action?.onPress();
        }}
      />
    </EntryTransition>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: '0 8px 24px rgba(2, 6, 23, 0.3)',
  },
});
