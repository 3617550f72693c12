import { getDeviceState, subscribeToDeviceState } from '../deviceState';

/** On a phone, the permission and the locale change while the app is not in the foreground. */
export function emitForegroundOnSettingsChange(): void {
  let previousState = getDeviceState();
  const unsubscribe = subscribeToDeviceState(() => {
    const state = getDeviceState();
    const hasChanged =
      state.permission !== previousState.permission || state.locale !== previousState.locale;
    previousState = state;
    // react-native-web reports this event as an AppState change to `active`.
    if (hasChanged) document.dispatchEvent(new Event('visibilitychange'));
  });
  // The subscription is on the outer page, which outlives the iframe.
  window.addEventListener('pagehide', unsubscribe);
}
