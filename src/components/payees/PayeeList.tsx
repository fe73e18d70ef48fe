import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payee } from '@galet/contract/api';
import { matchesSearch } from '../../utils/choices';
import { RowGroup } from '../common/Card';
import { Column } from '../common/Layout';
import { SearchBar } from '../common/SearchBar';
import { Text } from '../common/Text';
import { PayeeRow } from './PayeeRow';

interface Props {
  payees: Payee[];
  onPick(payee: Payee): void;
  /** A row above the payees. */
  children?: ReactNode;
}

const SEEN_AT_A_GLANCE = 6;

export function PayeeList({ payees, onPick, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = payees.filter(({ name, nickname, iban }) =>
    [name, nickname ?? '', iban].some(text => matchesSearch(text, search)),
  );
  return (
    <Column>
      {(payees.length > SEEN_AT_A_GLANCE || search !== '') && (
        <SearchBar
          label={t('payees.search')}
          value={search}
          onChange={setSearch}
        />
      )}
      <RowGroup>
        {children}
        {found.map(payee => (
          <PayeeRow
            key={payee.id}
            payee={payee}
            onPress={() => onPick(payee)}
          />
        ))}
      </RowGroup>
      {search !== '' && found.length === 0 && (
        <Text color="secondary" align="center">
          {t('common.noMatch')}
        </Text>
      )}
    </Column>
  );
}
