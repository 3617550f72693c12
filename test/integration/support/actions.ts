import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getButton, getField, type Name } from './queries';
import { advanceTime, runAndSettle } from './time';

const DOUBLE_TAP_GAP_MS = 100;

export function pressControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function doubleTapButton(name: Name) {
  const button = getButton(name);
  fireEvent.press(button);
  await advanceTime(DOUBLE_TAP_GAP_MS);
  await runAndSettle(() => fireEvent.press(button));
}

export function openTab(name: string) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Replaces the content of the field with `label`. */
export function typeText(label: Name, text: string) {
  const field = getField(label);
  return runAndSettle(() => fireEvent.changeText(field, text));
}

export function blurField(label: Name) {
  const field = getField(label);
  return runAndSettle(() => fireEvent(field, 'blur', { nativeEvent: {} }));
}

/** Reports a native selection. `fireEvent` drops it for the read-only input that iOS uses. */
export function selectRange(start: number, end: number) {
  const { onSelectionChange } = getField('Recognised text').props;
  return runAndSettle(() => onSelectionChange({ nativeEvent: { selection: { start, end } } }));
}

export function selectText(passage: string) {
  const text: string = getField('Recognised text').props.value;
  const start = text.indexOf(passage);
  if (start < 0) throw new Error(`The recognized text "${text}" does not contain "${passage}".`);
  return selectRange(start, start + passage.length);
}

/** Ends a swipe on the highlight card whose label contains `text`. */
export function swipeHighlight(text: string) {
  const card = getButton(new RegExp(text));
  return runAndSettle(() => fireEvent(card, 'swipeableWillOpen'));
}
