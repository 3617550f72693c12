import { createWasmConnection } from '../../dev/services/createWasmConnection';
import { openDatabase } from '../support/openDatabase';

test('binds parameters and returns rows as objects', async () => {
  const connection = createWasmConnection(await openDatabase());

  expect(await connection.execute('SELECT ? AS title', ['Walden'])).toEqual([{ title: 'Walden' }]);
});

test('rejects a string with several statements', async () => {
  const connection = createWasmConnection(await openDatabase());

  await expect(connection.execute('SELECT 1; SELECT 2')).rejects.toThrow('exactly one statement');
});
