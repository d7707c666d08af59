import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** A full-width card or row moves less than a button. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { stiffness: 500, damping: 30, mass: 0.6 };
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.5;

/** The base of every control. It dims when pressed, and shrinks unless Reduce Motion is on. */
export function Touchable({
  onPress,
  isLarge,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const motionScale = isLarge ? 0.985 : 0.96;
  const pressedScale = useReducedMotion() ? 1 : motionScale;
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
