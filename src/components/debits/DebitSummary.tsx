import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectDebit } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { useFormat } from '../../hooks/common/useFormat';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { RowGroup } from '../common/Card';
import { DetailRows } from '../common/DetailRows';
import { HeroCard } from '../common/HeroCard';
import { ListRow } from '../common/ListRow';
import { Money } from '../common/Money';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { DEBIT_LOOKS, isVoid } from './debitLooks';

export function DebitSummary({ debit }: { debit: DirectDebit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { status, returnMessage, refundableUntil } = debit;
  const look = DEBIT_LOOKS[status];
  return (
    <>
      <HeroCard {...look} title={debit.creditorName}>
        <Money
          cents={-debit.amountCents}
          variant="balance"
          voided={isVoid(debit)}
        />
        <Pill label={t(`debits.status.${status}`)} tone={look.tone} />
      </HeroCard>
      {returnMessage !== null && (
        <Notice
          tone={status === 'refused' ? 'primary' : 'warning'}
          title={t(
            status === 'upcoming' ? 'debits.willReturn' : 'debits.notPaid',
          )}
          message={returnMessage}
        />
      )}
      {refundableUntil !== null && (
        <Notice
          message={t('debits.refundable', {
            weeks: TERMS.debitRefundWeeks,
            day: format.day(refundableUntil),
          })}
        />
      )}
      <DetailRows
        rows={[
          { label: t('transfer.day'), value: format.day(debit.dueOn) },
          { label: t('transfer.label'), value: debit.label },
        ]}
      />
      <RowGroup>
        <ListRow
          icon={SlidersHorizontal}
          title={t('debits.manage')}
          onPress={() =>
            navigation.navigate(
              'Mandate',
              { id: debit.mandateId },
              { pop: true },
            )
          }
        />
      </RowGroup>
    </>
  );
}
