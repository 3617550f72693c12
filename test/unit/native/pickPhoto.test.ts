import type { ImagePickerResponse } from 'react-native-image-picker';

import { DiskFullError } from '@/lib/errors';
import { pickPhoto } from '@/native/pickers/pickPhoto';

import { ANDROID_CACHE, FakeFileSystem, IOS_TEMPORARY } from './support/FakeFileSystem';

const PHOTO_PATH = `${ANDROID_CACHE}/rn_image_picker_lib_temp_1.jpg`;

/** The picker writes `writtenPaths` and then responds. */
function runPicker(
  fileSystem: FakeFileSystem,
  response: ImagePickerResponse,
  writtenPaths: string[] = [],
) {
  return pickPhoto({
    fileSystem,
    async launchImageLibrary() {
      for (const path of writtenPaths) fileSystem.addFile(path);
      return response;
    },
  });
}

test('asks for one JPEG-compatible photo without access to the library', async () => {
  const launchImageLibrary = jest.fn().mockResolvedValue({ didCancel: true });

  await pickPhoto({ fileSystem: new FakeFileSystem('ios'), launchImageLibrary });

  const [options] = launchImageLibrary.mock.calls[0];
  expect(options).toMatchObject({ mediaType: 'photo', assetRepresentationMode: 'compatible' });
  expect(options).not.toHaveProperty('includeExtra');
});

test('resolves to null on cancel', async () => {
  expect(await runPicker(new FakeFileSystem('ios'), { didCancel: true })).toBeNull();
});

test('returns and keeps the copy that iOS names without /private', async () => {
  const fileSystem = new FakeFileSystem('ios');
  const path = `${IOS_TEMPORARY}/3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpg`;
  const uri = `file://${path.replace('/private', '')}`;

  expect(await runPicker(fileSystem, { assets: [{ uri, fileSize: 7 }] }, [path])).toBe(uri);
  expect(fileSystem.listPaths()).toEqual([path]);
});

test("deletes Android's second copy and keeps a photo that is in use", async () => {
  const fileSystem = new FakeFileSystem('android');
  const earlierPath = `${ANDROID_CACHE}/rn_image_picker_lib_temp_0.jpg`;
  fileSystem.addFile(earlierPath);

  await runPicker(fileSystem, { assets: [{ uri: `file://${PHOTO_PATH}`, fileSize: 7 }] }, [
    PHOTO_PATH,
    `${ANDROID_CACHE}/rn_image_picker_lib_temp_2.jpg`,
  ]);

  expect(fileSystem.listPaths()).toEqual([earlierPath, PHOTO_PATH]);
});

test('rejects with the message of an error response', async () => {
  const response = { errorCode: 'others' as const, errorMessage: 'Unsupported file type' };

  await expect(runPicker(new FakeFileSystem('android'), response)).rejects.toThrow(
    'Unsupported file type',
  );
});

test('maps an empty copy on a full disk to DiskFullError', async () => {
  const fileSystem = new FakeFileSystem('android');
  fileSystem.freeByteCount = 0;

  await expect(
    runPicker(fileSystem, { assets: [{ uri: `file://${PHOTO_PATH}`, fileSize: 0 }] }),
  ).rejects.toThrow(DiskFullError);
});
