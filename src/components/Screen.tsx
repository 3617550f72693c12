import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { centeredColumn } from '@/theme/layout';

interface ScreenProps {
  children: ReactNode;
  /** Spans the full width and stays above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: ScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    // The window is edge-to-edge, so Android does not resize it for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.content, { paddingTop: insets.top }]}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...centeredColumn, flex: 1 },
});
