import { countHighlights } from '@/data/countHighlights';
import type { ProgressListener } from '@/data/LibraryRepository';
import { formatIsoDate } from '@/lib/formatIsoDate';
import { TimeSlicer } from '@/lib/TimeSlicer';
import type { ExportedFile } from '@/services/Exporter';
import { writeCacheFile, type AppendBytes } from '@/services/writeCacheFile';

import { appendInChunks } from './byteChunks';
import { encodeBookMarkdown } from './encodeBookMarkdown';
import { listNamedBooks } from './listNamedBooks';
import type { ExportDependencies, ExportOptions } from './types';
import { ZipEncoder } from './ZipEncoder';

/**
 * Writes a ZIP archive to the cache, with one Markdown file per book that has highlights. Once
 * `signal` is aborted, it deletes the file and resolves to null.
 */
export async function writeLibraryArchive(
  dependencies: ExportDependencies,
  options: ExportOptions,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<ExportedFile | null> {
  const { repository, files } = dependencies;
  const slicer = new TimeSlicer();
  const books = (await listNamedBooks(repository)).filter((book) => book.highlightCount > 0);
  const totalCount = countHighlights(books);

  async function writeEntries(appendBytes: AppendBytes): Promise<void> {
    await slicer.yieldIfDue();
    const fileNames = books.map((book) => book.fileName);
    const zip = new ZipEncoder(fileNames, options.exportedAt, slicer);
    let writtenCount = 0;
    for (const book of books) {
      await slicer.yieldIfDue();
      if (signal.aborted) return;
      const content = await encodeBookMarkdown(repository, book, options, slicer);
      await appendInChunks(appendBytes, await zip.encodeNextEntry(content), slicer);
      writtenCount += book.highlightCount;
      onProgress(writtenCount / totalCount);
    }
    await appendBytes(await zip.finishArchive());
  }

  const name = `library-${formatIsoDate(options.exportedAt)}.zip`;
  const file = await writeCacheFile(
    dependencies,
    { name, mimeType: 'application/zip' },
    writeEntries,
  );
  if (!signal.aborted) return file;
  await files.deleteFile(file.uri);
  return null;
}
