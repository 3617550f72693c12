import type { TextBlock } from '@react-native-ml-kit/text-recognition';

import { createMlKitRecognizer } from '@/native/createMlKitRecognizer';

import { createNativeError } from './support/createNativeError';

const IMAGE_URI = 'file:///cache/VisionCamera_1.jpg';
const SIZE = { width: 3024, height: 4032 };
const recognizedLanguages = [{ languageCode: 'en' }];

function recognizeBlocks(blocks: TextBlock[]) {
  const mlKit = { recognize: async () => ({ text: '', blocks }) };
  return createMlKitRecognizer(mlKit, async () => SIZE).recognizeText(IMAGE_URI);
}

test('adds the image size, and drops words and languages', async () => {
  const text = 'Simplify';
  const frame = { left: 10, top: 20, width: 300, height: 40 };
  const cornerPoints = [
    { x: 10, y: 20 },
    { x: 310, y: 20 },
    { x: 310, y: 60 },
    { x: 10, y: 60 },
  ] as const;
  const line = { text, frame, cornerPoints, recognizedLanguages, elements: [{ text, frame }] };

  expect(
    await recognizeBlocks([{ text, frame, cornerPoints, recognizedLanguages, lines: [line] }]),
  ).toEqual({ ...SIZE, blocks: [{ text, frame, lines: [{ text, frame, cornerPoints }] }] });
});

test('keeps a block that has no frame', async () => {
  const line = { text: 'a', elements: [], recognizedLanguages };

  const { blocks } = await recognizeBlocks([{ text: 'a', lines: [line], recognizedLanguages }]);

  expect(blocks).toEqual([{ text: 'a', lines: [{ text: 'a' }] }]);
});

test('rejects when recognition fails', async () => {
  const error = createNativeError('Text recognition failed', 'Failed to load image');
  const mlKit = { recognize: () => Promise.reject(error) };

  await expect(
    createMlKitRecognizer(mlKit, async () => SIZE).recognizeText(IMAGE_URI),
  ).rejects.toBe(error);
});
