import { useState, type ReactNode } from 'react';
import { RemoteView } from '../../../src/components/common/RemoteView';
import { Segmented } from '../../../src/components/common/Segmented';
import { useLastUpdated } from '../../../src/hooks/data/useLastUpdated';
import { useCustomer } from '../../hooks/useCustomer';
import { useWords } from '../../hooks/useWords';
import { RefreshButton } from '../common/RefreshButton';
import { Pane } from '../frame/Pane';
import { AssistantHistory } from './AssistantHistory';
import { CustomerCards } from './CustomerCards';
import { CustomerProfile } from './CustomerProfile';
import { CustomerTransactions } from './CustomerTransactions';

const TABS = ['profile', 'transactions', 'assistant'] as const;

export function CustomerPane({ id }: { id: string }): ReactNode {
  const t = useWords();
  const remote = useCustomer(id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('profile');
  return (
    <Pane
      place="end"
      title={t('customer.title')}
      caption={useLastUpdated(remote.updatedAt)}
      scroll={tab !== 'assistant' || !remote.data}
      actions={<RefreshButton remote={remote} />}
      header={
        <Segmented
          label={t('customer.title')}
          choices={TABS.map(value => ({
            value,
            label: t(`customer.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <RemoteView remote={remote}>
        {file => (
          <>
            {tab === 'profile' && (
              <>
                <CustomerCards cards={file.cards} onBlocked={remote.refresh} />
                <CustomerProfile {...file} />
              </>
            )}
            {tab === 'transactions' && <CustomerTransactions {...file} />}
            {tab === 'assistant' && <AssistantHistory {...file} />}
          </>
        )}
      </RemoteView>
    </Pane>
  );
}
