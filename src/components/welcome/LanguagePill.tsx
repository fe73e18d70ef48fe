import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@galet/contract/language';
import { useLanguage } from '../../hooks/useLanguage';
import { Segmented } from '../common/Segmented';

const CHOICES = LANGUAGES.map(value => ({
  value,
  label: value.toUpperCase(),
  caption: { en: 'EN, English', fr: 'FR, français' }[value],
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
