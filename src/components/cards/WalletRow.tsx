import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@galet/contract/api';
import { useWallet } from '../../hooks/cards/useWallet';
import { ListRow } from '../common/ListRow';

export function WalletRow({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const { busy, offline, add } = useWallet(card);
  const state = card.walletTokenized ? 'added' : 'absent';
  return (
    <ListRow
      icon={Wallet}
      tone={card.walletTokenized ? 'success' : 'stone'}
      title={t(`cards.wallet.${state}.title`)}
      caption={t(`cards.wallet.${state}.caption`)}
      busy={busy}
      disabled={offline}
      onPress={add}
    />
  );
}
