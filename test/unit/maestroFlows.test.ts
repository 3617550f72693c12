/** @jest-environment node */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseAllDocuments } from 'yaml';

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => path.join(directory, name));
}

/** Returns the values of every `key` at any depth of `node`. */
function collectValues(node, key) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([name, value]) =>
    name === key ? [value] : collectValues(value, key),
  );
}

const flows = listFiles('test/e2e', /(?<!config)\.yaml$/).map((file) => {
  const [header, commands] = parseAllDocuments(readFileSync(file, 'utf8')).map((yaml) =>
    yaml.toJS(),
  );
  return { file, header, commands };
});

test('every id in a flow is a testID in the app', () => {
  const source = listFiles('src', /\.tsx$/).map((file) => readFileSync(file, 'utf8'));
  const testIds = [...source.join().matchAll(/testID(?:="|: ')([\w-]+)/g)].map(([, id]) => id);

  const usedIds = collectValues(flows, 'id');

  expect(usedIds).toContain('library-tab');
  expect(usedIds.filter((id) => !testIds.includes(id))).toEqual([]);
});

test('every flow and image that a flow names exists', () => {
  const referencedFiles = flows.flatMap(({ file, commands }) =>
    [...collectValues(commands, 'runFlow'), ...collectValues(commands, 'addMedia').flat()].map(
      (reference) => path.join(path.dirname(file), reference.file ?? reference),
    ),
  );

  expect(referencedFiles).toContain('test/e2e/images/page.png');
  expect(referencedFiles.filter((file) => !existsSync(file))).toEqual([]);
});

test('every flow targets the application id', () => {
  expect(new Set(flows.map(({ header }) => header.appId))).toEqual(new Set(['app.quoterom']));
});
