import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';

import type { InputBoxProps } from './InputBox';
import { LabeledField } from './LabeledField';

export function NoteField(props: InputBoxProps & { errorMessage?: string }) {
  const { t } = useTranslation();
  return (
    <LabeledField
      {...props}
      label={t('highlight.note')}
      multiline
      style={styles.input}
      testID="note-input"
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 104, maxHeight: 200, color: colors.noteText },
});
