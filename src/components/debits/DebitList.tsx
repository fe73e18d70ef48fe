import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectDebit } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import type { RemotePages } from '../../hooks/data/useRemote';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { HeroCard } from '../common/HeroCard';
import { PagedList } from '../common/PagedList';
import { Section } from '../common/Section';
import { DEBIT_LOOKS } from './debitLooks';
import { DebitRow } from './DebitRow';

interface Props {
  pages: RemotePages<DirectDebit>;
  header?: ReactElement;
}

export function DebitList(list: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  return (
    <PagedList
      {...list}
      keyExtractor={({ id }) => id}
      renderItem={({ item: debit, index }) => {
        const row = (
          <RowCard>
            <DebitRow
              debit={debit}
              caption={`${t(`debits.status.${debit.status}`)} · ${format.day(debit.dueOn, 'medium')}`}
            />
          </RowCard>
        );
        return index === 0 ? (
          <Section title={t('debits.history')}>{row}</Section>
        ) : (
          row
        );
      }}
      empty={
        <HeroCard
          {...DEBIT_LOOKS.upcoming}
          title={t('debits.emptyTitle')}
          message={t('debits.emptyMessage')}
        >
          <Button
            label={t('debits.seeIban')}
            variant="secondary"
            onPress={() => navigation.navigate('Receive')}
          />
        </HeroCard>
      }
    />
  );
}
