import { createFileService } from '@/native/files/createFileService';

import { ANDROID_CACHE, FakeFileSystem, IOS_CACHE, IOS_TEMPORARY } from './support/FakeFileSystem';

const UUID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';
const IOS_UUID = UUID.toUpperCase();

function setUp(platform: 'android' | 'ios' = 'android') {
  const fileSystem = new FakeFileSystem(platform);
  return { fileSystem, files: createFileService(fileSystem) };
}

describe('readBytes', () => {
  test.each([
    { offset: 1, byteCount: 3, expected: [0x80, 0xff, 0x0a] },
    { offset: 3, byteCount: 100, expected: [0x0a, 0x41] },
    { offset: 5, byteCount: 100, expected: [] },
    { offset: 0, byteCount: 0, expected: [] },
  ])('reads $byteCount bytes at offset $offset', async ({ offset, byteCount, expected }) => {
    const { fileSystem, files } = setUp();
    fileSystem.files.set('/a b/backup', Buffer.from([0x00, 0x80, 0xff, 0x0a, 0x41]));

    const bytes = await files.readBytes('file:///a%20b/backup', offset, byteCount);

    expect([...bytes]).toEqual(expected);
  });
});

describe('deleteFile', () => {
  test('deletes the file that an encoded URI names', async () => {
    const { fileSystem, files } = setUp();
    fileSystem.addFile('/cache/50% #1.md');

    await files.deleteFile('file:///cache/50%25%20%231.md');

    expect(fileSystem.listPaths()).toEqual([]);
  });

  test('resolves when the file does not exist', async () => {
    await expect(setUp().files.deleteFile('file:///cache/gone.jpg')).resolves.toBeUndefined();
  });

  test('rejects when the file remains', async () => {
    const { fileSystem, files } = setUp();
    fileSystem.addFile('/cache/page.jpg');
    fileSystem.unlink = () => Promise.reject(new Error('Permission denied'));

    await expect(files.deleteFile('file:///cache/page.jpg')).rejects.toThrow('Permission denied');
  });
});

describe('deleteTemporaryFiles', () => {
  test.each([
    {
      platform: 'android' as const,
      ownPaths: [
        `${ANDROID_CACHE}/VisionCamera_8134412.jpg`,
        `${ANDROID_CACHE}/rn_image_picker_lib_temp_${UUID}.webp`,
        `${ANDROID_CACHE}/exports/${UUID}/Walden.md`,
        `${ANDROID_CACHE}/${UUID}/document`,
      ],
      otherPaths: [`${ANDROID_CACHE}/image_cache/entry`, `${ANDROID_CACHE}/RKStorage.lck`],
    },
    {
      platform: 'ios' as const,
      ownPaths: [
        `${IOS_TEMPORARY}/${IOS_UUID}.jpeg`,
        `${IOS_TEMPORARY}/${IOS_UUID}.png`,
        `${IOS_TEMPORARY}/app.quoterom-Inbox/backup.json`,
        `${IOS_CACHE}/exports/${UUID}/Walden.md`,
        `${IOS_CACHE}/${IOS_UUID}/document`,
      ],
      otherPaths: [
        `${IOS_TEMPORARY}/etilqs_4f2a`,
        `${IOS_TEMPORARY}/${IOS_UUID}/system.tmp`,
        `${IOS_CACHE}/app.quoterom/com.apple.metal/functions.data`,
      ],
    },
  ])("deletes only the app's files on $platform", async ({ platform, ownPaths, otherPaths }) => {
    const { fileSystem, files } = setUp(platform);
    for (const path of [...ownPaths, ...otherPaths]) fileSystem.addFile(path);

    await files.deleteTemporaryFiles();

    expect(fileSystem.listPaths()).toEqual(otherPaths);
  });
});
