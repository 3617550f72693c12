import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { splitSentences } from '@/features/recognition/splitSentences';
import type { TextRange } from '@/lib/TextRange';
import { spacing } from '@/theme/layout';

import { useCaptureState, useCaptureStore } from '../captureStore';
import { SentenceRow } from './SentenceRow';
import { findSavedRanges, toggleSentence } from './sentenceSelection';
import { useSessionHighlights } from './useSessionHighlights';

/** Lets the last sentence scroll clear of a toast. */
const BOTTOM_PADDING = 80;

export function SentenceSelector({ text, initialOffset }: { text: string; initialOffset: number }) {
  const captureStore = useCaptureStore();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(initialOffset === 0);
  const sentences = useMemo(() => splitSentences(text), [text]);
  const initialSentence = sentences.find(({ end }) => end > initialOffset);

  const highlights = useSessionHighlights();
  const passages = useCaptureState((state) => state.savedPassages).filter(({ highlightId }) =>
    highlights.some(({ id }) => id === highlightId),
  );
  const savedRanges = findSavedRanges(text, passages);

  function handlePress(sentence: TextRange) {
    const { selection, setSelection } = captureStore.getState();
    setSelection(toggleSentence(sentences, selection, sentence));
  }

  function scrollOnce(y: number) {
    if (!hasScrolled.current) scrollRef.current?.scrollTo({ y, animated: false });
    hasScrolled.current = true;
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
    >
      {sentences.map((sentence) => (
        <SentenceRow
          key={sentence.start}
          range={sentence}
          text={text.slice(sentence.start, sentence.end)}
          isSaved={savedRanges.some(
            ({ start, end }) => start < sentence.end && sentence.start < end,
          )}
          onPress={() => handlePress(sentence)}
          onLayout={
            sentence === initialSentence
              ? (event) => scrollOnce(event.nativeEvent.layout.y)
              : undefined
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: BOTTOM_PADDING },
});
