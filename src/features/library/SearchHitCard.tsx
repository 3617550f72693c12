import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MarkedText } from '@/components/MarkedText';
import { NoteLine } from '@/components/NoteLine';
import type { Highlight } from '@/data/schemas';
import { formatPage } from '@/i18n/formatPage';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { buildSearchExcerpt } from './buildSearchExcerpt';

const EXCERPT_LINE_COUNT = 3;

interface SearchHitCardProps {
  highlight: Highlight;
  bookTitle: string | undefined;
  terms: string[];
  onOpen(highlightId: string): void;
}

export const SearchHitCard = memo(function SearchHitCard(props: SearchHitCardProps) {
  const { highlight, bookTitle, terms, onOpen } = props;
  const { t } = useTranslation();
  const excerpt = buildSearchExcerpt(highlight.text, terms) ?? highlight.text;
  const noteExcerpt = buildSearchExcerpt(highlight.note, terms);
  const pageLabel = formatPage(t, highlight.page);

  return (
    <Pressable
      role="button"
      aria-label={[bookTitle, pageLabel, excerpt, noteExcerpt].filter(Boolean).join(', ')}
      onPress={() => onOpen(highlight.id)}
      style={({ pressed }) => [surfaces.card, styles.card, pressed && surfaces.pressed]}
      testID="search-hit"
    >
      <View style={styles.header}>
        <AppText preset="button" numberOfLines={1} style={styles.title}>
          {bookTitle}
        </AppText>
        {pageLabel && (
          <AppText preset="metadataStrong" color="pageNumberText">
            {pageLabel}
          </AppText>
        )}
      </View>
      <AppText numberOfLines={EXCERPT_LINE_COUNT}>
        <MarkedText text={excerpt} terms={terms} />
      </AppText>
      {noteExcerpt && (
        <NoteLine>
          <MarkedText text={noteExcerpt} terms={terms} />
        </NoteLine>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.sm, padding: 14, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
