import type { VisionLine, VisionResult } from '@/native/specs/NativeVisionTextRecognizerIOS';
import { createVisionRecognizer } from '@/native/vision/createVisionRecognizer';

const IMAGE_URI = 'file:///tmp/page.jpeg';

/** `top` is measured from the bottom of the image, as Vision does. */
function createLine(text: string, top: number): VisionLine {
  return {
    text,
    topLeft: { x: 0.1, y: top },
    topRight: { x: 0.9, y: top },
    bottomRight: { x: 0.9, y: top - 0.02 },
    bottomLeft: { x: 0.1, y: top - 0.02 },
  };
}

function recognizeResult(result: Partial<VisionResult>) {
  const defaults = { pixelWidth: 1000, pixelHeight: 2000, exifOrientation: 1, lines: [] };
  const recognizeLines = async () => ({ ...defaults, ...result });
  return createVisionRecognizer({ recognizeLines }).recognizeText(IMAGE_URI);
}

test('converts the corners of a tilted line to pixels from the top left', async () => {
  const line = {
    text: 'Simplify',
    topLeft: { x: 0.1, y: 0.9 },
    topRight: { x: 0.8, y: 0.89 },
    bottomRight: { x: 0.79, y: 0.87 },
    bottomLeft: { x: 0.09, y: 0.88 },
  };

  const { blocks } = await recognizeResult({ lines: [line] });

  expect(blocks[0]?.lines).toEqual([
    {
      text: 'Simplify',
      frame: { left: 90, top: 200, width: 710, height: 60 },
      cornerPoints: [
        { x: 100, y: 200 },
        { x: 800, y: 220 },
        { x: 790, y: 260 },
        { x: 90, y: 240 },
      ],
    },
  ]);
});

test.each([1, 2, 3, 4])('keeps the size for EXIF orientation %i', async (exifOrientation) => {
  expect(await recognizeResult({ exifOrientation })).toEqual({
    width: 1000,
    height: 2000,
    blocks: [],
  });
});

test.each([5, 6, 7, 8])(
  'scales by the swapped size for orientation %i',
  async (exifOrientation) => {
    expect(await recognizeResult({ exifOrientation, lines: [createLine('a', 0.9)] })).toMatchObject(
      {
        width: 2000,
        height: 1000,
        blocks: [{ lines: [{ frame: { left: 200, top: 100, width: 1600, height: 20 } }] }],
      },
    );
  },
);

test('groups adjacent lines into a block', async () => {
  const lines = [0.9, 0.875, 0.85, 0.5].map((top, index) => createLine(`line ${index}`, top));

  const { blocks } = await recognizeResult({ lines });

  expect(blocks.map((block) => block.lines.length)).toEqual([3, 1]);
});

test('rejects when the native module is not linked', async () => {
  await expect(createVisionRecognizer(null).recognizeText(IMAGE_URI)).rejects.toThrow('not linked');
});
