import type { FileSystem } from './FileSystem';

export const EXPORTS_DIRECTORY_NAME = 'exports';

const UUID = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** Entries of the temporary directory: `tmp` on iOS, the cache root on Android. */
const TEMPORARY_NAMES = [
  // Captured and picked photos on Android.
  /^VisionCamera_/,
  /^rn_image_picker_lib_temp_/,
  // Captured and picked photos on iOS.
  new RegExp(`^${UUID}\\.(jpe?g|png|gif)$`, 'i'),
  // The copies that the document picker of iOS makes.
  /-Inbox$/,
];

const CACHE_NAMES = [
  new RegExp(`^${EXPORTS_DIRECTORY_NAME}$`),
  // The directories that `keepLocalCopy` creates.
  new RegExp(`^${UUID}$`, 'i'),
];

async function listPaths(fileSystem: FileSystem, directoryPath: string, namePatterns: RegExp[]) {
  const entries = await fileSystem.readDir(directoryPath);
  return entries
    .filter(({ name }) => namePatterns.some((pattern) => pattern.test(name)))
    .map(({ path }) => path);
}

/** Both directories also hold files of the system and of other libraries, which are left out. */
export async function listTemporaryPaths(fileSystem: FileSystem): Promise<string[]> {
  return [
    ...(await listPaths(fileSystem, fileSystem.TemporaryDirectoryPath, TEMPORARY_NAMES)),
    ...(await listPaths(fileSystem, fileSystem.CachesDirectoryPath, CACHE_NAMES)),
  ];
}

/** Deletes a file or a directory. `unlink` alone rejects when there is none. */
export async function deletePath(fileSystem: FileSystem, path: string): Promise<void> {
  try {
    await fileSystem.unlink(path);
  } catch (error) {
    if (await fileSystem.exists(path)) throw error;
  }
}
