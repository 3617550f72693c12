import { LANGUAGES, type Language } from '@/i18n/languages';
import { resources } from '@/i18n/resources';

import { listMessages, type Message } from './listMessages';

const MAX_TITLE_WORD_LENGTH = 20;
/** These wrap between any two characters. */
const UNSPACED_LANGUAGES: Language[] = ['ja', 'zh-Hans'];
/** The labels of a row share `maxLength` monospace characters on a 320 dp screen. */
const LABEL_ROWS = [
  { keys: ['tabs.library'], maxLength: 13 },
  { keys: ['tabs.scan'], maxLength: 13 },
  { keys: ['tabs.settings'], maxLength: 13 },
  { keys: ['result.retake', 'common.done'], maxLength: 17 },
  { keys: ['result.savePage', 'result.addPage'], maxLength: 28 },
  { keys: ['result.pagePrefix'], maxLength: 4 },
  { keys: ['result.pageDetected'], maxLength: 11 },
  { keys: ['search.label'], maxLength: 27 },
];

const englishMessages = listMessages('en');

function listExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = englishMessages.flatMap(({ key, baseKey }) =>
    key === baseKey ? key : pluralCategories.map((category) => `${baseKey}_${category}`),
  );
  return [...new Set(keys)];
}

function getEnglishText({ baseKey }: Message): string {
  return englishMessages.find((message) => message.baseKey === baseKey)?.text ?? '';
}

function listPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

function isUppercase(text: string, language: Language): boolean {
  const literalText = text.replace(/{{.*?}}/g, '');
  return /\p{L}/u.test(literalText) && literalText === literalText.toLocaleUpperCase(language);
}

test('registers one resource for each language', () => {
  expect(Object.keys(resources).sort()).toEqual([...LANGUAGES].sort());
});

describe.each(LANGUAGES)('%s', (language) => {
  const messages = listMessages(language);

  test('has exactly the English keys, with every plural form of the language', () => {
    expect(messages.map(({ key }) => key).sort()).toEqual(listExpectedKeys(language).sort());
  });

  test('has the English placeholders in every message', () => {
    const actual = messages.map(({ key, text }) => [key, listPlaceholders(text)]);
    const expected = messages.map((message) => [
      message.key,
      listPlaceholders(getEnglishText(message)),
    ]);

    expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
  });

  test('has no empty or padded message', () => {
    expect(messages.filter(({ text }) => text === '' || text !== text.trim())).toEqual([]);
  });

  test('is uppercase wherever English is', () => {
    const terminalMessages = messages.filter(
      (message) => !message.key.startsWith('dates.') && isUppercase(getEnglishText(message), 'en'),
    );

    expect(terminalMessages.filter(({ text }) => !isUppercase(text, language))).toEqual([]);
  });

  test('keeps each row of labels within its length limit', () => {
    const overflowingRows = LABEL_ROWS.filter(({ keys, maxLength }) => {
      const labels = messages.filter(({ key }) => keys.includes(key)).map(({ text }) => text);
      return labels.join('').length > maxLength;
    });

    expect(overflowingRows).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => !UNSPACED_LANGUAGES.includes(language)))(
  '%s has no title word that is wider than a narrow screen',
  (language) => {
    const words = listMessages(language)
      .filter(({ key }) => /title$/i.test(key))
      .flatMap(({ text }) => text.split(' '));

    expect(words.filter((word) => word.length > MAX_TITLE_WORD_LENGTH)).toEqual([]);
  },
);
