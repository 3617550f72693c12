import { AppError } from '@/lib/errors';
import type { PickerService } from '@/services/PickerService';

import { chooseFile } from '../chooseFile';
import { createTemporaryFile } from './files';

const BYTES_PER_MEGABYTE = 1_000_000;

export const pickers: PickerService = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && createTemporaryFile(file);
  },
  async pickDocument(maxByteCount) {
    const file = await chooseFile('*/*');
    if (!file) return null;
    if (file.size > maxByteCount) {
      throw new AppError('backupTooLarge', `${file.size} bytes exceed the limit ${maxByteCount}.`, {
        limitMegabytes: maxByteCount / BYTES_PER_MEGABYTE,
      });
    }
    return { uri: createTemporaryFile(file), byteCount: file.size };
  },
};
