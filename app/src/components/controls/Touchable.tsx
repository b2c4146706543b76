import { forwardRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

const PRESS_SPRING = { mass: 0.5, damping: 18, stiffness: 420 };

// Reanimated wraps NativeWind here, so NativeWind merges className with plain style values
// and never receives an animated style object.
const AnimatedPressable = Animated.createAnimatedComponent(
  forwardRef<View, PressableProps>(function StyledPressable(props, ref) {
    return <Pressable {...props} ref={ref} />;
  }),
);

/** The base of every control: springs and dims while pressed. Springs obey reduced motion. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled ? 0.45 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
