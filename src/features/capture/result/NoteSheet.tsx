import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { NoteField } from '@/components/NoteField';
import { Sheet } from '@/components/sheet/Sheet';
import { useCurrentSheet } from '@/components/sheet/SheetContext';
import { useDiscardPrompt } from '@/components/sheet/useDiscardPrompt';
import { describeFieldError } from '@/data/describeFieldError';
import { highlightEditSchema } from '@/data/schemas';
import { useIsShortWindow } from '@/lib/useIsShortWindow';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

const noteSchema = highlightEditSchema.pick({ note: true });

interface NoteSheetProps {
  excerpt: string;
  /** Resolves to whether the highlight was stored. */
  onSave(note: string): Promise<boolean>;
}

export function NoteSheet({ excerpt, onSave }: NoteSheetProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { closeSheet } = useCurrentSheet();
  const confirmDiscard = useDiscardPrompt();
  const noteRef = useRef<TextInput>(null);
  const [note, setNote] = useState('');
  const { error } = noteSchema.safeParse({ note });

  async function handleSave() {
    if (await onSave(note)) closeSheet();
  }

  const footer = (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={closeSheet} />
      <Button
        variant="primary"
        label={t('common.save')}
        isDisabled={error !== undefined}
        onPress={handleSave}
        testID="note-save-button"
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('result.noteTitle')}
      footer={footer}
      initialFocusRef={noteRef}
      onCloseAttempt={note.trim() === '' ? undefined : () => confirmDiscard(closeSheet)}
    >
      <View style={[surfaces.card, styles.excerpt]}>
        <AppText preset="detail" numberOfLines={isShortWindow ? 2 : 4}>
          {excerpt}
        </AppText>
      </View>
      <NoteField
        ref={noteRef}
        value={note}
        onChangeText={setNote}
        errorMessage={describeFieldError(t, error, 'note')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  excerpt: { padding: spacing.md },
});
