import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../core/api.generated';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGES: Language[] = ['en', 'es'];

/** Returns the first of `languageCodes` that the app has, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  const isLanguage = (code: string): code is Language =>
    LANGUAGES.some(language => language === code);
  return languageCodes.find(isLanguage) ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, es: { translation: es } },
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
