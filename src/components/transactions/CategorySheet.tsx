import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@galet/contract/api';
import { isSpending, SPENDING_CATEGORIES } from '@galet/contract/categories';
import { whenDone } from '../../hooks/data/useCommand';
import { useCategoryChoices } from '../../hooks/transactions/useCategoryChoices';
import { useCategoryCorrection } from '../../hooks/transactions/useTransaction';
import { RowGroup } from '../common/Card';
import { ChoiceList } from '../common/ChoiceList';
import { CommandButton } from '../common/CommandButton';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

interface Props {
  transaction: Transaction;
  onClose(): void;
}

export function CategorySheet({ transaction, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const choices = useCategoryChoices(SPENDING_CATEGORIES);
  const correction = useCategoryCorrection();
  const [keepForMerchant, setKeepForMerchant] = useState(false);
  const [category, setCategory] = useState(
    isSpending(transaction.category) ? transaction.category : 'other',
  );

  function save(): Promise<void> {
    return correction
      .run({
        params: { id: transaction.id },
        body: { category, keepForMerchant },
      })
      .then(whenDone(onClose));
  }

  return (
    <Sheet
      title={t('transaction.changeCategory')}
      onClose={onClose}
      footer={
        <>
          <RowGroup>
            <SwitchRow
              title={t('transaction.keepForMerchant')}
              caption={transaction.merchant}
              value={keepForMerchant}
              onChange={setKeepForMerchant}
            />
          </RowGroup>
          <CommandButton
            command={correction}
            label={t('common.save')}
            onPress={save}
          />
        </>
      }
    >
      <ChoiceList
        label={t('transactions.category')}
        choices={choices}
        value={category}
        onChange={setCategory}
      />
    </Sheet>
  );
}
