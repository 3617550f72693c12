import { Platform, StyleSheet } from 'react-native';

import { colors } from './colors';
import { radii, TOUCH_TARGET_SIZE } from './layout';

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  control: {
    minHeight: TOUCH_TARGET_SIZE,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  /** The pressed state of a row or a card. */
  pressed: { backgroundColor: colors.surfaceRaised },
  /** The pressed state of a button. */
  dimmed: { opacity: 0.75 },
});

/** Replaces the platform's light keyboard and blue selection on every text input. */
export const textInputTheme = {
  keyboardAppearance: 'dark',
  // iOS makes the selection translucent by itself and uses the same color for the handles.
  selectionColor: Platform.OS === 'android' ? colors.nativeSelection : colors.accent,
  selectionHandleColor: colors.accent,
  cursorColor: colors.accent,
  placeholderTextColor: colors.textSecondary,
  underlineColorAndroid: colors.transparent,
} as const;
