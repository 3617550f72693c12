import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFieldError, describePageRange } from '@/data/describeFieldError';
import { highlightEditSchema, pageFieldSchema, type Highlight } from '@/data/schemas';

const formSchema = highlightEditSchema.extend({ page: pageFieldSchema });

function getFormValues({ bookId, text, note, page }: Highlight) {
  return { bookId, text, note, page: page?.toString() ?? '' };
}

type FormValues = ReturnType<typeof getFormValues>;

export function useHighlightForm(highlight: Highlight) {
  const { t } = useTranslation();
  // Only the fields that the user has touched, so that the others follow the stored row.
  const [changes, setChanges] = useState<Partial<FormValues>>({});
  const storedValues = getFormValues(highlight);
  const values = { ...storedValues, ...changes };
  const { data: edit, error } = formSchema.safeParse(values);
  const isPageInvalid = error?.issues.some(({ path }) => path[0] === 'page');

  return {
    values,
    /** Undefined while a field is invalid. */
    edit,
    isDirty: JSON.stringify(values) !== JSON.stringify(storedValues),
    errorMessages: {
      text: describeFieldError(t, error, 'text'),
      note: describeFieldError(t, error, 'note'),
      page: isPageInvalid ? describePageRange(t) : undefined,
    },
    updateValues: (newChanges: Partial<FormValues>) =>
      setChanges((oldChanges) => ({ ...oldChanges, ...newChanges })),
  };
}

export type HighlightForm = ReturnType<typeof useHighlightForm>;
