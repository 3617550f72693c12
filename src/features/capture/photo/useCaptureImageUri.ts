import { useCaptureState } from '../captureStore';

/** Undefined once OCR Result has closed, because the image is deleted then. */
export function useCaptureImageUri(captureId: string | null): string | undefined {
  return useCaptureState((state) => state.captures.find(({ id }) => id === captureId)?.imageUri);
}
