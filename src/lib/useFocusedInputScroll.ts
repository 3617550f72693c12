import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the caption above the input in view. */
const TOP_MARGIN = 28;

/**
 * Scrolls the focused input to the top while the keyboard is open, which iOS does not do. Give
 * `scrollRef` to the scroll view and `contentProps` to its only child.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const hasFocusWithin = useRef(false);

  function scrollToInput() {
    if (!hasFocusWithin.current || !contentRef.current || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
    );
  }

  const handleKeyboardShow = useEffectEvent(scrollToInput);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  const contentProps = {
    ref: contentRef,
    collapsable: false,
    // Focus events bubble up from the inputs.
    onFocus() {
      hasFocusWithin.current = true;
      scrollToInput();
    },
    onBlur() {
      hasFocusWithin.current = false;
    },
  };

  return { scrollRef, contentProps };
}
