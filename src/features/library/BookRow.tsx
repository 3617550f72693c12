import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BookCover } from '@/components/BookCover';
import { MarkedText } from '@/components/MarkedText';
import type { BookSummary } from '@/data/LibraryRepository';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

interface BookRowProps {
  book: BookSummary;
  /** The search terms to mark. */
  terms?: string[];
  onOpen(bookId: string): void;
}

export const BookRow = memo(function BookRow({ book, terms = [], onOpen }: BookRowProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const countLabel = t('common.highlightCount', { count: book.highlightCount });
  const dateLabel = formatDay(book.updatedAt);

  return (
    <Pressable
      role="button"
      aria-label={[book.title, book.author, countLabel, dateLabel].filter(Boolean).join(', ')}
      onPress={() => onOpen(book.id)}
      style={({ pressed }) => [styles.row, pressed && surfaces.pressed]}
      testID="book-row"
    >
      <View style={styles.content}>
        <BookCover book={book} width={48} />
        <View style={styles.text}>
          <AppText preset="rowTitle" numberOfLines={2}>
            <MarkedText text={book.title} terms={terms} />
          </AppText>
          {book.author !== '' && (
            <AppText preset="detail" numberOfLines={1}>
              <MarkedText text={book.author} terms={terms} />
            </AppText>
          )}
          <View style={styles.metadata}>
            <AppText preset="metadata">{countLabel}</AppText>
            <AppText preset="metadata">{dateLabel}</AppText>
          </View>
        </View>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.md,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
