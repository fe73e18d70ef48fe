import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import enChat from './locales/en/chat.json';
import enCore from './locales/en/core.json';
import enPayments from './locales/en/payments.json';
import enProducts from './locales/en/products.json';
import frChat from './locales/fr/chat.json';
import frCore from './locales/fr/core.json';
import frPayments from './locales/fr/payments.json';
import frProducts from './locales/fr/products.json';

const en = { ...enCore, ...enPayments, ...enProducts, ...enChat };
const fr: typeof en = { ...frCore, ...frPayments, ...frProducts, ...frChat };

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
