import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CustomerFile, Transaction } from '@galet/contract/api';
import { RowGroup } from '../../../src/components/common/Card';
import { HeroCard } from '../../../src/components/common/HeroCard';
import { Column } from '../../../src/components/common/Layout';
import { ListRow } from '../../../src/components/common/ListRow';
import { Money } from '../../../src/components/common/Money';
import { Notice } from '../../../src/components/common/Notice';
import { useFormat } from '../../../src/hooks/common/useFormat';
import { spacing } from '../../../src/theme/tokens';
import { totalCentsOf } from '../../../src/utils/transactions';
import { useWords } from '../../hooks/useWords';

function Movement({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { kind, status, failure, day, occurredAt } = transaction;
  const what = t(
    status === 'pending'
      ? 'translation:transactions.status.pending'
      : `translation:transaction.kind.${kind}`,
  );
  return (
    <>
      <ListRow
        title={transaction.merchant}
        caption={`${format.day(day, 'short')}, ${format.time(occurredAt)} · ${what}`}
        trailing={
          <Money
            cents={totalCentsOf(transaction)}
            signed
            voided={status === 'failed'}
          />
        }
      />
      {failure && (
        <Column style={styles.failure}>
          <Notice
            tone="warning"
            title={failure.title}
            message={failure.message}
          />
        </Column>
      )}
    </>
  );
}

export function CustomerTransactions({
  transactions,
}: CustomerFile): ReactNode {
  const t = useWords();
  return transactions.length === 0 ? (
    <HeroCard
      icon={ReceiptText}
      tone="neutral"
      title={t('translation:transactions.emptyTitle')}
    />
  ) : (
    <RowGroup>
      {transactions.map(transaction => (
        <Movement key={transaction.id} transaction={transaction} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
