import type { RecognizedLine, TextRecognizer } from '@/services/TextRecognizer';

import type { Spec, VisionLine } from '../specs/NativeVisionTextRecognizerIOS';
import { groupLinesIntoBlocks } from './groupLinesIntoBlocks';

/** These EXIF orientations include a quarter turn, which swaps width and height. */
const QUARTER_TURN_ORIENTATIONS = [5, 6, 7, 8];

function toPixelLine(line: VisionLine, width: number, height: number): RecognizedLine {
  const cornerPoints = [line.topLeft, line.topRight, line.bottomRight, line.bottomLeft].map(
    ({ x, y }) => ({ x: Math.round(x * width), y: Math.round((1 - y) * height) }),
  );
  const xValues = cornerPoints.map(({ x }) => x);
  const yValues = cornerPoints.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);

  return {
    text: line.text,
    frame: { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top },
    cornerPoints,
  };
}

export function createVisionRecognizer(visionModule: Spec | null): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      if (!visionModule) throw new Error('The native module VisionTextRecognizer is not linked.');

      const result = await visionModule.recognizeLines(imageUri);
      const [width, height] = QUARTER_TURN_ORIENTATIONS.includes(result.exifOrientation)
        ? [result.pixelHeight, result.pixelWidth]
        : [result.pixelWidth, result.pixelHeight];
      const lines = result.lines.map((line) => toPixelLine(line, width, height));
      return { width, height, blocks: groupLinesIntoBlocks(lines) };
    },
  };
}
