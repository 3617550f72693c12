import { z } from 'zod';

import type { LibrarySnapshot, ProgressListener } from '@/data/LibraryRepository';
import { processInBatches } from '@/data/processInBatches';
import { AppError } from '@/lib/errors';

import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from './backupFormat';

const headerSchema = backupSchema.pick({ format: true, version: true }).loose();
const listSchema = z.array(z.unknown());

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

/** `path` locates `value` in the file. */
function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0] as z.core.$ZodIssue;
  throw convertIssue({ ...issue, path: [...path, ...issue.path] });
}

/** Validates `backup[field]` in time slices. */
async function parseRecords<Item>(
  { element }: z.ZodArray<z.ZodType<Item>>,
  backup: Record<string, unknown>,
  field: keyof LibrarySnapshot,
  onProgress?: ProgressListener,
): Promise<Item[]> {
  const records: Item[] = [];
  await processInBatches(
    parseValue(listSchema, backup[field], [field]),
    (batch) => {
      for (const value of batch) records.push(parseValue(element, value, [field, records.length]));
    },
    onProgress,
  );
  return records;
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

/** Validates the whole backup, and rejects with an `AppError` for its first problem. */
export async function parseBackup(
  text: string,
  onProgress: ProgressListener,
): Promise<LibrarySnapshot> {
  // The header comes first, so the records of an unknown format are never examined.
  const backup = parseValue(headerSchema, parseJson(text), []);
  const { books, highlights } = backupSchema.shape;
  const snapshot = {
    books: await parseRecords(books, backup, 'books'),
    highlights: await parseRecords(highlights, backup, 'highlights', onProgress),
  };
  checkReferences(snapshot);
  onProgress(1);
  return snapshot;
}
