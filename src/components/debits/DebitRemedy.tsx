import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectDebit } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useDebitRefund, useDebitRefusal } from '../../hooks/debits/useDebits';
import { GuardedButton } from '../common/GuardedButton';
import { DEBIT_LOOKS } from './debitLooks';

/** Refuses a debit that is ahead, or takes back one that was paid. */
export function DebitRemedy({ debit }: { debit: DirectDebit }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commands = { refuse: useDebitRefusal(), refund: useDebitRefund() };
  const isAhead = debit.status === 'upcoming';
  const remedy = isAhead ? 'refuse' : 'refund';
  return (
    <GuardedButton
      label={t(`debits.${remedy}.action`)}
      icon={DEBIT_LOOKS[isAhead ? 'refused' : 'refunded'].icon}
      variant="secondary"
      question={t(`debits.${remedy}.title`)}
      consequence={t(`debits.${remedy}.message`, {
        name: debit.creditorName,
        amount: format.euros(debit.amountCents),
      })}
      destructive={isAhead}
      command={commands[remedy]}
      request={{ params: { id: debit.id } }}
    />
  );
}
