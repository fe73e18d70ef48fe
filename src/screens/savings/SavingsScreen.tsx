import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Appear } from '../../components/common/Appear';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { AutoSavingRow } from '../../components/savings/AutoSavingRow';
import { CloseSavings } from '../../components/savings/CloseSavings';
import { MoveCard } from '../../components/savings/MoveCard';
import { SavingsBalance } from '../../components/savings/SavingsBalance';
import { SavingsHistory } from '../../components/savings/SavingsHistory';
import { SavingsOffer } from '../../components/savings/SavingsOffer';
import { SavingsRoom } from '../../components/savings/SavingsRoom';
import { useSavings } from '../../hooks/savings/useSavings';

export function SavingsScreen(): ReactNode {
  const { t } = useTranslation();
  const savings = useSavings();
  if (!savings) {
    return <SavingsOffer />;
  }
  return (
    <Screen title={t('menu.Savings')} remote={savings}>
      <RemoteView remote={savings} skeleton={{ blocks: [150, 280], rows: 2 }}>
        {account => (
          <>
            <Appear>
              <SavingsBalance account={account} />
            </Appear>
            <MoveCard account={account} />
            <AutoSavingRow auto={account.auto} />
            <SavingsRoom account={account} />
            <SavingsHistory />
            <CloseSavings account={account} />
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
