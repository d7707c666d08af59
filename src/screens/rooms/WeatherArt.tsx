import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Cloud } from '../../components/illustrations/Cloud';
import type { OutdoorSnapshot } from '../../domain/outdoor';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';

interface WeatherArtProps {
  /** With null, only the background circles are drawn. */
  outdoor: OutdoorSnapshot | null;
}

const DAY_SCENE = (
  <>
    <Circle cx="92" cy="52" r="24" fill="#FDBA74" />
    <Cloud transform="translate(46 62) scale(1.35)" />
  </>
);

const NIGHT_SCENE = (
  <>
    <Path d="M92 28a25 25 0 1 0 24 31 20 20 0 0 1-24-31Z" fill="#FEF3C7" />
    <Circle cx="112" cy="34" r="2.5" fill="#FEF3C7" />
    <Circle cx="50" cy="38" r="2" fill="#FEF3C7" />
    <Cloud transform="translate(46 68) scale(1.05)" />
  </>
);

const RAIN_SCENE = (
  <>
    <Cloud transform="translate(52 42) scale(1.5)" />
    <Path
      d="M62 81l-4 10M80 81l-4 10M98 81l-4 10"
      stroke="#7DD3FC"
      strokeWidth="5"
      strokeLinecap="round"
    />
  </>
);

/** Without a location, the app cannot tell day from night. */
const NEUTRAL_SCENE = (
  <>
    <Cloud transform="translate(52 44) scale(1.5)" />
    <Path d="M50 84h40M68 94h34" stroke="#5EEAD4" strokeWidth="5" strokeLinecap="round" />
  </>
);

export function WeatherArt({ outdoor }: WeatherArtProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useLayout();
  const size = isNarrow ? 120 : 140;
  return (
    <View aria-hidden style={styles.art}>
      <Svg width={size} height={size} viewBox="0 0 140 140">
        <Circle cx="80" cy="58" r="70" fill={colors.heroOverlay} />
        <Circle cx="80" cy="58" r="48" fill={colors.heroOverlay} />
        {outdoor && !hasLargeText && selectScene(outdoor)}
      </Svg>
    </View>
  );
}

function selectScene({ precipMm, isDay }: OutdoorSnapshot): ReactNode {
  if (precipMm !== null && precipMm > 0) return RAIN_SCENE;
  if (isDay === null) return NEUTRAL_SCENE;
  return isDay ? DAY_SCENE : NIGHT_SCENE;
}

const styles = StyleSheet.create({
  art: { position: 'absolute', top: 0, right: 0 },
});
