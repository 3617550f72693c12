import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listMessages } from './listMessages';

const SOURCE_DIRECTORY = join(__dirname, '../../../src');

/** Normalizes the double quotes of JSX attributes to single quotes. */
function readSourceCode(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n')
    .replaceAll('"', "'");
}

/** `getErrorMessage` builds `errors.<code>.title` and `errors.<code>.detail` from the code. */
function getSourceLiteral(key: string): string {
  const [section, errorCode] = key.split('.');
  return `'${section === 'errors' ? errorCode : key}'`;
}

test('every English key is used in src/', () => {
  const sourceCode = readSourceCode();

  const unusedKeys = listMessages('en')
    .map(({ baseKey }) => baseKey)
    .filter((key) => !sourceCode.includes(getSourceLiteral(key)));

  expect(unusedKeys).toEqual([]);
});
