import type { i18n } from 'i18next';

import type * as createI18nModule from '@/i18n/createI18n';

const COUNT_CASES = [
  { count: 0, ru: '0 цитат', pl: '0 cytatów' },
  { count: 1, ru: '1 цитата', pl: '1 cytat' },
  { count: 2, ru: '2 цитаты', pl: '2 cytaty' },
  { count: 5, ru: '5 цитат', pl: '5 cytatów' },
  { count: 11, ru: '11 цитат', pl: '11 cytatów' },
  { count: 12, ru: '12 цитат', pl: '12 cytatów' },
  { count: 21, ru: '21 цитата', pl: '21 cytatów' },
  { count: 22, ru: '22 цитаты', pl: '22 cytaty' },
  { count: 101, ru: '101 цитата', pl: '101 cytatów' },
  { count: 112, ru: '112 цитат', pl: '112 cytatów' },
];

describe.each([
  { runtime: 'with the full Intl API', removedMembers: [] },
  {
    runtime: 'without Intl.PluralRules and Intl.Locale, as on Hermes',
    removedMembers: ['PluralRules', 'Locale'],
  },
])('$runtime', ({ removedMembers }) => {
  const originalMembers = Object.getOwnPropertyDescriptors(Intl);
  let instance: i18n;

  beforeAll(() => {
    for (const member of removedMembers) Reflect.deleteProperty(Intl, member);
    // The polyfill inspects Intl when it is imported.
    jest.isolateModules(() => {
      instance = jest.requireActual<typeof createI18nModule>('@/i18n/createI18n').createI18n();
    });
  });

  afterAll(() => {
    Object.defineProperties(Intl, originalMembers);
  });

  test.each(COUNT_CASES)('formats $count as $ru in Russian', ({ count, ru }) => {
    expect(instance.t('common.highlightCount', { count, lng: 'ru' })).toBe(ru);
  });

  test.each(COUNT_CASES)('formats $count as $pl in Polish', ({ count, pl }) => {
    expect(instance.t('common.highlightCount', { count, lng: 'pl' })).toBe(pl);
  });

  test('uses the singular for 0 in French', () => {
    expect(instance.t('common.bookCount', { count: 0, lng: 'fr' })).toBe('0 livre');
  });

  test('uses the only Chinese form for 1', () => {
    expect(instance.t('common.bookCount', { count: 1, lng: 'zh-Hans' })).toBe('1 本书');
  });
});
