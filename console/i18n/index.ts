import { i18n } from '../../src/i18n';
import en from './en.json';
import fr from './fr.json';

declare module '../../src/i18n' {
  interface Namespaces {
    console: typeof en;
  }
}

i18n.addResourceBundle('en', 'console', en);
i18n.addResourceBundle('fr', 'console', fr satisfies typeof en);
