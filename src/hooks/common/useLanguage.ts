import type { Language } from '@galet/contract/language';
import { selectLanguage, settingsChanged } from '../../store/slices/settings';
import { useAppDispatch, useAppSelector } from '../data/useStore';

export function useLanguage(): [Language, (language: Language) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(selectLanguage),
    language => dispatch(settingsChanged({ language })),
  ];
}
