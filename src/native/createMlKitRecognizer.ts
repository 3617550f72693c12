import type MlKit from '@react-native-ml-kit/text-recognition';
import type { TextBlock } from '@react-native-ml-kit/text-recognition';

import type { RecognizedBlock, TextRecognizer } from '@/services/TextRecognizer';

function toRecognizedBlock(block: TextBlock): RecognizedBlock {
  return {
    text: block.text,
    frame: block.frame,
    lines: block.lines.map(({ text, frame, cornerPoints }) => ({ text, frame, cornerPoints })),
  };
}

/** ML Kit returns no image size. Like its frames, `getImageSize` must apply the EXIF rotation. */
export function createMlKitRecognizer(
  mlKit: typeof MlKit,
  getImageSize: (uri: string) => Promise<{ width: number; height: number }>,
): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      const [{ blocks }, { width, height }] = await Promise.all([
        mlKit.recognize(imageUri),
        getImageSize(imageUri),
      ]);
      return { width, height, blocks: blocks.map(toRecognizedBlock) };
    },
  };
}
