import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useCountdown } from './useCountdown';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { VentilationSession } from '../../domain/sessions/ventilationSession';
import { formatMinutes } from '../../i18n/timeFormatter';
import { SPACING } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';

interface CountdownRingProps {
  session: VentilationSession;
  isEnded: boolean;
}

const FULL_SIZE = 272;
const SMALL_SIZE = 208;
const CENTER = FULL_SIZE / 2;
const RING_WIDTH = 16;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - RING_WIDTH / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function CountdownRing({ session, isEnded }: CountdownRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = useLayout().isShort ? SMALL_SIZE : FULL_SIZE;
  const { remainingText, creditedText, remainingFraction } = useCountdown(session);
  const timeText = isEnded ? creditedText : remainingText;
  const caption = isEnded
    ? t('timer.ofFreshAir')
    : t('timer.ofPlanned', { duration: formatMinutes(session.plannedMin) });

  return (
    <View accessible role="timer" aria-label={`${timeText} ${caption}`} style={styles.ring}>
      <Svg width={size} height={size} viewBox={`0 0 ${FULL_SIZE} ${FULL_SIZE}`}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER - 1.75 * RING_WIDTH} fill={colors.card} />
        <Circle {...RING} stroke={colors.primaryTint} />
        <Circle
          {...RING}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={isEnded ? 0 : CIRCUMFERENCE * (1 - remainingFraction)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        <Icon name={isEnded ? 'check-circle' : 'weather-windy'} size={30} color="primary" />
        <Text
          variant={size === FULL_SIZE && session.plannedMin < 100 ? 'countdown' : 'display'}
          allowFontScaling={false}
          isTabular
        >
          {timeText}
        </Text>
        <Text
          variant="bodyLarge"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', marginBottom: SPACING.sm },
  face: { alignItems: 'center', justifyContent: 'center' },
});
