import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { HighlightCard } from '@/components/HighlightCard';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheets } from '@/state/useSheets';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { useSessionHighlights } from './useSessionHighlights';

interface SavedHighlightsButtonProps {
  onEditHighlight(highlightId: string): void;
}

/** The "N saved" badge. It opens the only highlight, or a list to choose from. */
export function SavedHighlightsButton({ onEditHighlight }: SavedHighlightsButtonProps) {
  const { t } = useTranslation();
  const { openSheet, closeSheet } = useSheets();
  const highlights = useSessionHighlights();
  const [firstHighlight] = highlights;
  if (!firstHighlight) return null;

  const label = t('result.savedCount', { count: highlights.length });

  function openList() {
    openSheet(
      'savedHighlights',
      <Sheet title={t('result.savedTitle')}>
        {highlights.map((highlight) => (
          <HighlightCard
            key={highlight.id}
            highlight={highlight}
            onPress={() => {
              closeSheet('savedHighlights');
              onEditHighlight(highlight.id);
            }}
          />
        ))}
      </Sheet>,
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={highlights.length === 1 ? () => onEditHighlight(firstHighlight.id) : openList}
      style={({ pressed }) => [styles.button, pressed && surfaces.dimmed]}
      testID="saved-count-button"
    >
      <Badge label={label} color="accent" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
