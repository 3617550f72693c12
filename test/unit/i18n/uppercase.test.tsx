import { render, screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import type { Language } from '@/i18n/languages';
import type { TextPreset } from '@/theme/typography';

import { createI18nWrapper } from './createI18nWrapper';

function renderText(language: Language, preset: TextPreset, text: string) {
  render(<AppText preset={preset}>{text}</AppText>, { wrapper: createI18nWrapper(language) });
}

test.each<TextPreset>(['screenTitle', 'terminal', 'caption'])(
  'the %s preset maps i to İ and ı to I in Turkish',
  (preset) => {
    renderText('tr', preset, 'Kitaplık');

    expect(screen.root).toHaveTextContent('KİTAPLIK');
  },
);

test('maps i to I in other languages', () => {
  renderText('de', 'screenTitle', 'Bibliothek');

  expect(screen.root).toHaveTextContent('BIBLIOTHEK');
});

test('keeps the case of body text', () => {
  renderText('tr', 'body', 'Kitaplık');

  expect(screen.root).toHaveTextContent('Kitaplık');
});
