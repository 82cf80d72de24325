// Hermes has no Intl.PluralRules, and without it i18next counts as English does.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language } from './languages';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
};

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
