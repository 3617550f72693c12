import JSZip from 'jszip';

import type { TimeSlicer } from '@/lib/TimeSlicer';

import { concatenateChunks } from './byteChunks';

const MILLISECONDS_PER_MINUTE = 60_000;

/** ZIP stores local time, but jszip writes the UTC fields of the date that it is given. */
function shiftToLocalTime(date: Date): Date {
  return new Date(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
}

function waitForImmediate(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * Encodes an uncompressed ZIP archive with only one entry in memory at a time.
 *
 * jszip needs every entry before it starts, and its stream input works only in Node. Each entry is
 * therefore a pending promise, at which jszip's output stream waits until `encodeNextEntry`
 * resolves it.
 */
export class ZipEncoder {
  private readonly contentResolvers: ((content: Uint8Array) => void)[] = [];
  private readonly outputChunks: Uint8Array[] = [];
  private readonly stream: JSZip.JSZipStreamHelper<Uint8Array>;
  private readonly completion: Promise<void>;
  private error?: Error;

  constructor(
    entryNames: string[],
    modifiedAt: Date,
    private readonly slicer: TimeSlicer,
  ) {
    const zip = new JSZip();
    const date = shiftToLocalTime(modifiedAt);
    for (const name of entryNames) {
      const content = new Promise<Uint8Array>((resolve) => this.contentResolvers.push(resolve));
      zip.file(name, content, { date });
    }

    // `streamFiles` stays off: Java's ZipInputStream rejects an uncompressed entry without a size.
    this.stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
    // The stream has its own references. Those of `zip` would keep finished entries in memory.
    for (const name of entryNames) zip.remove(name);

    this.stream.on('data', (chunk) => this.outputChunks.push(chunk));
    this.completion = new Promise((resolve, reject) => {
      this.stream.on('end', resolve).on('error', reject).resume();
    });
    this.completion.catch((error: Error) => (this.error = error));
  }

  /**
   * Takes the entries in the order of `entryNames`, and resolves to the next part of the archive.
   * `content` is bytes because jszip corrupts a surrogate pair that spans two chunks of a string.
   */
  async encodeNextEntry(content: Uint8Array): Promise<Uint8Array> {
    const resolveContent = this.contentResolvers.shift();
    if (resolveContent === undefined) throw new Error('More entries than entryNames were encoded.');

    resolveContent(content);
    // jszip emits an entry only after it has computed the checksum, 16 KB per `setImmediate`.
    while (this.outputChunks.length === 0) {
      await waitForImmediate();
      if (this.error) throw this.error;
      if (this.slicer.isDue()) await this.yieldWithStreamPaused();
    }
    return this.takeOutput();
  }

  /** Resolves to the rest of the archive, after the last entry. */
  async finishArchive(): Promise<Uint8Array> {
    await this.completion;
    return this.takeOutput();
  }

  /** On a phone `setImmediate` is a microtask, so a running stream would hold back the timer. */
  private async yieldWithStreamPaused(): Promise<void> {
    this.stream.pause();
    await this.slicer.yieldIfDue();
    this.stream.resume();
    // Resuming takes one `setImmediate` itself. Pausing again right after it would make no progress.
    await waitForImmediate();
  }

  private takeOutput(): Uint8Array {
    return concatenateChunks(this.outputChunks.splice(0));
  }
}
