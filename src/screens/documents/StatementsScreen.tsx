import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statement } from '@galet/contract/api';
import { RowCard } from '../../components/common/Card';
import { HeroCard } from '../../components/common/HeroCard';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Segmented } from '../../components/common/Segmented';
import { StatementSheet } from '../../components/documents/StatementSheet';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import {
  useStatements,
  type AccountKind,
} from '../../hooks/documents/useDocuments';
import { capitalize } from '../../utils/format';

const ACCOUNTS = ['current', 'savings'] as const;

export function StatementsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const [account, setAccount] = useState<AccountKind>('current');
  const [opened, setOpened] = useState<Statement | null>(null);
  const pages = useStatements(account);
  return (
    <Screen
      title={t('menu.Statements')}
      remote={pages}
      scroll={false}
      header={
        <Segmented
          label={t('statements.account')}
          choices={ACCOUNTS.map(value => ({
            value,
            label: t(`statements.${value}.name`),
          }))}
          value={account}
          onChange={setAccount}
        />
      }
    >
      <PagedList
        pages={pages}
        keyExtractor={({ month }) => month}
        renderItem={({ item }) => (
          <RowCard>
            <ListRow
              icon={FileText}
              tone="sky"
              title={capitalize(format.month(item.month))}
              caption={t('statements.closedAt', {
                amount: mask(format.money(item.closingCents)),
              })}
              onPress={() => setOpened(item)}
            />
          </RowCard>
        )}
        empty={
          <HeroCard
            icon={FileText}
            tone="sky"
            title={t('statements.emptyTitle')}
            message={t(`statements.${account}.empty`)}
          />
        }
      />
      {opened && (
        <StatementSheet
          statement={opened}
          account={account}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
