import { fileURLToPath } from 'node:url';

import { DiskFullError } from '@/lib/errors';
import { createExporter } from '@/native/files/createExporter';
import { createFileService } from '@/native/files/createFileService';

import { createNativeError } from './support/createNativeError';
import { FakeFileSystem } from './support/FakeFileSystem';

const FILE = { uri: 'file:///cache/Walden.md', name: 'Walden.md', mimeType: 'text/markdown' };

function setUp() {
  const fileSystem = new FakeFileSystem('android');
  const share = { open: jest.fn() };
  const saveDocuments = jest.fn();
  const exporter = createExporter({ fileSystem, share, saveDocuments });
  const readFile = (uri: string) => fileSystem.files.get(fileURLToPath(uri));
  return { exporter, fileSystem, share, saveDocuments, readFile };
}

describe('writing', () => {
  test('returns a URI that names the file when the name has reserved characters', async () => {
    const { exporter, fileSystem } = setUp();

    const uri = await exporter.createFile('50% of C# 自由.md');

    expect(fileSystem.listPaths()).toEqual([fileURLToPath(uri)]);
    expect(fileURLToPath(uri)).toMatch(/\/50% of C# 自由\.md$/);
  });

  test('appends more bytes than one function call takes as arguments', async () => {
    const { exporter, readFile } = setUp();
    const bytes = Uint8Array.from({ length: 300_001 }, (_, index) => index % 251);
    const uri = await exporter.createFile('library.zip');

    await exporter.appendBytes(uri, bytes.subarray(0, 7));
    await exporter.appendBytes(uri, bytes.subarray(7));

    expect(readFile(uri)?.equals(bytes)).toBe(true);
  });

  test('leaves an earlier export of the same name intact', async () => {
    const { exporter, readFile } = setUp();
    const firstUri = await exporter.createFile('Walden.md');
    await exporter.appendBytes(firstUri, Buffer.from('first'));

    await exporter.appendBytes(await exporter.createFile('Walden.md'), Buffer.from('second'));

    expect(readFile(firstUri)?.toString()).toBe('first');
  });

  test('writes where deleteTemporaryFiles looks', async () => {
    const { exporter, fileSystem } = setUp();
    await exporter.createFile('Walden.md');

    await createFileService(fileSystem).deleteTemporaryFiles();

    expect(fileSystem.listPaths()).toEqual([]);
  });

  test("maps Android's ENOSPC to DiskFullError", async () => {
    const { exporter, fileSystem } = setUp();
    fileSystem.appendFile = () =>
      Promise.reject(createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)'));

    await expect(exporter.appendBytes(FILE.uri, Buffer.from('a'))).rejects.toThrow(DiskFullError);
  });

  describe('the ENOENT that iOS reports for every failure', () => {
    const error = createNativeError('ENOENT', "ENOENT: no such file or directory, open '/a.md'");

    test('becomes DiskFullError when little space is free', async () => {
      const { exporter, fileSystem } = setUp();
      fileSystem.writeFile = () => Promise.reject(error);
      fileSystem.freeByteCount = 40_000;

      await expect(exporter.createFile('a.md')).rejects.toThrow(DiskFullError);
    });

    test('is rethrown when space is free', async () => {
      const { exporter, fileSystem } = setUp();
      fileSystem.writeFile = () => Promise.reject(error);

      await expect(exporter.createFile('a.md')).rejects.toBe(error);
    });
  });
});

describe('shareFile', () => {
  test('passes the URI and the MIME type, and accepts a cancellation', async () => {
    const { exporter, share } = setUp();
    share.open.mockResolvedValue({ dismissedAction: true, success: false, message: '' });

    await exporter.shareFile(FILE);

    expect(share.open).toHaveBeenCalledWith({
      url: FILE.uri,
      type: 'text/markdown',
      failOnCancel: false,
    });
  });

  test('maps a failure to shareUnavailable', async () => {
    const { exporter, share } = setUp();
    share.open.mockRejectedValue(createNativeError('EUNSPECIFIED', 'not_available'));

    await expect(exporter.shareFile(FILE)).rejects.toMatchObject({ code: 'shareUnavailable' });
  });
});

describe('saveFile', () => {
  test('saves a copy under the name of the file', async () => {
    const { exporter, saveDocuments } = setUp();
    saveDocuments.mockResolvedValue([{ uri: 'content://d/1', name: 'Walden.md', error: null }]);

    expect(await exporter.saveFile(FILE)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [FILE.uri],
      fileName: 'Walden.md',
      mimeType: 'text/markdown',
      copy: true,
    });
  });

  test('reports a cancellation', async () => {
    const { exporter, saveDocuments } = setUp();
    saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED', 'user canceled'));

    expect(await exporter.saveFile(FILE)).toBe('canceled');
  });

  test('rejects when the result holds an error', async () => {
    const { exporter, saveDocuments } = setUp();
    const error = 'No output stream found for destination file';
    saveDocuments.mockResolvedValue([{ uri: 'content://d/1', name: null, error }]);

    await expect(exporter.saveFile(FILE)).rejects.toThrow(error);
  });

  test('maps a full destination to DiskFullError', async () => {
    const { exporter, saveDocuments } = setUp();
    saveDocuments.mockRejectedValue(
      createNativeError('EUNSPECIFIED', 'sendfile failed: ENOSPC (No space left on device)'),
    );

    await expect(exporter.saveFile(FILE)).rejects.toThrow(DiskFullError);
  });
});
