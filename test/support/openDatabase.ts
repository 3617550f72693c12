import { constants, runInThisContext } from 'node:vm';

// sqlite-wasm is ESM-only, so Node's loader has to import it in place of Jest's.
const importWithNode = runInThisContext('(specifier) => import(specifier)', {
  filename: __filename,
  importModuleDynamically: constants.USE_MAIN_CONTEXT_DEFAULT_LOADER,
});

// sqlite-wasm reads its options from this global of Node's own context. It warns about each failed
// statement before it throws, and the fault tests make many fail.
runInThisContext('globalThis').sqlite3ApiConfig = { warn() {} };

const sqlitePromise = importWithNode('@sqlite.org/sqlite-wasm').then((module) =>
  module.default({ print() {}, printErr() {} }),
);

/** Opens an empty in-memory SQLite database. */
export async function openDatabase() {
  const sqlite = await sqlitePromise;
  return new sqlite.oo1.DB(':memory:');
}
