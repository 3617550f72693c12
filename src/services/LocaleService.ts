export interface DeviceLocale {
  languageCode: string;
  scriptCode?: string;
  countryCode?: string;
}

export interface LocaleService {
  /** The user's preferred locales, most preferred first. */
  getLocales(): DeviceLocale[];
}
