import { sql } from 'kysely';
import { formatIban } from '@galet/contract/format';
import { TERMS } from '@galet/contract/terms';
import { en, fr } from '../../text/words';
import { listed, type Answers } from './answer';
import { findTransactions, RECENT_DAYS, transactionLine } from './lookups';

export const moneyInAnswers: Answers<
  'bank_details' | 'add_money' | 'money_not_arrived' | 'refund'
> = {
  bank_details: ({ account, reader }) => ({
    lines: [
      `IBAN ${formatIban(account.iban)}`,
      `BIC ${reader.settings.bic}`,
      {
        en: 'That is all that an employer or a friend needs to pay you: there is no routing number or sort code. The account receives SEPA transfers, in euros, for free. Receive has your RIB and a QR code.',
        fr: 'C’est tout ce qu’il faut à un employeur ou à un proche pour vous payer. Le compte reçoit gratuitement les virements SEPA, en euros. Votre RIB et un QR code sont dans Recevoir.',
      },
    ],
    link: { to: 'receive' },
  }),

  add_money: ({ account }) => ({
    lines: [
      {
        en: `Send a SEPA transfer, in euros, from any account to ${formatIban(account.iban)}. Galet charges nothing for it and sets no limit. To top up automatically, set a standing order at the other bank.`,
        fr: `Faites un virement SEPA, en euros, de n’importe quel compte vers ${formatIban(account.iban)}. Galet ne facture rien et ne fixe aucune limite. Pour une recharge automatique, créez un virement permanent dans l’autre banque.`,
      },
      {
        en: `Galet takes no cash, cheques, SWIFT transfers or top-ups from a phone wallet. A card serves only for the first deposit, of ${en.euros(TERMS.depositMinCents)} to ${en.euros(TERMS.depositMaxCents)}, when the account is opened; any code to confirm it comes from that card’s bank.`,
        fr: `Galet n’accepte ni espèces, ni chèques, ni virements SWIFT, ni recharge par portefeuille mobile. Une carte ne sert qu’au premier versement, de ${fr.euros(TERMS.depositMinCents)} à ${fr.euros(TERMS.depositMaxCents)}, à l’ouverture ; un éventuel code de confirmation vient de la banque de cette carte.`,
      },
    ],
    link: { to: 'receive' },
  }),

  async money_not_arrived(asked) {
    const credits = await findTransactions(asked, {
      where: sql`kind in ('transfer_in', 'deposit')`,
    });
    return {
      lines: [
        ...listed(
          { en: 'The last money in:', fr: 'Les dernières sommes reçues :' },
          credits.map(transactionLine),
          {
            en: `No money has come in over the last ${RECENT_DAYS} days.`,
            fr: `Aucune somme n’est arrivée depuis ${RECENT_DAYS} jours.`,
          },
        ),
        {
          en: 'A transfer is credited the moment it reaches Galet, which can take the sender’s bank a working day: after that, have the sender check your IBAN. A first deposit by card is credited once the account is approved and the card’s bank confirms it; if it is refused or cancelled, the money stays on that card. No other card top-up, cash or cheque can be paid in.',
          fr: 'Un virement est crédité dès qu’il parvient à Galet, ce qui peut prendre un jour ouvré à la banque émettrice : au-delà, faites vérifier votre IBAN par l’expéditeur. Un premier versement par carte est crédité une fois le compte approuvé et le paiement confirmé ; refusé ou annulé, l’argent reste sur cette carte. Aucune autre recharge par carte, en espèces ou par chèque n’est possible.',
        },
      ],
      link: { to: 'transactions' },
      chips: ['bank_details', 'support'],
    };
  },

  async refund(asked) {
    const refunds = await findTransactions(asked, {
      where: sql`kind = 'refund'`,
    });
    return {
      lines: [
        ...listed(
          { en: 'Your latest refunds:', fr: 'Vos derniers remboursements :' },
          refunds.map(transactionLine),
          {
            en: `No refund has come in over the last ${RECENT_DAYS} days.`,
            fr: `Aucun remboursement n’est arrivé depuis ${RECENT_DAYS} jours.`,
          },
        ),
        {
          en: 'Only the merchant can cancel or refund a purchase, so ask them first. A refund shows as soon as they send it, even on a blocked card, with its share of any fee. If they refuse, or it does not come, open the purchase and tap “Something wrong?”.',
          fr: 'Seul le commerçant peut annuler ou rembourser un achat : adressez-vous d’abord à lui. Le remboursement apparaît dès qu’il l’envoie, même sur une carte bloquée, avec sa part des frais. S’il refuse ou si rien n’arrive, ouvrez l’achat et touchez « Un problème ? ».',
        },
      ],
      link: { to: 'transactions' },
    };
  },
};
