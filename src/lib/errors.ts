/** Each code has a message for users under `errors` in the locale files. */
export type ErrorCode =
  | 'diskFull'
  | 'bookNotFound'
  | 'highlightNotFound'
  | 'duplicateBook'
  | 'databaseTooNew'
  | 'shareUnavailable'
  | 'backupTooLarge'
  | 'libraryTooLarge'
  | 'backupEncoding'
  | 'backupMalformed'
  | 'backupForeign'
  | 'backupTooNew'
  | 'backupOrphanHighlight'
  | 'backupInvalidField';

/** An expected failure. `values` fill the placeholders of the message for `code`. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly values: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

export class DiskFullError extends AppError {
  constructor(message: string) {
    super('diskFull', message);
  }
}

export class DuplicateBookError extends AppError {
  constructor(readonly existingBookId: string) {
    super('duplicateBook', `Book ${existingBookId} already has this title and author.`);
  }
}

const BYTES_PER_MEGABYTE = 1_000_000;

export class BackupTooLargeError extends AppError {
  constructor(byteCount: number, maxByteCount: number) {
    super('backupTooLarge', `byteCount ${byteCount} is above ${maxByteCount}.`, {
      limitMegabytes: maxByteCount / BYTES_PER_MEGABYTE,
    });
  }
}
