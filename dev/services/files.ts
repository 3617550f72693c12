import type { FileService } from '@/services/FileService';

/** The temporary directory. Each key is an object URL, which `Image` can display. */
const blobsByUri = new Map<string, Blob>();

export function createTemporaryFile(content: Blob): string {
  const uri = URL.createObjectURL(content);
  blobsByUri.set(uri, content);
  return uri;
}

export function readTemporaryFile(uri: string): Blob {
  const content = blobsByUri.get(uri);
  if (!content) throw new Error(`No temporary file has the URI ${uri}.`);
  return content;
}

export function appendToTemporaryFile(uri: string, bytes: Uint8Array): void {
  blobsByUri.set(uri, new Blob([readTemporaryFile(uri), new Uint8Array(bytes)]));
}

function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

export const files: FileService = {
  async readBytes(uri, offset, byteCount) {
    const chunk = readTemporaryFile(uri).slice(offset, offset + byteCount);
    return new Uint8Array(await chunk.arrayBuffer());
  },
  async deleteFile(uri) {
    deleteTemporaryFile(uri);
  },
  async deleteTemporaryFiles() {
    for (const uri of blobsByUri.keys()) deleteTemporaryFile(uri);
  },
};
