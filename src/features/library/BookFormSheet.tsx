import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { LabeledField } from '@/components/LabeledField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { useCurrentSheet } from '@/components/sheet/SheetContext';
import { useDiscardPrompt } from '@/components/sheet/useDiscardPrompt';
import { describeFieldError } from '@/data/describeFieldError';
import { bookInputSchema, type BookInput } from '@/data/schemas';
import { DuplicateBookError } from '@/lib/errors';
import { useSinglePress } from '@/lib/useSinglePress';
import { useMessages } from '@/state/useMessages';

interface BookFormSheetProps {
  title: string;
  initialInput: BookInput;
  onSubmit(input: BookInput): Promise<void>;
  /** The offer that replaces Save when another book has the typed title and author. */
  existingBookLabel: string;
  onChooseExistingBook(bookId: string): void;
  children?: ReactNode;
}

export function BookFormSheet(props: BookFormSheetProps) {
  const { initialInput } = props;
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const confirmDiscard = useDiscardPrompt();
  const { showError } = useMessages();
  const titleRef = useRef<TextInput>(null);
  const authorRef = useRef<TextInput>(null);
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [existingBookId, setExistingBookId] = useState<string | null>(null);

  const validation = bookInputSchema.safeParse(input);
  const visibleError = isSubmitted ? validation.error : undefined;
  const isDirty = input.title !== initialInput.title || input.author !== initialInput.author;
  const onCloseAttempt = isDirty ? () => confirmDiscard(closeSheet) : undefined;

  function updateInput(changes: Partial<BookInput>) {
    setInput({ ...input, ...changes });
    setExistingBookId(null);
  }

  const submitForm = useSinglePress(async () => {
    setIsSubmitted(true);
    if (!validation.success) return;
    try {
      await props.onSubmit(validation.data);
      closeSheet();
    } catch (error) {
      if (error instanceof DuplicateBookError) setExistingBookId(error.existingBookId);
      else showError(error);
    }
  });

  const footer = (
    <>
      {existingBookId && <Notice message={t('errors.duplicateBook.detail')} />}
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          onPress={onCloseAttempt ?? closeSheet}
          isCompact={existingBookId !== null}
        />
        {existingBookId ? (
          <Button
            variant="primary"
            label={props.existingBookLabel}
            onPress={() => {
              closeSheet();
              props.onChooseExistingBook(existingBookId);
            }}
          />
        ) : (
          <Button
            variant="primary"
            label={t('common.save')}
            onPress={submitForm}
            testID="book-save-button"
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={props.title}
      footer={footer}
      initialFocusRef={initialInput.title === '' ? titleRef : undefined}
      onCloseAttempt={onCloseAttempt}
    >
      <LabeledField
        ref={titleRef}
        label={t('bookForm.title')}
        value={input.title}
        onChangeText={(title) => updateInput({ title })}
        errorMessage={describeFieldError(t, visibleError, 'title')}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => authorRef.current?.focus()}
        testID="book-title-input"
      />
      <LabeledField
        ref={authorRef}
        label={t('bookForm.author')}
        value={input.author}
        onChangeText={(author) => updateInput({ author })}
        errorMessage={describeFieldError(t, visibleError, 'author')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="book-author-input"
      />
      {props.children}
    </Sheet>
  );
}
