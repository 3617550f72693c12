import type { Database } from '@sqlite.org/sqlite-wasm';

import type { LibraryRepository } from '@/data/LibraryRepository';
import { openLibrary } from '@/data/openLibrary';
import { DiskFullError } from '@/lib/errors';
import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

import { createWasmConnection } from '../../../dev/services/createWasmConnection';
import { openDatabase } from '../../support/openDatabase';
import {
  buildBook,
  buildHighlight,
  buildHighlightInput,
  buildHighlights,
  WALDEN,
} from '../../support/records';
import { restoreSilently, seedLibrary } from './support/repositories';

type Write = (repository: LibraryRepository) => Promise<unknown>;

const LONG_TEXT = 'я'.repeat(20_000);
const SNAPSHOT = { books: [WALDEN, buildBook('new')], highlights: buildHighlights(260) };

const WRITES: Record<string, Write> = {
  createBook: (repository) => repository.createBook({ title: 'Walking', author: '' }),
  updateBook: (repository) => repository.updateBook('walden', { title: 'Walking', author: '' }),
  deleteBook: (repository) => repository.deleteBook('walden'),
  createHighlight: (repository) =>
    repository.createHighlight(buildHighlightInput({ captureId: 'capture', page: 3 })),
  updateHighlight: (repository) =>
    repository.updateHighlight('a', { bookId: 'emma', text: 'Edited.', note: '', page: 3 }),
  fillCapturePage: (repository) => repository.fillCapturePage('capture', 3),
  setHighlightsPage: (repository) => repository.setHighlightsPage(['a'], 3),
  moveHighlights: (repository) => repository.moveHighlights(['a'], 'emma'),
  deleteHighlight: (repository) => repository.deleteHighlight('a'),
  reinsertHighlights: (repository) =>
    repository.reinsertHighlights([buildHighlight('b'), buildHighlight('c', { bookId: 'emma' })]),
  restoreSnapshot: (repository) => restoreSilently(repository, SNAPSHOT),
  deleteAllData: (repository) => repository.deleteAllData(),
};

const IO_ERROR = new Error('disk I/O error');
const FULL_ERROR = new Error('[SqlExecutionError] database or disk is full');

const FAULTS = [
  { name: 'an I/O error', error: IO_ERROR, rollsBack: false, expected: IO_ERROR },
  { name: 'a full disk', error: FULL_ERROR, rollsBack: false, expected: DiskFullError },
  {
    name: 'a full disk that rolls back',
    error: FULL_ERROR,
    rollsBack: true,
    expected: DiskFullError,
  },
];
type Fault = (typeof FAULTS)[number];

/** Records statements, and fails the one that `injectFault` selects. */
class FaultyConnection implements SqlConnection {
  statements: string[] = [];
  private injection?: { statementIndex: number; fault: Fault };

  constructor(readonly database: Database) {}

  injectFault(statementIndex: number, fault: Fault): void {
    this.statements = [];
    this.injection = { statementIndex, fault };
  }

  async execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    const statementIndex = this.statements.push(sql) - 1;
    if (statementIndex !== this.injection?.statementIndex) {
      return createWasmConnection(this.database).execute(sql, parameters);
    }
    const { error, rollsBack } = this.injection.fault;
    if (rollsBack && !sql.startsWith('BEGIN')) this.database.exec('ROLLBACK');
    throw error;
  }
}

function dumpDatabase(database: Database) {
  const tables = database.selectValues("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return {
    version: database.selectValue('PRAGMA user_version'),
    tables: tables.map((table) => [table, database.selectArrays(`SELECT * FROM ${table}`)]),
  };
}

async function openSeededLibrary() {
  const database = await openDatabase();
  const connection = new FaultyConnection(database);
  const repository = await openLibrary(connection);
  await seedLibrary(repository, [buildHighlight('a', { captureId: 'capture' })]);
  connection.statements = [];
  return { database, connection, repository };
}

