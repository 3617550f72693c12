import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores the second press of a double tap, and every press while `onPress` is pending. */
export function useSinglePress(onPress: () => unknown): () => Promise<void> {
  const isPending = useRef(false);
  const lastPressTime = useRef(-Infinity);

  return async function handlePress() {
    const now = performance.now();
    if (isPending.current || now - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    isPending.current = true;
    lastPressTime.current = now;
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  };
}
