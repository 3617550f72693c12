import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BookChip, type OpenBookPicker } from '@/components/BookChip';
import { FieldError } from '@/components/FieldError';
import { LabeledControl, LabeledField } from '@/components/LabeledField';
import { NoteField } from '@/components/NoteField';
import { PageInput } from '@/components/PageInput';
import { useBookQuery } from '@/data/queries/books';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import type { HighlightForm } from './useHighlightForm';

const PAGE_FIELD_WIDTH = 100;
/** Of the window's height. The whole field, and so its caret, then fits above the keyboard. */
const MAX_EXCERPT_HEIGHT_RATIO = 0.3;

interface HighlightFieldsProps {
  form: HighlightForm;
  openBookPicker: OpenBookPicker;
}

export function HighlightFields({ form, openBookPicker }: HighlightFieldsProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { values, errorMessages, updateValues } = form;
  const book = useBookQuery(values.bookId).data;

  return (
    <>
      <LabeledField
        label={t('highlight.excerpt')}
        value={values.text}
        onChangeText={(text) => updateValues({ text })}
        errorMessage={errorMessages.text}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        spellCheck={false}
        style={[styles.excerpt, { maxHeight: height * MAX_EXCERPT_HEIGHT_RATIO }]}
        testID="excerpt-input"
      />
      <NoteField
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
        errorMessage={errorMessages.note}
      />
      <View style={styles.row}>
        <LabeledControl label={t('highlight.book')} style={styles.book}>
          <BookChip
            title={book?.title}
            onPress={() => openBookPicker(values.bookId, ({ id }) => updateValues({ bookId: id }))}
          />
        </LabeledControl>
        <LabeledControl label={t('highlight.page')} style={{ width: PAGE_FIELD_WIDTH * fontScale }}>
          <PageInput
            aria-label={t('highlight.page')}
            value={values.page}
            onChangeText={(page) => updateValues({ page })}
            isInvalid={errorMessages.page !== undefined}
          />
        </LabeledControl>
      </View>
      {errorMessages.page && <FieldError message={errorMessages.page} />}
    </>
  );
}

const styles = StyleSheet.create({
  excerpt: { minHeight: 104, color: colors.text },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  book: { flexGrow: 1, flexBasis: 160 },
});
