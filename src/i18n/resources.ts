import de from './locales/de.json';
import en from './locales/en.json';
import ja from './locales/ja.json';
import ru from './locales/ru.json';

export const resources = {
  en: { translation: en },
  de: { translation: de },
  ru: { translation: ru },
  ja: { translation: ja },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
