import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BookCover } from '@/components/BookCover';
import type { Book, Highlight } from '@/data/schemas';
import { spacing } from '@/theme/layout';

/** A longer title is set smaller, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function BookHeading({ book, highlights }: { book: Book; highlights: Highlight[] }) {
  const { t } = useTranslation();
  const captionParts = [t('common.highlightCount', { count: highlights.length })];
  if (highlights.length > 0) {
    const hasPages = highlights.some((highlight) => highlight.page !== null);
    captionParts.push(t(hasPages ? 'bookDetail.pageOrder' : 'bookDetail.newestFirst'));
  }

  return (
    <View style={styles.heading}>
      <BookCover book={book} width={62} />
      <View style={styles.text}>
        <AppText
          preset={book.title.length > MAX_LARGE_TITLE_LENGTH ? 'rowTitle' : 'heading'}
          role="heading"
          numberOfLines={5}
        >
          {book.title}
        </AppText>
        {book.author !== '' && (
          <AppText preset="detail" numberOfLines={2}>
            {book.author}
          </AppText>
        )}
        <AppText preset="caption" style={styles.caption}>
          {captionParts.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  text: { flex: 1, justifyContent: 'center' },
  caption: { marginTop: 6 },
});
