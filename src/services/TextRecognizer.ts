/** Pixels of the upright image, measured from its top left corner. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface RecognizedLine {
  text: string;
  frame?: Frame;
  /** Clockwise from the top left corner of the text. */
  cornerPoints?: readonly Point[];
}

export interface RecognizedBlock {
  text: string;
  frame?: Frame;
  lines: RecognizedLine[];
}

export interface RecognitionResult {
  width: number;
  height: number;
  /** In no guaranteed order. */
  blocks: RecognizedBlock[];
}

export interface TextRecognizer {
  recognizeText(imageUri: string): Promise<RecognitionResult>;
}
