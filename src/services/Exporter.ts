export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** `createFile` and `appendBytes` reject with `DiskFullError` when storage is full. */
export interface Exporter {
  /** Creates an empty file in the cache and resolves to its URI. */
  createFile(name: string): Promise<string>;
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /**
   * Opens the share sheet, or rejects with the code `shareUnavailable`. Canceling is not an error.
   * The promise may never settle, so no control may wait for it.
   */
  shareFile(file: ExportedFile): Promise<void>;
  /** Opens the system's save dialog. */
  saveFile(file: ExportedFile): Promise<'saved' | 'canceled'>;
}
