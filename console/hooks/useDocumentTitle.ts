import { useEffect } from 'react';
import { useLanguage } from '../../src/hooks/common/useLanguage';

export function useDocumentTitle(title: string): void {
  const [language] = useLanguage();
  useEffect(() => {
    document.title = `${title} · Galet`;
    document.documentElement.lang = language;
  }, [language, title]);
}
