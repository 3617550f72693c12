import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { centeredColumn, spacing } from '@/theme/layout';

import { useToastClearance } from './toast/useToastClearance';

interface BottomBarProps {
  children: ReactNode;
  style?: ViewStyle;
  contentStyle?: ViewStyle;
}

/** A bar at the bottom edge that clears the home indicator and that toasts float above. */
export function BottomBar({ children, style, contentStyle }: BottomBarProps) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }, style]}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  content: {
    ...centeredColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
});
