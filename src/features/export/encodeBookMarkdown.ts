import type { LibraryRepository } from '@/data/LibraryRepository';
import type { Book } from '@/data/schemas';
import type { TimeSlicer } from '@/lib/TimeSlicer';

import { generateMarkdownParts } from './buildBookMarkdown';
import { concatenateChunks } from './byteChunks';
import type { ExportOptions } from './types';

/** Reads the highlights of `book`, and resolves to its Markdown as UTF-8. */
export async function encodeBookMarkdown(
  repository: LibraryRepository,
  book: Book,
  options: ExportOptions,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const highlights = await repository.listHighlights(book.id);
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  for (const part of generateMarkdownParts(book, highlights, options)) {
    chunks.push(encoder.encode(part));
    await slicer.yieldIfDue();
  }
  return concatenateChunks(chunks);
}
