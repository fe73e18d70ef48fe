import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { TransferSummary } from '../../components/transfers/TransferSummary';
import { useTransfer } from '../../hooks/transfers/useTransfer';
import type { ScreenProps } from '../../navigation/types';

export function TransferDetailScreen({
  route,
}: ScreenProps<'TransferDetail'>): ReactNode {
  const { t } = useTranslation();
  const remote = useTransfer(route.params.id);
  return (
    <Screen title={t('shortcuts.Transfer')} remote={remote}>
      <RemoteView remote={remote} skeleton={{ blocks: [220] }}>
        {transfer => <TransferSummary transfer={transfer} />}
      </RemoteView>
    </Screen>
  );
}
