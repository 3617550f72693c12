import { BackupTooLargeError } from '@/lib/errors';
import type { PickerService } from '@/services/PickerService';

import { chooseFile } from '../chooseFile';
import { createTemporaryFile } from './files';

export const pickers: PickerService = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && createTemporaryFile(file);
  },
  async pickDocument(maxByteCount) {
    const file = await chooseFile('*/*');
    if (!file) return null;
    if (file.size > maxByteCount) throw new BackupTooLargeError(file.size, maxByteCount);
    return { uri: createTemporaryFile(file), byteCount: file.size };
  },
};
