import { buildBookMarkdown } from '@/features/export/buildBookMarkdown';
import { writeBookFile } from '@/features/export/writeBookFile';

import {
  ANONYMOUS_WALDEN,
  createExportDependencies,
  EXPORT_OPTIONS,
} from '../../support/exportFixtures';
import { buildHighlight, buildHighlights } from '../../support/records';

const book = { ...ANONYMOUS_WALDEN, title: 'Why?', createdAt: 2 };
const highlights = [buildHighlight('first', { text: 'Война 😀', note: 'key idea', page: 12 })];
const library = { books: [book], highlights };

test("writes the book's Markdown as UTF-8", async () => {
  const dependencies = await createExportDependencies(library);

  const file = await writeBookFile(dependencies, book.id, EXPORT_OPTIONS);

  expect(file).toMatchObject({ name: 'Why_.md', mimeType: 'text/markdown' });
  expect(new TextDecoder().decode(dependencies.files.getBytes(file.uri))).toBe(
    buildBookMarkdown(book, highlights, EXPORT_OPTIONS),
  );
});

test('takes a name that is unique in the whole library', async () => {
  const olderBook = { ...ANONYMOUS_WALDEN, id: 'older', title: 'Why*', createdAt: 1 };
  const dependencies = await createExportDependencies({ books: [olderBook, book], highlights });

  const file = await writeBookFile(dependencies, book.id, EXPORT_OPTIONS);

  expect(file.name).toBe('Why_ (2).md');
});

test('rejects a book that does not exist', async () => {
  const dependencies = await createExportDependencies(library);

  await expect(writeBookFile(dependencies, 'deleted', EXPORT_OPTIONS)).rejects.toMatchObject({
    code: 'bookNotFound',
  });
});

test('leaves no file when the disk is full', async () => {
  const dependencies = await createExportDependencies(library);
  dependencies.exporter.isDiskFull = true;

  await expect(writeBookFile(dependencies, book.id, EXPORT_OPTIONS)).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect(dependencies.files.contents.size).toBe(0);
});

test('reports the full disk even if deleting the partial file fails', async () => {
  const dependencies = await createExportDependencies(library);
  dependencies.exporter.isDiskFull = true;
  jest.spyOn(dependencies.files, 'deleteFile').mockRejectedValue(new Error('EIO'));

  await expect(writeBookFile(dependencies, book.id, EXPORT_OPTIONS)).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('writes every highlight of a book that takes several parts and writes', async () => {
  const text = 'Война'.repeat(100);
  const dependencies = await createExportDependencies({
    books: [book],
    highlights: buildHighlights(600, { text }),
  });

  const file = await writeBookFile(dependencies, book.id, EXPORT_OPTIONS);

  const markdown = new TextDecoder().decode(dependencies.files.getBytes(file.uri));
  const body = markdown.slice(markdown.indexOf('> '));
  expect(body).toBe(`${new Array(600).fill(`> ${text}`).join('\n\n---\n\n')}\n`);
});
