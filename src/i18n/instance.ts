import {createInstance} from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';
import {en} from './en';
import {nl} from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// Hermes has no Intl.PluralRules. For a language code without a region, i18next
// then selects "one" for count=1 and "other" otherwise, which fits both languages.
export const LANGUAGES = ['en', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en, nl},
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // Text components do not parse markup, so HTML escaping would corrupt names.
  interpolation: {escapeValue: false},
});

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
}

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** Returns the current language and re-renders when it changes. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
