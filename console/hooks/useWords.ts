import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

/** The console's words, and the app's under `translation:`. */
export function useWords(): TFunction<['console', 'translation']> {
  return useTranslation(['console', 'translation']).t;
}
