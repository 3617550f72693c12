import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { SHEET_ANIMATION_MS } from '@/state/sheetStore';
import { colors } from '@/theme/colors';
import { fillParent } from '@/theme/layout';

import { useCurrentSheet } from './SheetContext';

/** The library's backdrop cannot ask before it closes, and its label is not translated. */
export function SheetBackdrop({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { isClosing } = useCurrentSheet();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: SHEET_ANIMATION_MS }));
  }, [opacity, isClosing]);

  return (
    <Pressable role="button" aria-label={t('common.close')} onPress={onPress} style={fillParent}>
      <Animated.View style={[styles.scrim, fadeStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
