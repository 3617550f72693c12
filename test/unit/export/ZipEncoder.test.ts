import JSZip from 'jszip';

import { concatenateChunks } from '@/features/export/byteChunks';
import { ZipEncoder } from '@/features/export/ZipEncoder';
import { TimeSlicer } from '@/lib/TimeSlicer';

/** Six of jszip's steps long. */
const CONTENT = Uint8Array.from({ length: 6 * 16 * 1024 }, (_, index) => index % 251);

function createDueSlicer(): TimeSlicer {
  const slicer = new TimeSlicer();
  jest.spyOn(slicer, 'isDue').mockReturnValue(true);
  return slicer;
}

afterEach(() => jest.restoreAllMocks());

test('keeps content and checksums when it pauses after every step', async () => {
  const encoder = new ZipEncoder(['a', 'b'], new Date(), createDueSlicer());

  const bytes = concatenateChunks([
    await encoder.encodeNextEntry(CONTENT),
    await encoder.encodeNextEntry(CONTENT),
    await encoder.finishArchive(),
  ]);

  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  expect(await zip.file('b').async('uint8array')).toEqual(CONTENT);
});

test('lets timers run inside an entry although setImmediate is a microtask, as on a phone', async () => {
  jest
    .spyOn(globalThis, 'setImmediate')
    .mockImplementation((callback) => void Promise.resolve().then(callback));
  const slicer = createDueSlicer();
  const yieldIfDue = jest.spyOn(slicer, 'yieldIfDue');

  await new ZipEncoder(['a'], new Date(), slicer).encodeNextEntry(CONTENT);

  expect(yieldIfDue.mock.calls.length).toBeGreaterThan(2);
});

test('rejects if jszip fails', async () => {
  const encoder = new ZipEncoder(['a'], new Date(), new TimeSlicer());

  await expect(encoder.encodeNextEntry(undefined)).rejects.toThrow("Can't read the data of 'a'");
});
