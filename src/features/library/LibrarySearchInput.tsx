import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '@/components/SearchInput';

/** A search scans every highlight, so it waits for a pause in typing. */
const DEBOUNCE_MS = 120;

/** Holds the typed text itself, so that a keystroke renders only the input. */
export function LibrarySearchInput({ onSearch }: { onSearch(searchText: string): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <SearchInput
      label={t('search.label')}
      value={text}
      onChangeText={setText}
      testID="search-input"
    />
  );
}
