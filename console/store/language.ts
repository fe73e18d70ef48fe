import { LANGUAGES } from '@galet/contract/language';
import type { AppStore } from '../../src/store/createStore';
import { settingsChanged } from '../../src/store/slices/settings';

const STORAGE_KEY = 'galet.console.language';

/** The language is all that the console leaves in the browser once its tab is closed. */
export function rememberLanguage(store: AppStore): void {
  const stored = localStorage.getItem(STORAGE_KEY);
  let saved = LANGUAGES.find(language => language === stored) ?? null;
  store.dispatch(settingsChanged({ language: saved }));
  store.subscribe(() => {
    const { language } = store.getState().settings;
    if (language && language !== saved) {
      saved = language;
      localStorage.setItem(STORAGE_KEY, language);
    }
  });
}
