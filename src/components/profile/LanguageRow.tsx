import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@galet/contract/language';
import { useSharedLanguage } from '../../hooks/profile/useProfile';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { ListRow } from '../common/ListRow';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useSharedLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        tone="violet"
        title={t('profile.language')}
        caption={LANGUAGE_NAMES[language]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label={t('profile.language')}
          choices={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={language}
          onChange={setLanguage}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
