import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenteredMessage } from '../../components/CenteredMessage';
import type { IllustrationProps } from '../../components/illustrations/IllustrationFrame';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { clampToRange } from '../../domain/numbers';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';

export interface StepProps {
  /** Step 0 explains the purpose, and has no counter. */
  stepIndex: number;
  stepCount: number;
  onNext: () => void;
}

interface OnboardingPageProps extends StepProps {
  Illustration: ComponentType<IllustrationProps>;
  overline: string;
  title: string;
  message: string;
  /** The outcome of the step's request. */
  result?: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

/** The heights that the illustration must leave for the rest of the page. */
const PAGE_CHROME_HEIGHT = 440;
const RESULT_HEIGHT = 130;
const ILLUSTRATION_SIZE_RANGE = { min: 96, max: 300 };

export function OnboardingPage({
  stepIndex,
  stepCount,
  onNext,
  Illustration,
  result,
  children,
  ...texts
}: OnboardingPageProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const freeHeight = safeHeight - PAGE_CHROME_HEIGHT - (result ? RESULT_HEIGHT : 0);
  useAnnouncement(texts.title);

  return (
    <Screen hasTopInset>
      <Stack isRow style={styles.header}>
        {stepIndex > 0 && (
          <>
            <Text variant="overline" color="textSecondary">
              {t('onboarding.step', { step: stepIndex, total: stepCount - 1 })}
            </Text>
            <TextButton label={t('onboarding.skip')} color="textSecondary" onPress={onNext} />
          </>
        )}
      </Stack>
      <ScreenContent>
        {!hasLargeText && <Illustration size={clampToRange(freeHeight, ILLUSTRATION_SIZE_RANGE)} />}
        <CenteredMessage titleVariant={isNarrow ? 'titleLarge' : 'headline'} {...texts} />
        {result}
      </ScreenContent>
      <ScreenFooter isTransparent>
        <Stack aria-hidden isRow gap="sm" style={styles.dots}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index === stepIndex
                  ? { width: 28, backgroundColor: colors.primary }
                  : { backgroundColor: colors.border },
              ]}
            />
          ))}
        </Stack>
        {children}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    justifyContent: 'space-between',
  },
  dots: { justifyContent: 'center', marginBottom: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
