import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme/colors';

const SWEEP_DURATION_MS = 1800;
const TRAIL_HEIGHT = 64;

/** The caller follows the live reduce motion setting, so Reanimated's launch value is ignored. */
export function SweepLine() {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    const reduceMotion = ReduceMotion.Never;
    const config = { duration: SWEEP_DURATION_MS, easing: Easing.linear, reduceMotion };
    offset.set(withRepeat(withTiming(height, config), -1, false, undefined, reduceMotion));
  }, [offset, height]);

  return (
    <Animated.View style={[styles.line, sweepStyle]} testID="sweep-line">
      <Svg width="100%" height={TRAIL_HEIGHT}>
        <Defs>
          <LinearGradient id="trail" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.3} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#trail)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -TRAIL_HEIGHT,
    left: 0,
    right: 0,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
});
