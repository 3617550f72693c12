import { spawnSync } from 'node:child_process';

const NETWORK_SAMPLES = [
  'await fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
  'navigator.sendBeacon(url);',
  'fileSystem.downloadFile(options);',
  'fileSystem.uploadFiles(options);',
  'Linking.openURL(url);',
  'Image.prefetch(url);',
  "showImage({ uri: 'https://example.com/cover.png' });",
  'showImage({ uri: `https://example.com/${id}.png` });',
];

const HERMES_SAMPLES = [
  'new TextDecoder();',
  'crypto.randomUUID();',
  'structuredClone(book);',
  'Buffer.from(text);',
  'books.toSorted();',
  'Object.groupBy(books, getKey);',
  'await Array.fromAsync(books);',
  'RegExp.escape(text);',
  'new Intl.Segmenter();',
  'new Intl.RelativeTimeFormat();',
  '/[\\p{L}--a]/v.test(text);',
  "new RegExp(pattern, 'gv');",
  'booksById.values().map(getTitle);',
];

const INDIRECT_SAMPLES = [
  'await globalThis.fetch(url);',
  'await window.fetch(url);',
  'await global.fetch(url);',
];

const ALLOWED_SAMPLES = [
  'new TextEncoder();',
  'new Intl.Collator();',
  'Object.values(record).map(getTitle);',
  '[...booksById.values()].map(getTitle);',
  "new RegExp(pattern, 'gu');",
  "showImage({ uri: 'file:///cache/page.jpg' });",
];

const SAMPLES = [...NETWORK_SAMPLES, ...HERMES_SAMPLES, ...INDIRECT_SAMPLES, ...ALLOWED_SAMPLES];

let lintMessages: { line: number; message: string }[];

// One ESLint run with the project's configuration: each sample is a line of a file in src/.
beforeAll(() => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--stdin',
      '--stdin-filename=src/lib/errors.ts',
      '--format=json',
    ],
    { input: SAMPLES.join('\n'), encoding: 'utf8' },
  );
  lintMessages = JSON.parse(stdout)[0].messages;
});

function getMessages(sample: string): string[] {
  const sampleLine = SAMPLES.indexOf(sample) + 1;
  return lintMessages.filter(({ line }) => line === sampleLine).map(({ message }) => message);
}

test.each(NETWORK_SAMPLES)('rejects the network access in %s', (sample) => {
  expect(getMessages(sample)).toEqual([expect.stringContaining('no network calls')]);
});

test.each(HERMES_SAMPLES)('rejects the missing built-in in %s', (sample) => {
  expect(getMessages(sample)).toEqual([expect.stringContaining('Hermes lacks')]);
});

test.each(INDIRECT_SAMPLES)('rejects the global object in %s', (sample) => {
  expect(getMessages(sample)).toEqual([expect.stringContaining('Name the global directly')]);
});

test.each(ALLOWED_SAMPLES)('accepts %s', (sample) => {
  expect(getMessages(sample)).toEqual([]);
});
