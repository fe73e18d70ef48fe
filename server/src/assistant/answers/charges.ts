import { sql } from 'kysely';
import type { Transaction } from '@galet/contract/api';
import { formatUnits } from '@galet/contract/format';
import { PLAN_NAMES, PLANS, type PlanCode } from '@galet/contract/plans';
import { TERMS } from '@galet/contract/terms';
import { en, fr, inEach, type Words } from '../../text/words';
import { bullet, listed, money, movement, type Answers } from './answer';
import { findTransactions, RECENT_DAYS, transactionLine } from './lookups';

function foreignFee(plan: PlanCode): Words {
  const [name, bps] = [PLAN_NAMES[plan], PLANS[plan].foreignFeeBps];
  return {
    en: `On ${name}, the fee on a payment or a withdrawal in another currency is ${en.percent(bps)}. In euros, in any country, there is none.`,
    fr: `En ${name}, les frais sur un paiement ou un retrait dans une autre devise sont de ${fr.percent(bps)}. En euros, dans tout pays, il n’y en a pas.`,
  };
}

function conversionLine({
  merchant,
  originalAmount,
  originalCurrency,
  amountCents,
  feeCents,
}: Transaction): Words {
  const paid = inEach((_, language) =>
    formatUnits(
      Math.abs(originalAmount ?? 0),
      originalCurrency ?? 'EUR',
      language,
    ),
  );
  const [euros, fee] = [money(-amountCents), money(feeCents)];
  return bullet(merchant, {
    en: `${paid.en} came to ${euros.en}, with a fee of ${fee.en}`,
    fr: `${paid.fr} ont fait ${euros.fr}, avec ${fee.fr} de frais`,
  });
}

export const chargeAnswers: Answers<
  'foreign_spending' | 'fees' | 'pending_payment' | 'dispute' | 'atm_problem'
> = {
  async foreign_spending(asked) {
    const last = await findTransactions(asked, {
      where: sql`conversion is not null and amount_cents < 0 and status <> 'failed'`,
      limit: 1,
    });
    return {
      lines: [
        foreignFee(asked.plan),
        {
          en: 'Your account holds euros only, so there is nothing to exchange in the app. The card converts at the daily reference rate of the day the payment is booked, which may differ from the day you paid, or at the card network’s when we have none. If a till or a machine offers to charge you in euros, it uses its own rate: choose the local currency.',
          fr: 'Votre compte ne tient que des euros : il n’y a rien à changer dans l’application. La carte convertit au cours de référence du jour où le paiement est comptabilisé, parfois différent du jour de l’achat, ou à celui du réseau quand nous n’en avons pas. Si un terminal ou un distributeur propose de débiter en euros, il applique son propre cours : choisissez la devise locale.',
        },
        ...listed(
          { en: 'Your last one:', fr: 'Votre dernière opération en devise :' },
          last.map(conversionLine),
        ),
      ],
      link: last[0]
        ? { to: 'transaction', id: last[0].id }
        : { to: 'payment_check' },
    };
  },

  async fees(asked) {
    const charged = await findTransactions(asked, {
      where: sql`(kind = 'fee' or fee_cents > 0) and amount_cents < 0 and status <> 'failed'`,
    });
    const monthly = PLANS[asked.plan].monthlyFeeCents;
    return {
      lines: [
        {
          en: `Your plan costs ${en.euros(monthly)} a month, plus any options. Transfers are free, in and out, and leave in full.`,
          fr: `Votre formule coûte ${fr.euros(monthly)} par mois, hors options. Les virements, émis ou reçus, sont gratuits et partent en entier.`,
        },
        foreignFee(asked.plan),
        {
          en: 'Any other charge is the merchant’s, the cash machine’s or the other bank’s.',
          fr: 'Tous autres frais viennent du commerçant, du distributeur ou de l’autre banque.',
        },
        ...listed(
          { en: 'Your latest fees:', fr: 'Vos derniers frais :' },
          charged.map(({ day, merchant, feeCents, amountCents }) =>
            movement(day, merchant, feeCents || -amountCents),
          ),
          {
            en: `Galet has charged you nothing in the last ${RECENT_DAYS} days.`,
            fr: `Galet ne vous a rien facturé depuis ${RECENT_DAYS} jours.`,
          },
        ),
      ],
      link: { to: 'plan_worth' },
    };
  },

  async pending_payment(asked) {
    const [pending, released] = await Promise.all([
      findTransactions(asked, { where: sql`status = 'pending'`, limit: 5 }),
      findTransactions(asked, {
        where: sql`failure in ('reversed', 'expired')`,
        limit: 1,
      }),
    ]);
    return {
      lines: [
        {
          en: `A payment or a withdrawal is pending until the merchant or the machine’s bank claims it. The money is held meanwhile, for ${TERMS.holdDays} days at most, or ${TERMS.preauthorizationDays} for a deposit such as a hotel’s. If they cancel it or never claim it, as with the small sum that checks a card, it comes back to you.`,
          fr: `Un paiement ou un retrait reste en attente jusqu’à ce que le commerçant ou la banque du distributeur le réclame. La somme est réservée ${TERMS.holdDays} jours au plus, ou ${TERMS.preauthorizationDays} pour une caution d’hôtel par exemple. S’il est annulé ou jamais réclamé, comme la petite somme qui vérifie une carte, elle vous revient.`,
        },
        ...listed(
          { en: 'Pending now:', fr: 'En attente :' },
          pending.map(transactionLine),
          {
            en: 'Nothing is pending now.',
            fr: 'Rien n’est en attente.',
          },
        ),
        ...listed(
          { en: 'Last given back:', fr: 'Dernière somme rendue :' },
          released.map(transactionLine),
        ),
      ],
      link: { to: 'transactions' },
    };
  },

  dispute: () => ({
    lines: [
      {
        en: `For a payment or a withdrawal that is not yours, is wrong, or was taken twice, open it and tap “Something wrong?”: Support gets it with the transaction attached. If someone may have your card or its number, block it first. You can take back a direct debit yourself for ${TERMS.debitRefundWeeks} weeks.`,
        fr: `Pour un paiement ou un retrait qui n’est pas de vous, erroné ou passé deux fois, ouvrez-le et touchez « Un problème ? » : le service client le reçoit avec l’opération jointe. Si quelqu’un a pu obtenir votre carte ou son numéro, bloquez-la d’abord. Vous pouvez vous-même vous faire rembourser un prélèvement pendant ${TERMS.debitRefundWeeks} semaines.`,
      },
    ],
    link: { to: 'transactions' },
    chips: ['block_card', 'support'],
  }),

  async atm_problem(asked) {
    const [withdrawal] = await findTransactions(asked, {
      where: sql`kind = 'withdrawal'`,
      limit: 1,
    });
    return {
      lines: [
        {
          en: 'If the machine kept your card, block it now, then report it lost in Cards to get a new one. If it gave less cash than you were charged, keep the receipt, open the withdrawal and tap “Something wrong?”.',
          fr: 'Si le distributeur a gardé votre carte, bloquez-la, puis déclarez-la perdue dans Cartes pour en recevoir une autre. S’il a donné moins que la somme débitée, gardez le ticket, ouvrez le retrait et touchez « Un problème ? ».',
        },
        withdrawal && transactionLine(withdrawal),
      ],
      link: withdrawal
        ? { to: 'transaction', id: withdrawal.id }
        : { to: 'cards' },
      chips: ['block_card'],
    };
  },
};
