import type { ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';

import type { FileSystem } from '../files/FileSystem';
import { toFilePath } from '../files/fileUris';
import { runDiskWrite } from '../files/runDiskWrite';
import { deletePath, listTemporaryPaths } from '../files/temporaryFiles';

interface Libraries {
  fileSystem: FileSystem;
  launchImageLibrary(options: ImageLibraryOptions): Promise<ImagePickerResponse>;
}

/** A photo of 12 megapixels, the size of a capture, is not scaled. */
const MAX_SIDE_PIXELS = 4096;

// `includeExtra` is left out, because it asks for access to the whole photo library.
const OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  // Converts HEIC to JPEG. The copy keeps its EXIF orientation, which both recognizers apply.
  assetRepresentationMode: 'compatible',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
};

export async function pickPhoto({
  fileSystem,
  launchImageLibrary,
}: Libraries): Promise<string | null> {
  const earlierPaths = await listTemporaryPaths(fileSystem);
  const response = await launchImageLibrary(OPTIONS);
  if (response.didCancel) return null;

  const photoUri = await runDiskWrite(fileSystem, async () => {
    // The library ignores a failed write, and then reports no size.
    const photo = response.assets?.[0];
    if (photo?.uri && photo.fileSize) return photo.uri;
    throw new Error(`The photo picker returned no file: ${response.errorMessage ?? 'no message'}`);
  });

  // On Android the library makes a second copy of the photo and does not return its URI.
  // Names are compared, because iOS spells one directory both /var and /private/var.
  const photoName = toFilePath(photoUri).split('/').pop();
  const duplicatePaths = (await listTemporaryPaths(fileSystem)).filter(
    (path) => !earlierPaths.includes(path) && !path.endsWith(`/${photoName}`),
  );
  await Promise.all(duplicatePaths.map((path) => deletePath(fileSystem, path)));

  return photoUri;
}
