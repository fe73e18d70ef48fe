import { LANGUAGES, type Language } from '@galet/contract/language';
import type { Choice } from '../../src/utils/choices';
import { useWords } from './useWords';

export function useLanguageChoices(): Choice<Language>[] {
  const t = useWords();
  return LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) }));
}
