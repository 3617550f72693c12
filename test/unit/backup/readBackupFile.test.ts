import { MAX_BACKUP_BYTE_COUNT } from '@/features/backup/backupFormat';
import { readBackupFile } from '@/features/backup/readBackupFile';

import { FakeFileService } from '../../fakes/FakeFileService';
import { buildHighlight, buildHighlights } from '../../support/records';
import { readBackupContent, VERSION_1_TEXT } from './backupFixtures';

const backup = JSON.parse(VERSION_1_TEXT);
const expectedSnapshot = { books: backup.books, highlights: backup.highlights };

function readEditedBackup(edit) {
  const editedBackup = JSON.parse(VERSION_1_TEXT);
  edit(editedBackup);
  return readBackupContent(JSON.stringify(editedBackup));
}

function reverseKeys(_key, value) {
  const isRecord = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(json) {
  return json.replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

describe('accepted files', () => {
  test.each([
    ['no change', VERSION_1_TEXT],
    ['a byte order mark', `\ufeff${VERSION_1_TEXT}`],
    ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backup, null, '\t')],
    ['no indentation', JSON.stringify(backup)],
    ['another key order', JSON.stringify(backup, reverseKeys)],
    ['escaped characters', escapeNonAscii(VERSION_1_TEXT)],
    ['an unknown field', VERSION_1_TEXT.replace('"title"', '"isbn":"0","title"')],
  ])('reads a backup saved with %s', async (_description, text) => {
    expect(await readBackupContent(text)).toEqual(expectedSnapshot);
  });

  describe('a file of several chunks', () => {
    const highlights = Array.from({ length: 20 }, (_, index) =>
      buildHighlight(`id-${index}`, { bookId: backup.books[0].id, text: '😀'.repeat(10_000) }),
    );
    const text = JSON.stringify({ ...backup, highlights });

    test.each([0, 1, 2, 3])(
      'keeps characters that span chunks, shifted by %d bytes',
      async (shift) => {
        const snapshot = await readBackupContent(' '.repeat(shift) + text);

        expect(snapshot.highlights).toEqual(highlights);
      },
    );

    test('reports rising progress that ends at 1', async () => {
      const fractions = [];

      await readBackupContent(text, (fraction) => fractions.push(fraction));

      expect(fractions[0]).toBeLessThan(0.5);
      expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
      expect(fractions.at(-1)).toBe(1);
    });
  });
});

describe('refused files', () => {
  test('a file above the size limit, before reading it', async () => {
    const files = new FakeFileService();
    const readBytes = jest.spyOn(files, 'readBytes');
    const document = { uri: 'file:///large.json', byteCount: MAX_BACKUP_BYTE_COUNT + 1 };

    await expect(readBackupFile(files, document, () => {})).rejects.toMatchObject({
      code: 'backupTooLarge',
      values: { limitMegabytes: 100 },
    });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['Latin-1', Buffer.from(VERSION_1_TEXT, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${VERSION_1_TEXT}`, 'utf16le')],
  ])('a backup saved as %s', async (_encoding, bytes) => {
    await expect(readBackupContent(bytes)).rejects.toMatchObject({ code: 'backupEncoding' });
  });

  test('a backup truncated at any byte', async () => {
    const bytes = Buffer.from(VERSION_1_TEXT.trimEnd());

    for (let byteCount = 0; byteCount < bytes.length; byteCount += 1) {
      await expect(readBackupContent(bytes.subarray(0, byteCount))).rejects.toMatchObject({
        code: 'backupMalformed',
      });
    }
  });

  test('a file that is shorter than the picker reported', async () => {
    const files = new FakeFileService();
    files.contents.set('file:///short.json', new TextEncoder().encode('{"format"'));
    const document = { uri: 'file:///short.json', byteCount: 1000 };

    await expect(readBackupFile(files, document, () => {})).rejects.toMatchObject({
      code: 'backupMalformed',
    });
  });

  test('a Markdown export', async () => {
    await expect(readBackupContent('---\ntitle: "Walden"\n---\n')).rejects.toMatchObject({
      code: 'backupMalformed',
    });
  });

  test.each(['{"version":7,"books":[]}', '{"format":"other","version":1}', '[]', 'null', '42'])(
    "another app's JSON: %s",
    async (text) => {
      await expect(readBackupContent(text)).rejects.toMatchObject({ code: 'backupForeign' });
    },
  );

  test('a newer version, whatever its records look like', async () => {
    const text = '{"format":"quoterom-backup","version":2,"shelves":[]}';

    await expect(readBackupContent(text)).rejects.toMatchObject({
      code: 'backupTooNew',
      values: { version: 2 },
    });
  });

  test('a highlight without its book', async () => {
    await expect(readEditedBackup(({ books }) => books.pop())).rejects.toMatchObject({
      code: 'backupOrphanHighlight',
      values: { position: 2 },
    });
  });

  test.each([
    ['version', (file) => (file.version = 0)],
    ['highlights', (file) => delete file.highlights],
    ['books[0].title', ({ books }) => (books[0].title = ' ')],
    ['books[1]', ({ books }) => (books[1] = null)],
    ['highlights[0].page', ({ highlights }) => (highlights[0].page = '91')],
    ['highlights[1].kind', ({ highlights }) => (highlights[1].kind = 'photo')],
    ['highlights[1].text', ({ highlights }) => (highlights[1].text = 'a'.repeat(20_001))],
    ['highlights[1].createdAt', ({ highlights }) => (highlights[1].createdAt = -1)],
  ])('an invalid %s', async (path, edit) => {
    await expect(readEditedBackup(edit)).rejects.toMatchObject({
      code: 'backupInvalidField',
      values: { path },
    });
  });

  test.each(['books', 'highlights'])('a repeated id in %s', async (field) => {
    await expect(
      readEditedBackup((file) => file[field].push(file[field][0])),
    ).rejects.toMatchObject({
      code: 'backupInvalidField',
      values: { path: `${field}[2].id` },
    });
  });

  test('an invalid highlight in a later batch, by its index in the file', async () => {
    const highlights = buildHighlights(600, { bookId: backup.books[0].id });
    highlights[512].page = 0;

    await expect(
      readBackupContent(JSON.stringify({ ...backup, highlights })),
    ).rejects.toMatchObject({
      code: 'backupInvalidField',
      values: { path: 'highlights[512].page' },
    });
  });

  test('50,000 invalid highlights, by naming the first', async () => {
    const highlights = new Array(50_000).fill({});

    await expect(
      readBackupContent(JSON.stringify({ ...backup, highlights })),
    ).rejects.toMatchObject({
      code: 'backupInvalidField',
      values: { path: 'highlights[0].id' },
    });
  });
});
