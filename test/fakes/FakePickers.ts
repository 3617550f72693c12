import type { PickedDocument, PickerService } from '@/services/PickerService';

import type { FakeFileService } from './FakeFileService';

export const PICKED_PHOTO_URI = 'file:///cache/picked-photo.jpg';
const PICKED_DOCUMENT_URI = 'file:///cache/picked-document.json';

/** Copies the picked file into a `FakeFileService`. */
export class FakePickers implements PickerService {
  documentBytes: Uint8Array = new Uint8Array();
  /** Replaces the length of `documentBytes`, so that a test needs no large file. */
  reportedByteCount: number | null = null;
  isCanceled = false;
  error: Error | null = null;

  constructor(private readonly files: FakeFileService) {}

  async pickPhoto(): Promise<string | null> {
    return this.copyFile(PICKED_PHOTO_URI, new Uint8Array());
  }

  async pickDocument(): Promise<PickedDocument | null> {
    const uri = this.copyFile(PICKED_DOCUMENT_URI, this.documentBytes);
    if (uri === null) return null;
    return { uri, byteCount: this.reportedByteCount ?? this.documentBytes.length };
  }

  private copyFile(uri: string, bytes: Uint8Array): string | null {
    if (this.error) throw this.error;
    if (this.isCanceled) return null;
    this.files.contents.set(uri, bytes);
    return uri;
  }
}
