import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { useKeyboardHeight } from '@/lib/useKeyboardHeight';
import type { ToastMessage } from '@/state/messageStore';
import { useStores } from '@/state/stores';
import { fillParent, spacing } from '@/theme/layout';

import { TerminalToast } from './TerminalToast';

const DURATIONS_MS = { brief: 3000, withAction: 5000, error: 8000 };

const TOAST_CONFIG: ToastConfig = {
  terminal: ({ isVisible, props }) => isVisible && <TerminalToast {...props} />,
};

function getDurationMs({ isError, action }: ToastMessage): number {
  if (isError) return DURATIONS_MS.error;
  return action ? DURATIONS_MS.withAction : DURATIONS_MS.brief;
}

/** Shows and announces the store's toast, above the topmost bottom bar and the keyboard. */
export function ToastLayer() {
  const { messageStore, sheetStore } = useStores();
  const insets = useSafeAreaInsets();
  const toast = useStore(messageStore, (state) => state.toast);
  const clearance = useStore(messageStore, (state) => state.clearances.at(-1)?.height ?? 0);
  const keyboardHeight = useKeyboardHeight();
  // Android reports the keyboard's height without the navigation bar below it.
  const navigationBarHeight = Platform.OS === 'android' && keyboardHeight > 0 ? insets.bottom : 0;

  useEffect(() => {
    if (!toast) {
      Toast.hide();
      return;
    }
    const durationMs = getDurationMs(toast);
    const hasOpenSheet = sheetStore.getState().sheets.some((sheet) => !sheet.isClosing);
    Toast.show({
      // A sheet stays open after an error, and its fields must stay readable.
      position: toast.isError && hasOpenSheet ? 'top' : 'bottom',
      props: { toast, durationMs },
      visibilityTime: durationMs,
      onHide: () => {
        const { toast: currentToast, hideToast } = messageStore.getState();
        if (currentToast === toast) hideToast();
      },
    });
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.detail, toast.action?.label].filter(Boolean).join('. '),
    );
  }, [messageStore, sheetStore, toast]);

  return (
    <View style={[styles.layer, { bottom: clearance + keyboardHeight + navigationBarHeight }]}>
      <Toast
        // The default type would stay mounted, invisible, and take touches from the bar below.
        type="terminal"
        config={TOAST_CONFIG}
        topOffset={insets.top + spacing.sm}
        bottomOffset={spacing.md}
        avoidKeyboard={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...fillParent, pointerEvents: 'box-none' },
});
