import dayjs from 'dayjs';

import type { LibrarySnapshot } from '@/data/LibraryRepository';

import { sampleBooks } from './sampleBooks';

function getPastTimestamp(ageInDays: number): number {
  return dayjs().subtract(ageInDays, 'day').valueOf();
}

/** Dates each book's highlights one day apart, relative to today. */
export function buildSampleLibrary(): LibrarySnapshot {
  const snapshot: LibrarySnapshot = { books: [], highlights: [] };
  for (const [bookIndex, { title, author, ageInDays, highlights }] of sampleBooks.entries()) {
    // A cover is generated from the id, so a constant id keeps it the same on every install.
    const bookId = `sample-${bookIndex}`;
    const bookAgeInDays = ageInDays + highlights.length;
    snapshot.books.push({
      id: bookId,
      title,
      author,
      createdAt: getPastTimestamp(bookAgeInDays),
      updatedAt: getPastTimestamp(ageInDays),
    });
    for (const [index, highlight] of highlights.entries()) {
      const createdAt = getPastTimestamp(bookAgeInDays - index - 1);
      snapshot.highlights.push({
        id: `${bookId}-${index}`,
        bookId,
        kind: 'selection',
        note: '',
        captureId: null,
        createdAt,
        updatedAt: createdAt,
        ...highlight,
      });
    }
  }
  return snapshot;
}
