import { AppError, DiskFullError } from '@/lib/errors';
import type { ExportedFile, Exporter } from '@/services/Exporter';

import type { FakeFileService } from './FakeFileService';

interface RecordedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Writes to a `FakeFileService`, and records the name and content of each file that leaves it. */
export class FakeExporter implements Exporter {
  readonly sharedFiles: RecordedFile[] = [];
  readonly savedFiles: RecordedFile[] = [];

  /** `createFile` still succeeds, as an empty file usually does, and `appendBytes` rejects. */
  isDiskFull = false;
  isShareUnavailable = false;
  isSaveCanceled = false;

  constructor(private readonly files: FakeFileService) {}

  async createFile(name: string): Promise<string> {
    const uri = `file:///cache/exports/${encodeURIComponent(name)}`;
    this.files.contents.set(uri, new Uint8Array());
    return uri;
  }

  async appendBytes(uri: string, bytes: Uint8Array): Promise<void> {
    if (this.isDiskFull) throw new DiskFullError(`No space is left to append to ${uri}.`);
    const previousBytes = this.files.getBytes(uri);
    const joinedBytes = new Uint8Array(previousBytes.length + bytes.length);
    joinedBytes.set(previousBytes);
    joinedBytes.set(bytes, previousBytes.length);
    this.files.contents.set(uri, joinedBytes);
  }

  async shareFile(file: ExportedFile): Promise<void> {
    if (this.isShareUnavailable) {
      throw new AppError('shareUnavailable', `No share sheet can open ${file.name}.`);
    }
    this.sharedFiles.push(this.recordFile(file));
  }

  async saveFile(file: ExportedFile): Promise<'saved' | 'canceled'> {
    if (this.isSaveCanceled) return 'canceled';
    this.savedFiles.push(this.recordFile(file));
    return 'saved';
  }

  private recordFile({ uri, name, mimeType }: ExportedFile): RecordedFile {
    return { name, mimeType, bytes: this.files.getBytes(uri) };
  }
}
