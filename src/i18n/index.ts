import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en.json';
import fr from './locales/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Namespaces;
  }
}

export interface Namespaces {
  translation: typeof en;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  initAsync: false,
  // React escapes what it renders, and users' text must never be read as a key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
