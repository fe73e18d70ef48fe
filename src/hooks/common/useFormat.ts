import { useMemo } from 'react';
import { selectLanguage } from '../../store/slices/settings';
import { createFormat, type Format } from '../../utils/format';
import { useAppSelector } from '../data/useStore';

export function useFormat(): Format {
  const language = useAppSelector(selectLanguage);
  return useMemo(() => createFormat(language), [language]);
}
