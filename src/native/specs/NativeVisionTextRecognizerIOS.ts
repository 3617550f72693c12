import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** From 0 to 1 within the upright image, measured from its bottom left corner. */
type VisionPoint = {
  x: number;
  y: number;
};

export type VisionLine = {
  text: string;
  topLeft: VisionPoint;
  topRight: VisionPoint;
  bottomRight: VisionPoint;
  bottomLeft: VisionPoint;
};

export type VisionResult = {
  /** The size as stored in the file, before `exifOrientation` is applied. */
  pixelWidth: number;
  pixelHeight: number;
  exifOrientation: number;
  lines: VisionLine[];
};

export interface Spec extends TurboModule {
  recognizeLines(imageUri: string): Promise<VisionResult>;
}

// Codegen generates no Android code for a spec whose name ends in IOS. There, this is null.
export default TurboModuleRegistry.get<Spec>('VisionTextRecognizer');
