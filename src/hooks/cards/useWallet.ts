import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalletChallenge, WalletPass } from '@galet/contract/api';
import type { WalletCard } from '../../device/Device';
import { allowIntoWallet, fetchWalletPass } from '../../services/cards';
import { toast } from '../../utils/toast';
import { useDevice } from '../common/useDevice';
import { useCommand } from '../data/useCommand';

interface WalletAdding {
  busy: boolean;
  offline: boolean;
  add(): Promise<void>;
}

/** Hands the card to the phone's wallet. Whether it got there is for the server to say. */
export function useWallet({ id, holder, last4 }: WalletCard): WalletAdding {
  const { t } = useTranslation();
  const { wallet } = useDevice();
  const permission = useCommand(allowIntoWallet);
  const pass = useCommand(fetchWalletPass);
  const [inWallet, setInWallet] = useState(false);

  async function fetchPass(body: WalletChallenge): Promise<WalletPass> {
    const outcome = await pass.run({ params: { id }, body });
    if (outcome.status !== 'done') {
      throw new Error('The bank gave no pass for the wallet');
    }
    return outcome.data;
  }

  async function add(): Promise<void> {
    const allowed = await permission.run({ params: { id }, body: {} });
    if (allowed.status !== 'done') {
      return;
    }
    setInWallet(true);
    const end = await wallet
      .add({ id, holder, last4 }, fetchPass)
      .catch(() => 'failed' as const);
    setInWallet(false);
    if (end === 'handed_over') {
      toast.info(t('cards.wallet.handedOver'));
    } else if (end !== 'cancelled') {
      toast.error(t(`cards.wallet.${end}`));
    }
  }

  return {
    busy: permission.busy || inWallet,
    offline: permission.offline,
    add,
  };
}
