import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Reads a device value again whenever the app leaves or enters the foreground. */
export function useAppStateSnapshot<Value extends string | boolean>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToAppState, getValue);
}

export function useIsForeground(): boolean {
  return useAppStateSnapshot(() => AppState.currentState !== 'background');
}
