import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavingsAccount } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { AutoSavingSheet } from './AutoSavingSheet';

export function AutoSavingRow({
  auto,
}: Pick<SavingsAccount, 'auto'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarCheck}
          tone="violet"
          title={t('savings.auto.title')}
          caption={
            auto
              ? t('savings.auto.next', {
                  amount: format.euros(auto.amountCents),
                  day: format.day(auto.nextOn),
                })
              : t('savings.auto.none')
          }
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && (
        <AutoSavingSheet auto={auto} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
