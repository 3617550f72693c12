import type {
  DocumentPickerResponse,
  keepLocalCopy,
  NonEmptyArray,
} from '@react-native-documents/picker';

import { AppError, BackupTooLargeError } from '@/lib/errors';
import type { PickedDocument } from '@/services/PickerService';

import type { FileSystem } from '../files/FileSystem';
import { toFilePath } from '../files/fileUris';
import { runDiskWrite } from '../files/runDiskWrite';
import { resolveCancelToNull } from './resolveCancelToNull';

interface Libraries {
  fileSystem: FileSystem;
  pick(options: { mode: 'import' }): Promise<NonEmptyArray<DocumentPickerResponse>>;
  keepLocalCopy: typeof keepLocalCopy;
}

export async function pickDocument(
  { fileSystem, pick, keepLocalCopy }: Libraries,
  maxByteCount: number,
): Promise<PickedDocument | null> {
  // Any type is accepted, because Android's providers disagree on the MIME type of JSON.
  // The mode must stay `import`: on iOS, `keepLocalCopy` moves the file that it is given.
  const documents = await resolveCancelToNull(pick({ mode: 'import' }));
  if (!documents) return null;

  const [{ uri: sourceUri, size }] = documents;
  if (size !== null && size > maxByteCount) throw new BackupTooLargeError(size, maxByteCount);
  // On Android, `keepLocalCopy` fails on an empty file.
  if (size === 0) throw new AppError('backupMalformed', 'The file is empty.');

  const uri = await runDiskWrite(fileSystem, async () => {
    const [copy] = await keepLocalCopy({
      files: [{ uri: sourceUri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`The file was not copied: ${copy.copyError}`);
    return copy.localUri;
  });

  // A provider may report no size, so the copy is measured too.
  const { size: byteCount } = await fileSystem.stat(toFilePath(uri));
  if (byteCount > maxByteCount) {
    await fileSystem.unlink(toFilePath(uri));
    throw new BackupTooLargeError(byteCount, maxByteCount);
  }
  return { uri, byteCount };
}
