import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { DebitRemedy } from '../../components/debits/DebitRemedy';
import { DebitSummary } from '../../components/debits/DebitSummary';
import { useDebit } from '../../hooks/debits/useDebits';
import type { ScreenProps } from '../../navigation/types';

export function DebitDetailScreen({
  route,
}: ScreenProps<'DebitDetail'>): ReactNode {
  const { t } = useTranslation();
  const remote = useDebit(route.params.id);
  const { data } = remote;
  const hasRemedy =
    data && (data.status === 'upcoming' || data.refundableUntil !== null);
  return (
    <Screen
      title={t('debits.one')}
      remote={remote}
      footer={hasRemedy && <DebitRemedy key={data.status} debit={data} />}
    >
      <RemoteView remote={remote} skeleton={{ blocks: [220], rows: 2 }}>
        {debit => <DebitSummary debit={debit} />}
      </RemoteView>
    </Screen>
  );
}
