import { LIMITS } from '@/data/schemas';
import { MAX_BACKUP_BYTE_COUNT } from '@/features/backup/backupFormat';
import { writeBackupFile } from '@/features/backup/writeBackupFile';

import {
  ANONYMOUS_WALDEN,
  createExportDependencies,
  LOS_ANGELES_EVENING,
  runInLosAngeles,
} from '../../support/exportFixtures';
import { buildHighlight } from '../../support/records';
import { readBackupContent, sortSnapshot, VERSION_1_TEXT } from './backupFixtures';

function buildLibrary(highlightCount: number) {
  const highlights = Array.from({ length: highlightCount }, (_, index) =>
    buildHighlight(`id-${index}`),
  );
  return { books: [ANONYMOUS_WALDEN], highlights };
}

function writeBackup(dependencies, onProgress = () => {}) {
  return writeBackupFile(dependencies, LOS_ANGELES_EVENING, onProgress);
}

test('writes the documented format', async () => {
  const { books, highlights, createdAt } = JSON.parse(VERSION_1_TEXT);
  const dependencies = await createExportDependencies({ books, highlights });

  const file = await writeBackupFile(dependencies, new Date(createdAt), () => {});

  expect(new TextDecoder().decode(dependencies.files.getBytes(file.uri))).toBe(VERSION_1_TEXT);
});

test('names the file after the local date', async () => {
  const dependencies = await createExportDependencies(buildLibrary(1));

  const file = await runInLosAngeles(() => writeBackup(dependencies));

  expect(file).toMatchObject({ name: 'quoterom-2027-01-10.json', mimeType: 'application/json' });
});

test.each([0, 1, 600])('writes a readable backup of a book with %d highlights', async (count) => {
  const library = buildLibrary(count);
  const dependencies = await createExportDependencies(library);

  const file = await writeBackup(dependencies);

  const snapshot = await readBackupContent(dependencies.files.getBytes(file.uri));
  expect(sortSnapshot(snapshot)).toEqual(sortSnapshot(library));
});

test('reports progress within a large book', async () => {
  const dependencies = await createExportDependencies(buildLibrary(1000));
  const onProgress = jest.fn();

  await writeBackup(dependencies, onProgress);

  expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('leaves no file when the disk fills midway', async () => {
  const dependencies = await createExportDependencies(buildLibrary(1));
  const onProgress = () => (dependencies.exporter.isDiskFull = true);

  await expect(writeBackup(dependencies, onProgress)).rejects.toMatchObject({ code: 'diskFull' });
  expect(dependencies.files.contents.size).toBe(0);
});

test('refuses a library whose backup would exceed the size limit', async () => {
  // JSON writes a control character as 6 bytes, which reaches the limit with few highlights.
  const text = '\u0001'.repeat(LIMITS.textLength);
  const highlightCount = Math.ceil(MAX_BACKUP_BYTE_COUNT / JSON.stringify(text).length);
  const dependencies = await createExportDependencies(buildLibrary(1));
  jest
    .spyOn(dependencies.repository, 'listHighlights')
    .mockResolvedValue(new Array(highlightCount).fill(buildHighlight('first', { text })));
  jest.spyOn(dependencies.exporter, 'appendBytes').mockResolvedValue();

  await expect(writeBackup(dependencies)).rejects.toMatchObject({
    code: 'libraryTooLarge',
    values: { limitMegabytes: 100 },
  });
  expect(dependencies.files.contents.size).toBe(0);
});

test('refuses a stored record that restore would refuse', async () => {
  const dependencies = await createExportDependencies(buildLibrary(1));
  jest
    .spyOn(dependencies.repository, 'listHighlights')
    .mockResolvedValue([buildHighlight('first', { page: 0 })]);

  await expect(writeBackup(dependencies)).rejects.toMatchObject({ issues: [{ path: ['page'] }] });
  expect(dependencies.files.contents.size).toBe(0);
});
