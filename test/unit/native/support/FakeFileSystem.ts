import type { ReadDirResItemT, StatResultT } from '@dr.pogodin/react-native-fs';

import type { FileSystem } from '@/native/files/FileSystem';

export const ANDROID_CACHE = '/data/user/0/app.quoterom/cache';
export const IOS_CACHE = '/var/mobile/App/Library/Caches';
export const IOS_TEMPORARY = '/private/var/mobile/App/tmp';

/** An in-memory file system with the directories and the errors of the library on `platform`. */
export class FakeFileSystem implements FileSystem {
  readonly CachesDirectoryPath: string;
  readonly TemporaryDirectoryPath: string;
  readonly files = new Map<string, Buffer>();
  freeByteCount = 1_000_000_000;

  constructor(platform: 'android' | 'ios') {
    this.CachesDirectoryPath = platform === 'ios' ? IOS_CACHE : ANDROID_CACHE;
    this.TemporaryDirectoryPath = platform === 'ios' ? `${IOS_TEMPORARY}/` : ANDROID_CACHE;
  }

  addFile(path: string, content = 'content') {
    this.files.set(path, Buffer.from(content));
  }

  listPaths(rootPath = ''): string[] {
    return [...this.files.keys()].filter(
      (path) => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }

  async mkdir() {}

  async writeFile(path: string, base64: string) {
    this.files.set(path, Buffer.from(base64, 'base64'));
  }

  async appendFile(path: string, base64: string) {
    this.files.set(path, Buffer.concat([this.getContent(path), Buffer.from(base64, 'base64')]));
  }

  async read(path: string, length = 0, position = 0) {
    const content = this.getContent(path);
    // Android passes the -1 of InputStream.read to its Base64 encoder.
    if (position >= content.length) throw new Error('length=-1');
    return content.subarray(position, position + length).toString('base64');
  }

  async stat(path: string) {
    return { size: this.getContent(path).length } as StatResultT;
  }

  async exists(path: string) {
    return this.listPaths(path).length > 0;
  }

  async readDir(directoryPath: string) {
    const rootPath = directoryPath.replace(/\/$/, '');
    const names = this.listPaths(rootPath).map((path) => path.slice(rootPath.length).split('/')[1]);
    return [...new Set(names)].map(
      (name) => ({ name, path: `${rootPath}/${name}` }) as ReadDirResItemT,
    );
  }

  async unlink(rootPath: string) {
    if (!(await this.exists(rootPath))) throw new Error('File does not exist');
    for (const path of this.listPaths(rootPath)) this.files.delete(path);
  }

  async getFSInfo() {
    return { freeSpace: this.freeByteCount, freeSpaceEx: 0, totalSpace: 64e9, totalSpaceEx: 0 };
  }

  private getContent(path: string): Buffer {
    const content = this.files.get(path);
    if (!content) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    return content;
  }
}
