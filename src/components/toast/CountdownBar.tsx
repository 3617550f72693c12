import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { ToastMessage } from '@/state/messageStore';
import { colors } from '@/theme/colors';

/** Drains over `durationMs`, and starts again for each new `toast`. */
export function CountdownBar({ toast, durationMs }: { toast: ToastMessage; durationMs: number }) {
  const fraction = useSharedValue(1);
  const drainStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));

  useEffect(() => {
    fraction.set(1);
    fraction.set(
      // The bar is information: with reduced motion it must not jump to empty.
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [fraction, toast, durationMs]);

  return <Animated.View style={[styles.bar, drainStyle]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
    transformOrigin: 'left',
  },
});
