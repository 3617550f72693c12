import { strFromU8, unzipSync } from 'fflate';

import { buildBookMarkdown } from '@/features/export/buildBookMarkdown';
import { writeLibraryArchive } from '@/features/export/writeLibraryArchive';

import {
  ANONYMOUS_WALDEN,
  createExportDependencies,
  EXPORT_OPTIONS,
  LOS_ANGELES_EVENING,
  runInLosAngeles,
} from '../../support/exportFixtures';
import { buildHighlight } from '../../support/records';

/** One highlight per book, whose text is the book's id. The first title is the oldest book's. */
function buildLibrary(titles: string[]) {
  const books = titles.map((title, index) => ({
    ...ANONYMOUS_WALDEN,
    id: `book-${index}`,
    title,
    createdAt: index,
  }));
  const highlights = books.map(({ id }) => buildHighlight(`in-${id}`, { bookId: id, text: id }));
  return { books, highlights };
}

function writeArchive(
  dependencies,
  { options = EXPORT_OPTIONS, onProgress = () => {}, signal = new AbortController().signal } = {},
) {
  return writeLibraryArchive(dependencies, options, onProgress, signal);
}

async function exportEntries(library): Promise<Record<string, string>> {
  const dependencies = await createExportDependencies(library);
  const file = await writeArchive(dependencies);
  const entries = Object.entries(unzipSync(dependencies.files.getBytes(file.uri)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

describe('content', () => {
  test('has one Markdown file per book with highlights', async () => {
    const { books, highlights } = buildLibrary(['Walden', 'Война и мир 😀', 'Unread']);

    expect(await exportEntries({ books, highlights: highlights.slice(0, 2) })).toEqual({
      'Walden.md': buildBookMarkdown(books[0], [highlights[0]], EXPORT_OPTIONS),
      'Война и мир 😀.md': buildBookMarkdown(books[1], [highlights[1]], EXPORT_OPTIONS),
    });
  });

  test('keeps every book whose name collides', async () => {
    expect(await exportEntries(buildLibrary(['Q?', 'Q*', 'Q_ (2)']))).toEqual({
      'Q_.md': expect.stringContaining('> book-0'),
      'Q_ (2).md': expect.stringContaining('> book-1'),
      'Q_ (2) (2).md': expect.stringContaining('> book-2'),
    });
  });

  test('reserves the name of an older book without highlights', async () => {
    const { books, highlights } = buildLibrary(['Q?', 'Q*']);

    const entries = await exportEntries({ books, highlights: highlights.slice(1) });

    expect(Object.keys(entries)).toEqual(['Q_ (2).md']);
  });

  test('keeps an emoji at UTF-16 offset 16,383 intact', async () => {
    const book = ANONYMOUS_WALDEN;
    const probe = buildBookMarkdown(
      book,
      [buildHighlight('first', { text: '😀' })],
      EXPORT_OPTIONS,
    );
    const text = `${'a'.repeat(16_383 - probe.indexOf('😀'))}😀`;

    const entries = await exportEntries({
      books: [book],
      highlights: [buildHighlight('first', { text })],
    });

    expect(entries['Walden.md'].indexOf('😀')).toBe(16_383);
  });

  test('is a valid empty archive for an empty library', async () => {
    expect(await exportEntries(buildLibrary([]))).toEqual({});
  });
});

describe('in Los Angeles at 18:30', () => {
  const options = { ...EXPORT_OPTIONS, exportedAt: LOS_ANGELES_EVENING };

  test('the name has the local date', async () => {
    const dependencies = await createExportDependencies(buildLibrary(['Walden']));

    const file = await runInLosAngeles(() => writeArchive(dependencies, { options }));

    expect(file).toMatchObject({ name: 'library-2027-01-10.zip', mimeType: 'application/zip' });
  });

  test('the entries have the local time', async () => {
    const DOS_TIME_OFFSET = 10;
    const dependencies = await createExportDependencies(buildLibrary(['Walden']));

    const file = await runInLosAngeles(() => writeArchive(dependencies, { options }));

    const dosTime = Buffer.from(dependencies.files.getBytes(file.uri)).readUInt16LE(
      DOS_TIME_OFFSET,
    );
    expect(dosTime).toBe((18 << 11) | (30 << 5));
  });
});

describe('streaming', () => {
  test('writes each book before it reads the next', async () => {
    const dependencies = await createExportDependencies(buildLibrary(['A', 'B', 'C']));
    const listHighlights = jest.spyOn(dependencies.repository, 'listHighlights');
    const observations = [];

    await writeArchive(dependencies, {
      onProgress() {
        const [bytes] = dependencies.files.contents.values();
        const writtenCount = Buffer.from(bytes)
          .toString()
          .match(/> book-/g).length;
        observations.push({ readCount: listHighlights.mock.calls.length, writtenCount });
      },
    });

    expect(observations).toEqual([
      { readCount: 1, writtenCount: 1 },
      { readCount: 2, writtenCount: 2 },
      { readCount: 3, writtenCount: 3 },
    ]);
  });

  test('reports the fraction of highlights written', async () => {
    const dependencies = await createExportDependencies(buildLibrary(['A', 'B', 'C', 'D']));
    const onProgress = jest.fn();

    await writeArchive(dependencies, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
  });
});

describe('interruption', () => {
  test.each([0.5, 1])(
    'an abort at progress %d resolves to null and leaves no file',
    async (abortFraction) => {
      const dependencies = await createExportDependencies(buildLibrary(['A', 'B']));
      const controller = new AbortController();
      const onProgress = jest.fn((fraction) => fraction === abortFraction && controller.abort());

      const file = await writeArchive(dependencies, { onProgress, signal: controller.signal });

      expect(file).toBeNull();
      expect(onProgress).toHaveBeenLastCalledWith(abortFraction);
      expect(dependencies.files.contents.size).toBe(0);
    },
  );

  test('a disk that fills after the first book leaves no file', async () => {
    const dependencies = await createExportDependencies(buildLibrary(['A', 'B']));
    const onProgress = () => (dependencies.exporter.isDiskFull = true);

    await expect(writeArchive(dependencies, { onProgress })).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(dependencies.files.contents.size).toBe(0);
  });

  test('a failed read leaves no file', async () => {
    const dependencies = await createExportDependencies(buildLibrary(['A']));
    jest.spyOn(dependencies.repository, 'listHighlights').mockRejectedValue(new Error('I/O error'));

    await expect(writeArchive(dependencies)).rejects.toThrow('I/O error');
    expect(dependencies.files.contents.size).toBe(0);
  });
});
