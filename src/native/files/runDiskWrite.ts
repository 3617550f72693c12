import { DiskFullError } from '@/lib/errors';

import type { FileSystem } from './FileSystem';

const DISK_FULL_MESSAGE = /ENOSPC|database or disk is full/;

/** A file system keeps a reserve, so writes fail before the free space reaches zero. */
const MIN_FREE_BYTE_COUNT = 16 * 1024 * 1024;

/**
 * Runs `write`, and rejects with `DiskFullError` if it fails on a full disk. Android names that
 * cause in the message. The libraries drop it on iOS, where only the free space shows it.
 */
export async function runDiskWrite<Result>(
  fileSystem: Pick<FileSystem, 'getFSInfo'>,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const message = String(error);
    const isDiskFull =
      DISK_FULL_MESSAGE.test(message) ||
      (await fileSystem.getFSInfo()).freeSpace < MIN_FREE_BYTE_COUNT;
    throw isDiskFull ? new DiskFullError(message) : error;
  }
}
