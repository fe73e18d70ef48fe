import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../utils/choices';
import { Button } from './Button';
import { ChoiceList, type ChoiceProps } from './ChoiceList';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

const PAGE = 30;

/** Picks one choice and closes. A long list gets a search bar. */
export function ChoiceSheet<Value extends string>({
  choices,
  onChange,
  onClose,
  ...list
}: ChoiceProps<Value> & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE);
  const isLong = choices.length > PAGE;
  const found = choices.filter(({ label, caption = '' }) =>
    [label, caption].some(text => matchesSearch(text, search)),
  );

  return (
    <Sheet
      title={list.label}
      onClose={onClose}
      tall={isLong}
      header={
        isLong && (
          <SearchBar
            label={t('common.search')}
            value={search}
            onChange={setSearch}
          />
        )
      }
    >
      {found.length === 0 ? (
        <Text color="secondary" align="center">
          {t('common.noMatch')}
        </Text>
      ) : (
        <ChoiceList
          {...list}
          choices={found.slice(0, shown)}
          onChange={value => {
            onClose();
            onChange(value);
          }}
        />
      )}
      {found.length > shown && (
        <Button
          label={t('common.seeAll')}
          variant="quiet"
          onPress={() => setShown(Infinity)}
        />
      )}
    </Sheet>
  );
}
