import JSZip from 'jszip';

const MILLISECONDS_PER_MINUTE = 60_000;

/** ZIP stores local time, but jszip writes the UTC fields of the date that it is given. */
function shiftToLocalTime(date: Date): Date {
  return new Date(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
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
  private readonly completion: Promise<void>;
  private notifyOutput?: () => void;

  constructor(entryNames: string[], modifiedAt: Date) {
    const zip = new JSZip();
    const date = shiftToLocalTime(modifiedAt);
    for (const name of entryNames) {
      const content = new Promise<Uint8Array>((resolve) => this.contentResolvers.push(resolve));
      zip.file(name, content, { date });
    }

    // `streamFiles` stays off: Java's ZipInputStream rejects an uncompressed entry without a size.
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
    // The stream has its own references. Those of `zip` would keep finished entries in memory.
    for (const name of entryNames) zip.remove(name);

    stream.on('data', (chunk) => {
      this.outputChunks.push(chunk);
      this.notifyOutput?.();
    });
    this.completion = new Promise((resolve, reject) => {
      stream.on('end', resolve).on('error', reject).resume();
    });
  }

  /**
   * Takes the entries in the order of `entryNames`, and resolves to the next part of the archive.
   * `content` is bytes because jszip corrupts a surrogate pair that spans two chunks of a string.
   */
  async encodeNextEntry(content: Uint8Array): Promise<Uint8Array> {
    const resolveContent = this.contentResolvers.shift();
    if (resolveContent === undefined) throw new Error('More entries than entryNames were encoded.');

    await new Promise<void>((resolve, reject) => {
      this.notifyOutput = resolve;
      this.completion.catch(reject);
      resolveContent(content);
    });
    return this.takeOutput();
  }

  /** Resolves to the rest of the archive, after the last entry. */
  async finishArchive(): Promise<Uint8Array> {
    await this.completion;
    return this.takeOutput();
  }

  private takeOutput(): Uint8Array {
    return concatenateBytes(this.outputChunks.splice(0));
  }
}
