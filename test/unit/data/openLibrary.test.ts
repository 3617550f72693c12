import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Database } from '@sqlite.org/sqlite-wasm';

import { openLibrary } from '@/data/openLibrary';

import { createWasmConnection } from '../../../dev/services/createWasmConnection';
import { openDatabase } from '../../support/openDatabase';
import { buildHighlightInput, buildHighlights, WALDEN } from '../../support/records';
import { openDatabaseFile, readDatabaseFile } from './support/databaseFile';
import { readSnapshot, seedLibrary } from './support/repositories';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures');

let database: Database;

function openRepository() {
  return openLibrary(createWasmConnection(database));
}

describe('a new database', () => {
  beforeEach(async () => {
    database = await openDatabase();
  });

  test('gets schema version 1', async () => {
    await openRepository();

    expect(database.selectValue('PRAGMA user_version')).toBe(1);
  });

  test('is not written to when it is opened again', async () => {
    await seedLibrary(await openRepository());
    const originalFile = readDatabaseFile(database);

    await openRepository();

    expect(readDatabaseFile(database).equals(originalFile)).toBe(true);
  });

  test('enforces unique books with an index', async () => {
    await seedLibrary(await openRepository());

    expect(() => database.exec("UPDATE books SET bookKey = 'same'")).toThrow('UNIQUE');
  });

  test('enforces the foreign key from highlights to books', async () => {
    await seedLibrary(await openRepository(), buildHighlights(1));

    expect(() => database.exec("UPDATE highlights SET bookId = 'unknown'")).toThrow('FOREIGN KEY');
  });

  test('holds no deleted text after deleteAllData', async () => {
    const repository = await openRepository();
    await seedLibrary(repository, buildHighlights(300, { text: 'secret', note: 'secret' }));
    await repository.createHighlight(buildHighlightInput({ text: 'secret '.repeat(2_500) }));
    await repository.updateHighlight('bulk-7', buildHighlightInput({ text: 'Edited secret.' }));
    await repository.createBook({ title: 'Secret', author: 'Secret' });
    expect(readDatabaseFile(database).toString('latin1')).toMatch(/secret/i);

    await repository.deleteAllData();

    expect(/secret|walden/i.test(readDatabaseFile(database).toString('latin1'))).toBe(false);
  });
});

test('rejects a newer database and leaves its file unchanged', async () => {
  database = await openDatabase();
  database.exec('CREATE TABLE shelves (name TEXT); PRAGMA user_version = 2');
  const originalFile = readDatabaseFile(database);

  await expect(openRepository()).rejects.toMatchObject({ code: 'databaseTooNew' });
  expect(readDatabaseFile(database).equals(originalFile)).toBe(true);
});

describe('a version 1 database file', () => {
  beforeEach(async () => {
    database = await openDatabaseFile(
      readFileSync(join(FIXTURE_DIRECTORY, 'database-version-1.sqlite')),
    );
  });

  test('keeps every record', async () => {
    const expected = readFileSync(
      join(FIXTURE_DIRECTORY, 'database-version-1.expected.json'),
      'utf8',
    );

    expect(await readSnapshot(await openRepository())).toEqual(JSON.parse(expected));
  });

  test('is searchable', async () => {
    const repository = await openRepository();

    expect(await repository.searchHighlights('STRASSE', 0, 10)).toMatchObject({ totalCount: 1 });
  });

  test('rejects a duplicate of a stored book', async () => {
    const repository = await openRepository();

    await expect(repository.createBook(WALDEN)).rejects.toMatchObject({ code: 'duplicateBook' });
  });

  test('gets the same schema as a new database', async () => {
    const newDatabase = await openDatabase();
    await openLibrary(createWasmConnection(newDatabase));
    const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

    await openRepository();

    expect(database.selectArrays(schemaQuery)).toEqual(newDatabase.selectArrays(schemaQuery));
  });
});
