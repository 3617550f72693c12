export interface PickedDocument {
  uri: string;
  byteCount: number;
}

/** Each method resolves to a temporary copy that the app must delete, or to null on cancel. */
export interface PickerService {
  pickPhoto(): Promise<string | null>;
  /** Rejects with `BackupTooLargeError`, before copying, if the file exceeds `maxByteCount`. */
  pickDocument(maxByteCount: number): Promise<PickedDocument | null>;
}
