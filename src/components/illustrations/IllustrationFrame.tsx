import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS } from '../../theme/metrics';

export interface IllustrationProps {
  size: number;
}

interface IllustrationFrameProps extends IllustrationProps {
  children: ReactNode;
}

/** A 300 × 300 canvas with the gradient `url(#sky)`. Its colours are the same in both themes. */
export function IllustrationFrame({ size, children }: IllustrationFrameProps): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox="0 0 300 300">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#7DD3FC" />
            <Stop offset="1" stopColor="#FEF3C7" />
          </LinearGradient>
        </Defs>
        <Rect width="300" height="300" fill="#DFF7F4" />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.hero, overflow: 'hidden' },
});
