import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useIsMotionReduced } from '@/lib/useIsMotionReduced';
import { colors } from '@/theme/colors';

const BLINK_PHASE_MS = 530;

/**
 * The last character of a terminal message, so that it wraps with the last word. Nested text has
 * no native view to animate, which is why state drives the blink.
 */
export function Cursor() {
  const isMotionReduced = useIsMotionReduced();
  const [isOffPhase, setIsOffPhase] = useState(false);

  useEffect(() => {
    if (isMotionReduced) return;
    const timer = setInterval(() => setIsOffPhase((value) => !value), BLINK_PHASE_MS);
    return () => clearInterval(timer);
  }, [isMotionReduced]);

  return <Text style={isOffPhase && !isMotionReduced && styles.hidden}>_</Text>;
}

const styles = StyleSheet.create({
  hidden: { color: colors.transparent, textShadowColor: colors.transparent, textShadowRadius: 1 },
});
