import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';

/** The part of the file system library that the adapters use. It takes paths, not URIs. */
export type FileSystem = Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'appendFile'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'read'
  | 'readDir'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>;
