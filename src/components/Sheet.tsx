import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetProvider';
import { Stack } from './Stack';
import { Text } from './Text';
import { useBackPress } from './useBackPress';
import { useConfirmation } from './useConfirmation';
import { useToastDismissal } from './useToastDismissal';
import { RADIUS, SPACING } from '../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface SheetProps {
  title: string;
  overline?: string;
  /** The sheet then ignores swipes and the backdrop, and asks before it closes. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Open while it is mounted. Its owner unmounts it in `onClose`. */
export function Sheet({
  title,
  overline,
  hasUnsavedInput = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { confirmDiscard } = useConfirmation();
  const modalRef = useRef<BottomSheetModal>(null);

  function requestClose(): void {
    if (hasUnsavedInput) confirmDiscard(onClose);
    else onClose();
  }

  useBackPress(requestClose);
  useSheetRegistration();
  useToastDismissal();
  useEffect(() => {
    // A sheet clears only the keyboard of its own fields, and would open behind the screen's.
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);
  // A notification can open another screen, which the sheet must not cover unasked.
  const handleBlur = useEffectEvent(requestClose);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasUnsavedInput ? 'none' : 'close'}
      />
    ),
    [hasUnsavedInput],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustPan"
      enablePanDownToClose={!hasUnsavedInput}
      // Drags on the content belong to its sliders and picker wheels.
      enableContentPanningGesture={false}
      topInset={insets.top + SPACING.lg}
      animationConfigs={SLIDE_ANIMATION}
      onDismiss={onClose}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          gap="lg"
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
        >
          <Stack isRow>
            <Stack isFlexible gap="none">
              {overline !== undefined && (
                <Text variant="overline" color="primary">
                  {overline}
                </Text>
              )}
              <Text
                role="heading"
                variant="titleLarge"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {title}
              </Text>
            </Stack>
            <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
          </Stack>
          {children}
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own background and handle are announced to screen readers, in English.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
  background: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.full,
    alignSelf: 'center',
  },
});
