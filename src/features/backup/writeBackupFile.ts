import { countHighlights } from '@/data/countHighlights';
import type { LibraryRepository, ProgressListener } from '@/data/LibraryRepository';
import { bookSchema, highlightSchema } from '@/data/schemas';
import { AppError } from '@/lib/errors';
import { formatIsoDate } from '@/lib/formatIsoDate';
import { TimeSlicer } from '@/lib/TimeSlicer';
import type { ExportedFile } from '@/services/Exporter';
import { writeCacheFile, type AppendBytes, type FileDependencies } from '@/services/writeCacheFile';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
} from './backupFormat';

interface BackupDependencies extends FileDependencies {
  repository: LibraryRepository;
}

type AppendText = (text: string) => Promise<void>;

const BATCH_RECORD_COUNT = 250;

/** The result rejects instead of growing the file beyond what restore accepts. */
function createLimitedAppender(appendBytes: AppendBytes): AppendText {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return async (text) => {
    const bytes = encoder.encode(text);
    byteCount += bytes.length;
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new AppError('libraryTooLarge', `The backup exceeds ${MAX_BACKUP_BYTE_COUNT} bytes.`, {
        limitMegabytes: MAX_BACKUP_MEGABYTES,
      });
    }
    await appendBytes(bytes);
  };
}

function formatRecordLines(records: object[]): string {
  return records.map((record) => `\n    ${JSON.stringify(record)}`).join(',');
}

/** Each record passes the schema that restore applies, which also drops unknown fields. */
async function writeLibrary(
  repository: LibraryRepository,
  createdAt: Date,
  appendText: AppendText,
  onProgress: ProgressListener,
): Promise<void> {
  const slicer = new TimeSlicer();
  const books = await repository.listBooks();
  await appendText(`{
  "format": "${BACKUP_FORMAT}",
  "version": ${BACKUP_VERSION},
  "createdAt": "${createdAt.toISOString()}",
  "books": [${formatRecordLines(books.map((book) => bookSchema.parse(book)))}
  ],
  "highlights": [`);

  const totalCount = countHighlights(books);
  let writtenCount = 0;
  for (const book of books) {
    const highlights = await repository.listHighlights(book.id);
    for (let start = 0; start < highlights.length; start += BATCH_RECORD_COUNT) {
      await slicer.yieldIfDue();
      const batch = highlights.slice(start, start + BATCH_RECORD_COUNT);
      const lines = formatRecordLines(batch.map((highlight) => highlightSchema.parse(highlight)));
      await appendText(writtenCount === 0 ? lines : `,${lines}`);
      writtenCount += batch.length;
      onProgress(writtenCount / totalCount);
    }
  }
  await appendText('\n  ]\n}\n');
}

/**
 * Writes every book and highlight to the cache as JSON. It reads one book at a time, so the caller
 * must block writes to the library until it settles.
 */
export function writeBackupFile(
  dependencies: BackupDependencies,
  createdAt: Date,
  onProgress: ProgressListener,
): Promise<ExportedFile> {
  const file = { name: `quoterom-${formatIsoDate(createdAt)}.json`, mimeType: 'application/json' };
  return writeCacheFile(dependencies, file, (appendBytes) =>
    writeLibrary(
      dependencies.repository,
      createdAt,
      createLimitedAppender(appendBytes),
      onProgress,
    ),
  );
}
