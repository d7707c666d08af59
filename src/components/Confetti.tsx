import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

const PARTICLE_COUNT = 18;
const DURATION_MS = 1400;

/** One burst from the centre of its parent. Under Reduce Motion it ends before it is visible. */
export function Confetti(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({ index, progress }: ParticleProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = [colors.accentGraphic, colors.onHeroLink, colors.onHeroAccent][index % 3];
  const angleRad = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = index % 2 === 0 ? 96 : 68;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angleRad) * distance * progress.get() },
      { translateY: Math.sin(angleRad) * distance * progress.get() },
      { rotate: `${angleRad + progress.get() * Math.PI}rad` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 10, height: 5, borderRadius: 2 },
});
