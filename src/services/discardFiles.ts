import type { FileService } from './FileService';

/** The user cannot act on a failed cleanup, and the next launch repeats it. */
function ignoreFailure() {}

export function discardFile(files: FileService, uri: string): void {
  files.deleteFile(uri).catch(ignoreFailure);
}

export function discardTemporaryFiles(files: FileService): void {
  files.deleteTemporaryFiles().catch(ignoreFailure);
}
