import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@galet/contract/language';
import { useLanguage } from '../../hooks/common/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { Segmented } from './Segmented';

const CHOICES = LANGUAGES.map(value => ({
  value,
  label: value.toUpperCase(),
  caption: `${value.toUpperCase()}, ${LANGUAGE_NAMES[value]}`,
}));

export function LanguagePill(): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useLanguage();
  return (
    <Segmented
      label={t('profile.language')}
      choices={CHOICES}
      value={language}
      onChange={setLanguage}
    />
  );
}
