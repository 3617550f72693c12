export interface FileService {
  /** Reads at most `byteCount` bytes, starting at `offset`. */
  readBytes(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Resolves also when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes every leftover captured image, export and picker copy. */
  deleteTemporaryFiles(): Promise<void>;
}
