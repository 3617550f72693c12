import fc from 'fast-check';

import { openLibrary } from '@/data/openLibrary';
import { writeBackupFile } from '@/features/backup/writeBackupFile';

import { createWasmConnection } from '../../../dev/services/createWasmConnection';
import { FakeExporter } from '../../fakes/FakeExporter';
import { FakeFileService } from '../../fakes/FakeFileService';
import { openDatabase } from '../../support/openDatabase';
import {
  readBackupContent,
  readSortedSnapshot,
  sortSnapshot,
  VERSION_1_TEXT,
} from './backupFixtures';

const version1 = JSON.parse(VERSION_1_TEXT);

async function openEmptyLibrary() {
  return openLibrary(createWasmConnection(await openDatabase()));
}

async function createBackupBytes(repository) {
  const files = new FakeFileService();
  const dependencies = { repository, files, exporter: new FakeExporter(files) };
  const file = await writeBackupFile(dependencies, new Date(), () => {});
  return files.getBytes(file.uri);
}

async function restoreBackup(repository, content) {
  return repository.restoreSnapshot(await readBackupContent(content), () => {});
}

test('backup then restore into an empty library is the identity', async () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'"\\\n\r\t\0\u2028\ufeff\ufffd é😀', '\ud83d') }),
  );
  const requiredText = anyText.filter((text) => text.trim() !== '');
  const highlightInput = fc.record({
    text: requiredText,
    note: anyText,
    page: fc.option(fc.integer({ min: 1, max: 99_999 })),
    kind: fc.constantFrom('selection', 'page'),
    captureId: fc.option(fc.uuid()),
  });
  const bookInput = fc.record({
    title: requiredText,
    author: anyText,
    highlights: fc.array(highlightInput, { maxLength: 6 }),
  });

  const property = fc.asyncProperty(fc.array(bookInput, { maxLength: 5 }), async (books) => {
    const source = await openEmptyLibrary();
    for (const [index, { title, author, highlights }] of books.entries()) {
      const book = await source.createBook({ title: `${title} ${index}`, author });
      for (const input of highlights) await source.createHighlight({ ...input, bookId: book.id });
    }
    const target = await openEmptyLibrary();

    await restoreBackup(target, await createBackupBytes(source));

    expect(await readSortedSnapshot(target)).toEqual(await readSortedSnapshot(source));
  });

  await fc.assert(property, { seed: 1984, numRuns: 60 });
});

describe('the version 1 backup', () => {
  test('restores with every field', async () => {
    const repository = await openEmptyLibrary();

    await restoreBackup(repository, VERSION_1_TEXT);

    expect(await readSortedSnapshot(repository)).toEqual(sortSnapshot(version1));
  });

  test('changes nothing when it is restored twice', async () => {
    const repository = await openEmptyLibrary();
    await restoreBackup(repository, VERSION_1_TEXT);

    const summary = await restoreBackup(repository, VERSION_1_TEXT);

    expect(summary).toMatchObject({ addedBookCount: 0, addedHighlightCount: 0 });
    expect(await readSortedSnapshot(repository)).toEqual(sortSnapshot(version1));
  });

  test('adds its highlights to a book with the same title and author', async () => {
    const repository = await openEmptyLibrary();
    const book = await repository.createBook({ title: 'WALDEN', author: 'Henry David Thoreau' });

    await restoreBackup(repository, VERSION_1_TEXT);

    expect(await repository.listHighlights(book.id)).toEqual([
      { ...version1.highlights[0], bookId: book.id },
    ]);
  });

  test('leaves a highlight that was edited since', async () => {
    const [highlight] = version1.highlights;
    const repository = await openEmptyLibrary();
    await restoreBackup(repository, VERSION_1_TEXT);
    await repository.updateHighlight(highlight.id, { ...highlight, note: 'Edited' });

    const summary = await restoreBackup(repository, VERSION_1_TEXT);

    expect(summary.differingHighlightCount).toBe(1);
    expect(await repository.getHighlight(highlight.id)).toMatchObject({ note: 'Edited' });
  });

  test('brings back a book that was deleted since', async () => {
    const repository = await openEmptyLibrary();
    await restoreBackup(repository, VERSION_1_TEXT);
    await repository.deleteBook(version1.books[0].id);

    await restoreBackup(repository, VERSION_1_TEXT);

    expect(await readSortedSnapshot(repository)).toEqual(sortSnapshot(version1));
  });
});

test('a restore that fills the disk changes nothing', async () => {
  const connection = createWasmConnection(await openDatabase());
  const repository = await openLibrary(connection);
  // SQLite raises a lower limit to the file's current size.
  await connection.execute('PRAGMA max_page_count = 1');
  const highlights = [{ ...version1.highlights[0], text: 'a'.repeat(20_000) }];

  await expect(
    restoreBackup(repository, JSON.stringify({ ...version1, highlights })),
  ).rejects.toMatchObject({ code: 'diskFull' });
  expect(await repository.listBooks()).toEqual([]);
});
