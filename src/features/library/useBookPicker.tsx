import type { OpenBookPicker } from '@/components/BookChip';
import { useSheets } from '@/state/useSheets';

import { BookPickerSheet } from './BookPickerSheet';

export function useBookPicker(): OpenBookPicker {
  const { openSheet } = useSheets();
  return (selectedBookId, onPick) =>
    openSheet('bookPicker', <BookPickerSheet selectedBookId={selectedBookId} onPick={onPick} />);
}
