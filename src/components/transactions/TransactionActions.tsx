import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransactionDetail } from '@galet/contract/api';
import { isSpending } from '@galet/contract/categories';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useReceipt } from '../../hooks/transactions/useTransaction';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { CategorySheet } from './CategorySheet';
import { ProblemSheet } from './ProblemSheet';

export function TransactionActions({
  transaction,
}: {
  transaction: TransactionDetail;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const receipt = useReceipt();
  const [sheet, setSheet] = useState<'category' | 'problem' | null>(null);
  const { id, category, card, transferId, debitId, refundOfId } = transaction;
  const moved = transaction.status !== 'failed';
  const editable = moved && isSpending(category);
  const close = (): void => setSheet(null);

  function writeToSupport(): void {
    close();
    navigation.navigate('Support', { transactionId: id });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          {...CATEGORY_LOOKS[category]}
          title={t(`categories.${category}`)}
          caption={t(
            editable ? 'transaction.changeCategory' : 'transactions.category',
          )}
          onPress={editable ? () => setSheet('category') : undefined}
        />
        {transferId && (
          <ListRow
            icon={ArrowUpRight}
            title={t('transaction.transfer')}
            onPress={() =>
              navigation.navigate('TransferDetail', { id: transferId })
            }
          />
        )}
        {transferId && moved && (
          <ListRow
            icon={FileText}
            title={t('transaction.receipt')}
            busy={receipt.busy}
            disabled={receipt.offline}
            onPress={() => receipt.run({ params: { id: transferId } })}
          />
        )}
        {debitId && (
          <ListRow
            icon={Repeat}
            title={t('transaction.debit')}
            onPress={() => navigation.navigate('DebitDetail', { id: debitId })}
          />
        )}
        {refundOfId && (
          <ListRow
            icon={ReceiptText}
            title={t('transaction.purchase')}
            onPress={() =>
              navigation.push('TransactionDetail', { id: refundOfId })
            }
          />
        )}
        <ListRow
          icon={LifeBuoy}
          tone="warning"
          title={t('transaction.problem')}
          onPress={card?.active ? () => setSheet('problem') : writeToSupport}
        />
      </RowGroup>
      {sheet === 'category' && (
        <CategorySheet transaction={transaction} onClose={close} />
      )}
      {sheet === 'problem' && card && (
        <ProblemSheet card={card} onWrite={writeToSupport} onClose={close} />
      )}
    </>
  );
}
