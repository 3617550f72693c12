import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  TextInput,
  type AppStateStatus,
} from 'react-native';

import { runAndSettle } from './time';

/** The native command that moves a text input's selection. React Native's mock lacks it. */
export const setNativeSelection = jest.fn();

function subscribeToEvent<Value>(eventName: string, listener: (value: Value) => void) {
  return DeviceEventEmitter.addListener(`system:${eventName}`, listener);
}

function emitEvent(eventName: string, value: unknown) {
  return runAndSettle(() => DeviceEventEmitter.emit(`system:${eventName}`, value));
}

/** Connects React Native's inert mocks of the operating system to the functions below. */
export function resetSystem() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation(subscribeToEvent);
  jest.mocked(AccessibilityInfo.addEventListener).mockImplementation(subscribeToEvent);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  TextInput.prototype.setSelection = setNativeSelection.mockClear();
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await emitEvent('change', status);
}

export async function leaveAndReturnToApp() {
  await setAppState('background');
  await setAppState('active');
}

export async function setReduceMotion(isEnabled: boolean) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isEnabled);
  await emitEvent('reduceMotionChanged', isEnabled);
}

export function listAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

export function pressAndroidBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
