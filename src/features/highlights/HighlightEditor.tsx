import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { OpenBookPicker } from '@/components/BookChip';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useBookQuery } from '@/data/queries/books';
import { useHighlightMutations } from '@/data/queries/highlights';
import type { Highlight } from '@/data/schemas';
import { formatSource } from '@/i18n/formatSource';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFocusedInputScroll } from '@/lib/useFocusedInputScroll';
import { useSinglePress } from '@/lib/useSinglePress';
import { useMessages } from '@/state/useMessages';
import { spacing } from '@/theme/layout';

import { CopyButton } from './CopyButton';
import { HighlightFields } from './HighlightFields';
import { useDeleteHighlight } from './useDeleteHighlight';
import type { HighlightForm } from './useHighlightForm';

interface HighlightEditorProps {
  highlight: Highlight;
  form: HighlightForm;
  photoLink: ReactNode;
  openBookPicker: OpenBookPicker;
  onBack(): void;
  onSaved(): void;
}

export function HighlightEditor(props: HighlightEditorProps) {
  const { highlight, form } = props;
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { showToast, showError } = useMessages();
  const { updateHighlight } = useHighlightMutations();
  const book = useBookQuery(form.values.bookId).data;
  const deleteHighlight = useDeleteHighlight();
  const { scrollRef, contentProps } = useFocusedInputScroll();
  const handleDelete = useSinglePress(() => deleteHighlight(highlight.id));

  async function handleSave() {
    if (!form.edit) {
      // The field with the error may be scrolled out of view.
      const detail = Object.values(form.errorMessages).find(Boolean);
      showToast({ title: t('errors.writeFailed.title'), detail, isError: true });
      return;
    }
    try {
      if (form.isDirty) await updateHighlight(highlight.id, form.edit);
      showToast({
        title: t('highlight.saved'),
        detail: formatSource(t, book?.title, form.edit.page),
      });
      props.onSaved();
    } catch (error) {
      showError(error);
    }
  }

  const footer = (
    <BottomBar>
      <Button
        variant="primary"
        label={t('common.save')}
        onPress={handleSave}
        testID="highlight-save-button"
      />
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={t('highlight.title')} onBack={props.onBack}>
        <CopyButton values={form.values} />
        <IconButton
          icon={Trash2}
          color="danger"
          label={t('highlight.delete')}
          onPress={handleDelete}
        />
      </TopBar>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View {...contentProps} style={styles.content}>
          {props.photoLink}
          <HighlightFields form={form} openBookPicker={props.openBookPicker} />
          <AppText preset="metadata">
            {t('highlight.savedAt', { date: formatDateTime(highlight.createdAt) })}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.lg },
});
