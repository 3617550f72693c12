import { renderHook } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { LANGUAGES, type Language } from '@/i18n/languages';
import { resources } from '@/i18n/resources';
import { useDateFormatter } from '@/i18n/useDateFormatter';

import { createI18nWrapper } from './createI18nWrapper';

const NOW = new Date(2025, 9, 20, 0, 30).getTime();
const THIS_YEAR = new Date(2025, 4, 7, 15, 4).getTime();
const LAST_YEAR = new Date(2024, 11, 31, 15, 4).getTime();

const EXPECTED_DATES: Record<Language, [thisYear: string, lastYear: string, dateTime: string]> = {
  en: ['7 May', '31 Dec 2024', '7 May 2025, 15:04'],
  es: ['7 may', '31 dic 2024', '7 may 2025, 15:04'],
  fr: ['7 mai', '31 déc. 2024', '7 mai 2025 à 15:04'],
  de: ['7. Mai', '31. Dez. 2024', '7. Mai 2025, 15:04'],
  it: ['7 mag', '31 dic 2024', '7 mag 2025, 15:04'],
  pt: ['7 de mai', '31 de dez de 2024', '7 de mai de 2025, 15:04'],
  nl: ['7 mei', '31 dec 2024', '7 mei 2025, 15:04'],
  pl: ['7 maj', '31 gru 2024', '7 maj 2025, 15:04'],
  ru: ['7 мая', '31 дек. 2024', '7 мая 2025, 15:04'],
  tr: ['7 May', '31 Ara 2024', '7 May 2025 15:04'],
  ja: ['5月7日', '2024年12月31日', '2025年5月7日 15:04'],
  ko: ['5월 7일', '2024년 12월 31일', '2025년 5월 7일 오후 3:04'],
  'zh-Hans': ['5月7日', '2024年12月31日', '2025年5月7日 15:04'],
};

function renderFormatter(language: Language) {
  return renderHook(useDateFormatter, { wrapper: createI18nWrapper(language) }).result.current;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(LANGUAGES)('%s', (language) => {
  const [thisYear, lastYear, dateTime] = EXPECTED_DATES[language];

  test('omits the current year', () => {
    expect(renderFormatter(language).formatDay(THIS_YEAR)).toBe(thisYear);
  });

  test('includes an earlier year', () => {
    expect(renderFormatter(language).formatDay(LAST_YEAR)).toBe(lastYear);
  });

  test('formats a date with its time', () => {
    expect(renderFormatter(language).formatDateTime(THIS_YEAR)).toBe(dateTime);
  });
});

test('names the current day', () => {
  expect(renderFormatter('de').formatDay(NOW)).toBe('Heute');
});

test('names the previous calendar day, even one hour ago', () => {
  const oneHourAgo = dayjs(NOW).subtract(1, 'hour').valueOf();

  expect(renderFormatter('de').formatDay(oneHourAgo)).toBe('Gestern');
});

test('resolves zh-Hans to a Chinese dayjs locale', () => {
  // The shipped Chinese patterns are numeric, so they would also pass with the English locale.
  jest.replaceProperty(resources['zh-Hans'].translation.dates, 'dayPattern', 'MMMM');

  expect(renderFormatter('zh-Hans').formatDay(THIS_YEAR)).toBe('五月');
});

test('does not change the global dayjs locale for zh-Hans', () => {
  renderFormatter('zh-Hans').formatDateTime(THIS_YEAR);

  expect(dayjs.locale()).toBe('en');
});
