import { AppError } from '@/lib/errors';
import type { ExportedFile, Exporter } from '@/services/Exporter';

import { getDeviceState } from '../deviceState';
import { assertDiskSpace } from './assertDiskSpace';
import { appendToTemporaryFile, createTemporaryFile, readTemporaryFile } from './files';

function downloadFile({ uri, name, mimeType }: ExportedFile): void {
  const link = document.createElement('a');
  link.href = createTemporaryFile(new Blob([readTemporaryFile(uri)], { type: mimeType }));
  link.download = name;
  link.click();
}

/** A download replaces both the share sheet and the save dialog. */
export const exporter: Exporter = {
  async createFile() {
    assertDiskSpace();
    return createTemporaryFile(new Blob());
  },
  async appendBytes(uri, bytes) {
    assertDiskSpace();
    appendToTemporaryFile(uri, bytes);
  },
  async shareFile(file) {
    if (getDeviceState().share === 'unavailable') {
      throw new AppError('shareUnavailable', 'The device state has share=unavailable.');
    }
    downloadFile(file);
  },
  async saveFile(file) {
    downloadFile(file);
    return 'saved';
  },
};
