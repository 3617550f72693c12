import { createSqlConnection } from '@/native/createSqlConnection';

function setUp() {
  const executeAsync = jest.fn().mockResolvedValue({ rowsAffected: 0, results: [{ id: 'a' }] });
  const openDatabase = jest.fn().mockReturnValue({ executeAsync });
  return { connection: createSqlConnection(openDatabase), executeAsync, openDatabase };
}

test('passes the parameters and returns the rows of `results`', async () => {
  const { connection, executeAsync } = setUp();

  expect(await connection.execute('SELECT ?, ?', ['a', null])).toEqual([{ id: 'a' }]);
  expect(executeAsync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
});

test('opens the database once, at the first statement', async () => {
  const { connection, openDatabase } = setUp();
  expect(openDatabase).not.toHaveBeenCalled();

  await Promise.all([connection.execute('SELECT 1'), connection.execute('SELECT 2')]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('rejects when opening fails, and opens again at the next statement', async () => {
  const { connection, openDatabase } = setUp();
  openDatabase.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(connection.execute('SELECT 1')).rejects.toThrow('unable to open database file');
  await expect(connection.execute('SELECT 1')).resolves.toHaveLength(1);
});
