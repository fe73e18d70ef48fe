import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectDebit } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useDebitRefund, useDebitRefusal } from '../../hooks/debits/useDebits';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DEBIT_LOOKS } from './debitLooks';

/** Refuses a debit that is ahead, or takes back one that was paid. */
export function DebitRemedy({ debit }: { debit: DirectDebit }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commands = { refuse: useDebitRefusal(), refund: useDebitRefund() };
  const [asked, setAsked] = useState(false);
  const isAhead = debit.status === 'upcoming';
  const remedy = isAhead ? 'refuse' : 'refund';
  const command = commands[remedy];
  return (
    <>
      <Button
        label={t(`debits.${remedy}.action`)}
        icon={DEBIT_LOOKS[isAhead ? 'refused' : 'refunded'].icon}
        variant="secondary"
        disabled={command.offline}
        onPress={() => setAsked(true)}
      />
      {asked && (
        <ConfirmSheet
          title={t(`debits.${remedy}.title`)}
          message={t(`debits.${remedy}.message`, {
            name: debit.creditorName,
            amount: format.euros(debit.amountCents),
          })}
          confirmLabel={t(`debits.${remedy}.action`)}
          destructive={isAhead}
          command={command}
          onConfirm={() => command.run({ params: { id: debit.id } })}
          onClose={() => setAsked(false)}
        />
      )}
    </>
  );
}
