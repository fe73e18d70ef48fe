import PassKit from '../../specs/NativeWalletIOS';
import type { Wallet } from '../Device';

export const appleWallet: Wallet = {
  add: (card, fetchPass) =>
    new Promise((resolve, reject) => {
      const subscription = PassKit.onChallenge(async challenge => {
        try {
          const pass = await fetchPass(challenge);
          PassKit.answer(
            pass.encryptedPassData,
            pass.activationData,
            pass.ephemeralPublicKey,
          );
        } catch (error) {
          reject(error);
          PassKit.cancel();
        }
      });
      PassKit.add(card.holder, card.last4)
        .finally(() => subscription.remove())
        .then(resolve, reject);
    }),
};
