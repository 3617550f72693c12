import { createI18n } from '@/i18n/createI18n';
import { LANGUAGES, type Language } from '@/i18n/languages';

const EXPECTED_COUNTS: Record<Language, string> = {
  en: '12,345 books',
  es: '12.345 libros',
  fr: '12\u202f345 livres',
  de: '12.345 Bücher',
  it: '12.345 libri',
  pt: '12.345 livros',
  nl: '12.345 boeken',
  pl: '12\u00a0345 książek',
  ru: '12\u00a0345 книг',
  tr: '12.345 kitap',
  ja: '12,345冊',
  ko: '책 12,345권',
  'zh-Hans': '12,345 本书',
};

const i18n = createI18n();

test.each(LANGUAGES)('groups the digits of a count in %s', (lng) => {
  expect(i18n.t('common.bookCount', { count: 12_345, lng })).toBe(EXPECTED_COUNTS[lng]);
});

test.each(LANGUAGES)('does not group the digits of a page number in %s', (lng) => {
  expect(i18n.t('common.page', { page: 12_345, lng })).toContain('12345');
});

test('puts the percent sign first in Turkish', () => {
  expect(i18n.t('common.percent', { percent: 40, lng: 'tr' })).toBe('%40');
});