describe.each(FAULTS)('$name', (fault) => {
  test.each(Object.entries(WRITES))(
    'at each statement of %s is recoverable',
    async (_name, write) => {
      const reference = await openSeededLibrary();
      await write(reference.repository);
      const statementCount = reference.connection.statements.length;
      expect(statementCount).toBeGreaterThanOrEqual(3);

      for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
        const { database, connection, repository } = await openSeededLibrary();
        const original = dumpDatabase(database);
        connection.injectFault(statementIndex, fault);

        await expect(write(repository)).rejects.toThrow(fault.expected);
        expect(dumpDatabase(database)).toEqual(original);

        await write(repository);
        expect(dumpDatabase(database)).not.toEqual(original);
      }
    },
  );

  test('at each statement of the migration is recoverable', async () => {
    const reference = new FaultyConnection(await openDatabase());
    await openLibrary(reference);
    const beginIndex = reference.statements.indexOf('BEGIN IMMEDIATE');
    expect(beginIndex).toBeGreaterThan(0);

    for (let index = beginIndex; index < reference.statements.length; index += 1) {
      const connection = new FaultyConnection(await openDatabase());
      connection.injectFault(index, fault);

      await expect(openLibrary(connection)).rejects.toThrow(fault.expected);
      expect(dumpDatabase(connection.database)).toEqual({ version: 0, tables: [] });

      await openLibrary(connection);
      expect(dumpDatabase(connection.database)).toEqual(dumpDatabase(reference.database));
    }
  });
});

test.each([0, 1, 2, 3])('openLibrary can be repeated after PRAGMA %d fails', async (index) => {
  const connection = new FaultyConnection(await openDatabase());
  connection.injectFault(index, FAULTS[0]);
  await expect(openLibrary(connection)).rejects.toThrow(IO_ERROR);

  const repository = await openLibrary(connection);

  expect(await repository.listBooks()).toEqual([]);
});

describe('a real SQLITE_FULL', () => {
  const longHighlights = buildHighlights(2, { text: LONG_TEXT });
  const longInput = buildHighlightInput({ text: LONG_TEXT });

  test.each<[string, Write]>([
    ['createHighlight', (repository) => repository.createHighlight(longInput)],
    ['updateHighlight', (repository) => repository.updateHighlight('a', longInput)],
    ['reinsertHighlights', (repository) => repository.reinsertHighlights(longHighlights)],
    ['restoreSnapshot', (repository) => restoreSilently(repository, SNAPSHOT)],
  ])('in %s changes nothing until there is space', async (_name, write) => {
    const { database, repository } = await openSeededLibrary();
    const original = dumpDatabase(database);
    // SQLite raises a lower limit to the current page count.
    database.exec('PRAGMA max_page_count = 1');

    await expect(write(repository)).rejects.toThrow(DiskFullError);
    expect(dumpDatabase(database)).toEqual(original);

    database.exec('PRAGMA max_page_count = 1000');
    await write(repository);
    expect(dumpDatabase(database)).not.toEqual(original);
  });

  test('in the migration leaves the database empty', async () => {
    const database = await openDatabase();
    database.exec('PRAGMA max_page_count = 4');

    await expect(openLibrary(createWasmConnection(database))).rejects.toThrow(DiskFullError);
    expect(dumpDatabase(database)).toEqual({ version: 0, tables: [] });
  });
});

describe('concurrent calls', () => {
  test('never interleave their transactions', async () => {
    const { connection, repository } = await openSeededLibrary();

    await Promise.all([WRITES.restoreSnapshot(repository), WRITES.createHighlight(repository)]);

    const boundaries = connection.statements.filter((sql) => /^(BEGIN|COMMIT)/.test(sql));
    expect(boundaries).toEqual(['BEGIN IMMEDIATE', 'COMMIT', 'BEGIN IMMEDIATE', 'COMMIT']);
  });

  test('never read rows of a transaction that later rolls back', async () => {
    const { connection, repository } = await openSeededLibrary();
    const originalBooks = await repository.listBooks();
    let booksDuringRestore;

    const restoration = repository.restoreSnapshot(SNAPSHOT, () => {
      booksDuringRestore = repository.listBooks();
      connection.injectFault(1, FAULTS[0]);
    });

    await expect(restoration).rejects.toThrow(IO_ERROR);
    expect(await booksDuringRestore).toEqual(originalBooks);
  });
});
