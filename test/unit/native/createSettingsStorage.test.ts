import { DiskFullError } from '@/lib/errors';
import { createSettingsStorage } from '@/native/createSettingsStorage';

import { FakeFileSystem } from './support/FakeFileSystem';

function setUp() {
  const items = new Map<string, string>();
  const asyncStorage = {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
  };
  return { asyncStorage, storage: createSettingsStorage(asyncStorage, new FakeFileSystem('ios')) };
}

test('reads the record that it wrote', async () => {
  const { storage } = setUp();

  await storage.writeRecord('{"scanlines":false}');

  expect(await storage.readRecord()).toBe('{"scanlines":false}');
});

test("maps Android's SQLiteFullException to DiskFullError", async () => {
  const { asyncStorage, storage } = setUp();
  asyncStorage.setItem.mockRejectedValue(
    new Error('database or disk is full (code 13 SQLITE_FULL)'),
  );

  await expect(storage.writeRecord('{}')).rejects.toThrow(DiskFullError);
});
