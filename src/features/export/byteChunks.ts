import type { TimeSlicer } from '@/lib/TimeSlicer';
import type { AppendBytes } from '@/services/writeCacheFile';

/** The phone encodes each write as base64 on the JavaScript thread. */
const WRITE_BYTE_COUNT = 256 * 1024;

export function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function appendInChunks(
  appendBytes: AppendBytes,
  bytes: Uint8Array,
  slicer: TimeSlicer,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += WRITE_BYTE_COUNT) {
    await slicer.yieldIfDue();
    await appendBytes(bytes.subarray(offset, offset + WRITE_BYTE_COUNT));
  }
}
