import type { RecognitionResult, RecognizedBlock, TextRecognizer } from '@/services/TextRecognizer';

import { CallGate } from './CallGate';

/** Returns fixed blocks for every image. No blocks make an empty result. */
export class FakeTextRecognizer implements TextRecognizer {
  readonly gate = new CallGate();
  readonly imageUris: string[] = [];

  /** Thrown in place of a result. */
  error: Error | null = null;

  constructor(public blocks: RecognizedBlock[] = []) {}

  async recognizeText(imageUri: string): Promise<RecognitionResult> {
    this.imageUris.push(imageUri);
    await this.gate.waitForRelease();
    if (this.error) throw this.error;
    return { width: 1000, height: 1400, blocks: this.blocks };
  }
}
