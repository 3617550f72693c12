import { z } from 'zod';

import type { LibrarySnapshot } from '@/data/LibraryRepository';
import { AppError } from '@/lib/errors';

import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from './backupFormat';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError('backupMalformed', `The backup is not complete JSON. ${error}`);
  }
}

function createFieldError(segments: PropertyKey[], reason: string): AppError {
  const path = z.core.toDotPath(segments);
  return new AppError('backupInvalidField', `The backup's ${path} is invalid. ${reason}`, { path });
}

function convertIssue({ path, code, input, message }: z.core.$ZodIssue): AppError {
  const [field] = path;
  if (field === undefined || field === 'format') {
    return new AppError('backupForeign', `The file's format is not "${BACKUP_FORMAT}".`);
  }
  if (field === 'version' && code === 'too_big') {
    const version = Number(input);
    return new AppError('backupTooNew', `Version ${version} is above ${BACKUP_VERSION}.`, {
      version,
    });
  }
  return createFieldError(path, message);
}

function collectUniqueIds(snapshot: LibrarySnapshot, field: keyof LibrarySnapshot): Set<string> {
  const ids = new Set<string>();
  snapshot[field].forEach(({ id }, index) => {
    if (ids.has(id)) throw createFieldError([field, index, 'id'], `The id ${id} is repeated.`);
    ids.add(id);
  });
  return ids;
}

function checkReferences(snapshot: LibrarySnapshot): void {
  const bookIds = collectUniqueIds(snapshot, 'books');
  collectUniqueIds(snapshot, 'highlights');
  const index = snapshot.highlights.findIndex(({ bookId }) => !bookIds.has(bookId));
  if (index === -1) return;
  throw new AppError('backupOrphanHighlight', `highlights[${index}].bookId names no book.`, {
    position: index + 1,
  });
}

/** Validates the whole backup, and throws an `AppError` for its first problem. */
export function parseBackup(text: string): LibrarySnapshot {
  const result = backupSchema.safeParse(parseJson(text), { reportInput: true });
  if (!result.success) throw convertIssue(result.error.issues[0] as z.core.$ZodIssue);
  checkReferences(result.data);
  return result.data;
}
