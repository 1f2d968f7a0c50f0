import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TOUCH_TARGET_SIZE } from '@/theme/spacing';

import { useEnvironment } from './environment';

const DOUBLE_TAP_WINDOW_MS = 400;
const RELEASE_DURATION_MS = 160;
const DISABLED_OPACITY = 0.45;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** The name that a screen reader announces. */
  label: string;
  onPress: () => void;
  /** Turns off the double-tap guard, for a stepper. */
  allowsRapidTaps?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a label, press feedback, a 48-point target and a double-tap guard. */
export function Touchable({
  label,
  onPress,
  allowsRapidTaps = false,
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { clock } = useEnvironment();
  const lastPressAtRef = useRef(-Infinity);
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  function handlePress(): void {
    const now = clock.getNow();
    const elapsedMs = now - lastPressAtRef.current;
    const isDoubleTap = elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_WINDOW_MS;
    if (isDoubleTap && !allowsRapidTaps) {
      return;
    }
    lastPressAtRef.current = now;
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: RELEASE_DURATION_MS }))}
      style={[styles.target, style, feedbackStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
});
