import type { ExportedFile, Exporter } from './Exporter';
import type { FileService } from './FileService';

export interface FileDependencies {
  exporter: Exporter;
  files: FileService;
}

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

/** Creates a file and lets `writeContent` fill it. Deletes the file if `writeContent` rejects. */
export async function writeCacheFile(
  { exporter, files }: FileDependencies,
  { name, mimeType }: Omit<ExportedFile, 'uri'>,
  writeContent: (appendBytes: AppendBytes) => Promise<void>,
): Promise<ExportedFile> {
  const uri = await exporter.createFile(name);
  try {
    await writeContent((bytes) => exporter.appendBytes(uri, bytes));
  } catch (error) {
    // The caller needs the first error. A file that survives is deleted at the next launch.
    await files.deleteFile(uri).catch(() => undefined);
    throw error;
  }
  return { uri, name, mimeType };
}
