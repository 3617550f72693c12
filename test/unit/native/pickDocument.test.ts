import { DiskFullError } from '@/lib/errors';
import { pickDocument } from '@/native/pickers/pickDocument';

import { createNativeError } from './support/createNativeError';
import { FakeFileSystem } from './support/FakeFileSystem';

const MAX_BYTE_COUNT = 2_000_000;
const SOURCE_URI = 'content://downloads/document/7';
const COPY_URI = 'file:///My%20cache/1/document';

function setUp(reportedSize: number | null, actualSize = reportedSize ?? 0) {
  const fileSystem = new FakeFileSystem('android');
  return {
    fileSystem,
    pick: jest.fn().mockResolvedValue([{ uri: SOURCE_URI, name: 'a.json', size: reportedSize }]),
    keepLocalCopy: jest.fn().mockImplementation(async () => {
      fileSystem.addFile('/My cache/1/document', 'x'.repeat(actualSize));
      return [{ status: 'success', sourceUri: SOURCE_URI, localUri: COPY_URI }];
    }),
  };
}

test('returns the copy of a file at the size limit', async () => {
  expect(await pickDocument(setUp(MAX_BYTE_COUNT), MAX_BYTE_COUNT)).toEqual({
    uri: COPY_URI,
    byteCount: MAX_BYTE_COUNT,
  });
});

test('measures the copy when the provider reports no size', async () => {
  expect(await pickDocument(setUp(null, 12), MAX_BYTE_COUNT)).toMatchObject({ byteCount: 12 });
});

test('resolves to null on cancel', async () => {
  const libraries = setUp(12);
  libraries.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED', 'user canceled'));

  expect(await pickDocument(libraries, MAX_BYTE_COUNT)).toBeNull();
});

test('rethrows any other error of the dialog', async () => {
  const libraries = setUp(12);
  const error = createNativeError('UNABLE_TO_OPEN_FILE_TYPE', 'No Activity found');
  libraries.pick.mockRejectedValue(error);

  await expect(pickDocument(libraries, MAX_BYTE_COUNT)).rejects.toBe(error);
});

test('rejects a file over the limit before copying it', async () => {
  const libraries = setUp(MAX_BYTE_COUNT + 1);

  await expect(pickDocument(libraries, MAX_BYTE_COUNT)).rejects.toMatchObject({
    code: 'backupTooLarge',
    values: { limitMegabytes: 2 },
  });
  expect(libraries.keepLocalCopy).not.toHaveBeenCalled();
});

test('deletes the copy of a file of unreported size that is over the limit', async () => {
  const libraries = setUp(null, MAX_BYTE_COUNT + 1);

  await expect(pickDocument(libraries, MAX_BYTE_COUNT)).rejects.toMatchObject({
    code: 'backupTooLarge',
  });
  expect(libraries.fileSystem.listPaths()).toEqual([]);
});

test('rejects an empty file as malformed', async () => {
  await expect(pickDocument(setUp(0), MAX_BYTE_COUNT)).rejects.toMatchObject({
    code: 'backupMalformed',
  });
});

test('maps a copy error on a full disk to DiskFullError', async () => {
  const libraries = setUp(12);
  const copyError = 'write failed: ENOSPC (No space left on device)';
  libraries.keepLocalCopy.mockResolvedValue([
    { status: 'error', sourceUri: SOURCE_URI, copyError },
  ]);

  await expect(pickDocument(libraries, MAX_BYTE_COUNT)).rejects.toThrow(DiskFullError);
});
