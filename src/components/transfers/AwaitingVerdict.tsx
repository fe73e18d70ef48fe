import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../hooks/data/useOffline';
import type { TransferInDoubt } from '../../hooks/transfers/useTransferInDoubt';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { Screen } from '../common/Screen';

export function AwaitingVerdict({
  doubt,
}: {
  doubt: TransferInDoubt;
}): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  return (
    <Screen
      title={t('shortcuts.Transfer')}
      footer={
        <Button
          label={t('transfer.doubt.ask')}
          busy={!doubt.failed}
          disabled={offline}
          onPress={doubt.ask}
        />
      }
    >
      <HeroCard
        icon={Hourglass}
        tone="warning"
        title={t('transfer.doubt.title')}
        message={t('transfer.doubt.message')}
      />
    </Screen>
  );
}
