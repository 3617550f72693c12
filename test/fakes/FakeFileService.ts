import type { FileService } from '@/services/FileService';

/** Keeps the temporary files in memory. */
export class FakeFileService implements FileService {
  /** File content by URI. */
  readonly contents = new Map<string, Uint8Array>();

  /** Throws if no file has this `uri`. */
  getBytes(uri: string): Uint8Array {
    const bytes = this.contents.get(uri);
    if (bytes === undefined) throw new Error(`No file exists at ${uri}.`);
    return bytes;
  }

  async readBytes(uri: string, offset: number, byteCount: number): Promise<Uint8Array> {
    return this.getBytes(uri).slice(offset, offset + byteCount);
  }

  async deleteFile(uri: string): Promise<void> {
    this.contents.delete(uri);
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.contents.clear();
  }
}
