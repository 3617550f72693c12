import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import type { TextRange } from '@/lib/TextRange';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { textInputTheme } from '@/theme/surfaces';
import { textPresets } from '@/theme/typography';

import { useCaptureStore } from '../captureStore';

/**
 * On Android `editable={false}` also disables selection. The input stays editable there without a
 * keyboard or a cursor, and Cut and Paste are reverted because `value` does not change.
 */
const READ_ONLY_PROPS =
  Platform.OS === 'android'
    ? { showSoftInputOnFocus: false, cursorColor: colors.transparent }
    : { editable: false };

/** Native selection handles need a text input: `<Text selectable>` reports no range. */
export function DragSelector({ text, initialOffset }: { text: string; initialOffset: number }) {
  const { t } = useTranslation();
  const captureStore = useCaptureStore();
  const inputRef = useRef<TextInput>(null);
  const nativeSelection = useRef<TextRange | null>(null);
  const hasLayout = useRef(false);

  // Removes the handles when a save clears the store's selection.
  useEffect(
    () =>
      captureStore.subscribe(({ selection }) => {
        if (selection || !nativeSelection.current) return;
        const { end } = nativeSelection.current;
        nativeSelection.current = null;
        inputRef.current?.setSelection(end, end);
      }),
    [captureStore],
  );

  /** Android puts the caret after the text and scrolls there. It has the text once laid out. */
  function handleLayout() {
    if (!hasLayout.current) inputRef.current?.setSelection(initialOffset, initialOffset);
    hasLayout.current = true;
  }

  function handleSelectionChange({ start, end }: TextRange) {
    // Android reports a selection that was dragged backwards with `start` after `end`.
    nativeSelection.current =
      start === end ? null : { start: Math.min(start, end), end: Math.max(start, end) };
    captureStore.getState().setSelection(nativeSelection.current);
  }

  return (
    <TextInput
      {...textInputTheme}
      {...READ_ONLY_PROPS}
      ref={inputRef}
      aria-label={t('result.text')}
      value={text}
      onSelectionChange={(event) => handleSelectionChange(event.nativeEvent.selection)}
      onLayout={handleLayout}
      multiline
      autoCorrect={false}
      spellCheck={false}
      style={styles.input}
      testID="recognized-text"
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textPresets.passage,
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
