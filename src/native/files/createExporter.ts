import type { saveDocuments } from '@react-native-documents/picker';
import type Share from 'react-native-share';
import uuid from 'react-native-uuid';

import { AppError } from '@/lib/errors';
import type { Exporter } from '@/services/Exporter';

import { resolveCancelToNull } from '../pickers/resolveCancelToNull';
import { encodeBase64 } from './base64';
import type { FileSystem } from './FileSystem';
import { toFilePath, toFileUri } from './fileUris';
import { runDiskWrite } from './runDiskWrite';
import { EXPORTS_DIRECTORY_NAME } from './temporaryFiles';

interface Libraries {
  fileSystem: FileSystem;
  share: Pick<typeof Share, 'open'>;
  saveDocuments: typeof saveDocuments;
}

export function createExporter({ fileSystem, share, saveDocuments }: Libraries): Exporter {
  return {
    createFile: (name) =>
      runDiskWrite(fileSystem, async () => {
        // One directory per export: another app may still be reading an older file of this name.
        const directoryPath = `${fileSystem.CachesDirectoryPath}/${EXPORTS_DIRECTORY_NAME}/${uuid.v4()}`;
        const path = `${directoryPath}/${name}`;
        await fileSystem.mkdir(directoryPath);
        await fileSystem.writeFile(path, '', 'base64');
        return toFileUri(path);
      }),

    appendBytes: (uri, bytes) =>
      runDiskWrite(fileSystem, () =>
        fileSystem.appendFile(toFilePath(uri), encodeBase64(bytes), 'base64'),
      ),

    async shareFile({ uri, mimeType }) {
      try {
        await share.open({ url: uri, type: mimeType, failOnCancel: false });
      } catch (error) {
        throw new AppError('shareUnavailable', `The share sheet failed: ${String(error)}`);
      }
    },

    saveFile: ({ uri, name, mimeType }) =>
      runDiskWrite(fileSystem, async () => {
        const documents = await resolveCancelToNull(
          saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true }),
        );
        if (!documents) return 'canceled';
        if (documents[0].error) throw new Error(`The save dialog failed: ${documents[0].error}`);
        return 'saved';
      }),
  };
}
