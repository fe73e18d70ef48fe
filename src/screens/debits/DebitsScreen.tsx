import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { DebitList } from '../../components/debits/DebitList';
import { MandateList } from '../../components/debits/MandateList';
import { useDebits } from '../../hooks/debits/useDebits';

export function DebitsScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useDebits();
  // A mandate appears with its first debit.
  const hasMandates = Boolean(pages.data?.length);
  return (
    <Screen title={t('menu.Debits')} remote={pages} scroll={false}>
      <DebitList
        pages={pages}
        header={hasMandates ? <MandateList /> : undefined}
      />
    </Screen>
  );
}
