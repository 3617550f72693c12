import type { FileService } from '@/services/FileService';

import { decodeBase64 } from './base64';
import type { FileSystem } from './FileSystem';
import { toFilePath } from './fileUris';
import { deletePath, listTemporaryPaths } from './temporaryFiles';

export function createFileService(fileSystem: FileSystem): FileService {
  return {
    async readBytes(uri, offset, byteCount) {
      const path = toFilePath(uri);
      const { size } = await fileSystem.stat(path);
      const length = Math.min(byteCount, size - offset);
      // `read` rejects at the end of a file on Android, and reads all of it for length 0 on iOS.
      if (length <= 0) return new Uint8Array(0);
      return decodeBase64(await fileSystem.read(path, length, offset, 'base64'));
    },

    deleteFile: (uri) => deletePath(fileSystem, toFilePath(uri)),

    async deleteTemporaryFiles() {
      const paths = await listTemporaryPaths(fileSystem);
      await Promise.all(paths.map((path) => deletePath(fileSystem, path)));
    },
  };
}
