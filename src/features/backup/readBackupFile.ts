import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { LibrarySnapshot, ProgressListener } from '@/data/LibraryRepository';
import { AppError, BackupTooLargeError } from '@/lib/errors';
import { TimeSlicer } from '@/lib/TimeSlicer';
import type { FileService } from '@/services/FileService';
import type { PickedDocument } from '@/services/PickerService';

import { MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import { parseBackup } from './parseBackup';

const CHUNK_BYTE_COUNT = 128 * 1024;
/** The part of the progress that reading takes. Validation takes the rest. */
const READ_SHARE = 0.5;

type Decoder = InstanceType<typeof TextDecoder>;

function decodeChunk(decoder: Decoder, bytes: Uint8Array, offset: number): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new AppError('backupEncoding', `The chunk at byte ${offset} is not valid UTF-8.`);
  }
}

function flushDecoder(decoder: Decoder): string {
  try {
    return decoder.decode();
  } catch {
    throw new AppError('backupMalformed', 'The backup ends inside a UTF-8 sequence.');
  }
}

async function readText(
  files: FileService,
  { uri, byteCount }: PickedDocument,
  onProgress: ProgressListener,
): Promise<string> {
  // The decoder also drops a byte order mark, which `JSON.parse` would reject.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const slicer = new TimeSlicer();
  const parts: string[] = [];
  let offset = 0;
  while (offset < byteCount) {
    const bytes = await files.readBytes(
      uri,
      offset,
      Math.min(CHUNK_BYTE_COUNT, byteCount - offset),
    );
    if (bytes.length === 0) break;
    parts.push(decodeChunk(decoder, bytes, offset));
    offset += bytes.length;
    onProgress(offset / byteCount);
    await slicer.yieldIfDue();
  }
  parts.push(flushDecoder(decoder));
  return parts.join('');
}

/**
 * Reads and validates a backup, or rejects with an `AppError` whose code names the cause. The
 * caller deletes `document`.
 */
export async function readBackupFile(
  files: FileService,
  document: PickedDocument,
  onProgress: ProgressListener,
): Promise<LibrarySnapshot> {
  if (document.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupTooLargeError(document.byteCount, MAX_BACKUP_BYTE_COUNT);
  }
  const text = await readText(files, document, (fraction) => onProgress(fraction * READ_SHARE));
  return parseBackup(text, (fraction) => onProgress(READ_SHARE + fraction * (1 - READ_SHARE)));
}
