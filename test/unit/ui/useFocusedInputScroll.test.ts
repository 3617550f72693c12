import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, TextInput } from 'react-native';

import { useFocusedInputScroll } from '@/lib/useFocusedInputScroll';

const INPUT_TOP = 328;

function showKeyboard() {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
}

function renderScrollView() {
  const { scrollRef, contentProps } = renderHook(useFocusedInputScroll).result.current;
  const scrollTo = jest.fn();
  scrollRef.current = { scrollTo };
  contentProps.ref.current = {};
  return { scrollTo, focusInput: contentProps.onFocus };
}

beforeEach(() => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(false);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, INPUT_TOP),
  });
});

test('scrolls to the focused input and its caption when the keyboard appears', () => {
  const { scrollTo, focusInput } = renderScrollView();
  focusInput();

  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 300 }]]);
});

test('scrolls when the focus moves while the keyboard is open', () => {
  const { scrollTo, focusInput } = renderScrollView();
  showKeyboard();

  focusInput();

  expect(scrollTo.mock.calls).toEqual([[{ y: 300 }]]);
});

test('ignores a keyboard that belongs to an input outside its content', () => {
  const { scrollTo } = renderScrollView();

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
