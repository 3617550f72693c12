import { LANGUAGES } from '@/i18n/languages';
import { resolveLanguage } from '@/i18n/resolveLanguage';

test.each(LANGUAGES.filter((language) => language !== 'zh-Hans'))(
  'matches %s by its language code',
  (languageCode) => {
    expect(resolveLanguage([{ languageCode }, { languageCode: 'zh' }])).toBe(languageCode);
  },
);

test('takes the first supported locale', () => {
  const locales = [{ languageCode: 'sw' }, { languageCode: 'fr' }, { languageCode: 'de' }];

  expect(resolveLanguage(locales)).toBe('fr');
});

test('ignores the script and the country outside Chinese', () => {
  expect(resolveLanguage([{ languageCode: 'pt', scriptCode: 'Latn', countryCode: 'MO' }])).toBe(
    'pt',
  );
});

test('falls back to English when no locale is supported', () => {
  expect(resolveLanguage([{ languageCode: 'sw', countryCode: 'KE' }])).toBe('en');
});

test('falls back to English when the device reports no locale', () => {
  expect(resolveLanguage([])).toBe('en');
});

describe('Chinese', () => {
  const nextLocale = { languageCode: 'ja' };

  test.each(['CN', 'SG', 'US', undefined])('is Simplified with no script in %s', (countryCode) => {
    expect(resolveLanguage([{ languageCode: 'zh', countryCode }, nextLocale])).toBe('zh-Hans');
  });

  test.each(['TW', 'HK', 'MO'])('is skipped as Traditional with no script in %s', (countryCode) => {
    expect(resolveLanguage([{ languageCode: 'zh', countryCode }, nextLocale])).toBe('ja');
  });

  test('matches the Hans script in a Traditional country', () => {
    const locale = { languageCode: 'zh', scriptCode: 'Hans', countryCode: 'HK' };

    expect(resolveLanguage([locale, nextLocale])).toBe('zh-Hans');
  });

  test('skips the Hant script in a Simplified country', () => {
    const locale = { languageCode: 'zh', scriptCode: 'Hant', countryCode: 'CN' };

    expect(resolveLanguage([locale, nextLocale])).toBe('ja');
  });
});
