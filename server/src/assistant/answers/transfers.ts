import type { Transfer } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { availableCents } from '../../ledger/accounts';
import { en, fr, type Words } from '../../text/words';
import type { Answer, Answers } from './answer';
import { lastTransfer } from './lookups';

const MOST_NAMES = 10;

const NEW_PAYEE_CAP: Words = {
  en: `A new payee can get ${en.euros(TERMS.newPayeeCapCents)} by instant transfer in its first ${TERMS.newPayeeHours} hours.`,
  fr: `Un nouveau bénéficiaire peut recevoir ${fr.euros(TERMS.newPayeeCapCents)} en virement instantané pendant ses ${TERMS.newPayeeHours} premières heures.`,
};

function outcomeOf({ status, failureMessage }: Transfer): Words {
  if (failureMessage) {
    return {
      en: `failed. ${failureMessage}`,
      fr: `a échoué. ${failureMessage}`,
    };
  }
  return status === 'done'
    ? {
        en: 'has reached the payee’s bank.',
        fr: 'est parvenu à la banque du bénéficiaire.',
      }
    : {
        en: 'has left, and the payee’s bank has yet to confirm it.',
        fr: 'est parti, et la banque du bénéficiaire doit encore le confirmer.',
      };
}

function aboutTransfer(
  transfer: Transfer | undefined,
  ...advice: Words[]
): Answer {
  if (!transfer) {
    return { lines: advice, link: { to: 'new_transfer' } };
  }
  const { id, amountCents, payeeName, executeOn } = transfer;
  const outcome = outcomeOf(transfer);
  const news = {
    en: `Your transfer of ${en.euros(amountCents)} to ${payeeName}, on ${en.day(executeOn)}, ${outcome.en}`,
    fr: `Votre virement de ${fr.euros(amountCents)} à ${payeeName}, du ${fr.day(executeOn)}, ${outcome.fr}`,
  };
  return { lines: [news, ...advice], link: { to: 'transfer', id } };
}

export const transferAnswers: Answers<
  | 'transfer'
  | 'transfer_status'
  | 'transfer_failed'
  | 'cancel_transfer'
  | 'payees'
> = {
  transfer({ account }) {
    const available = Math.max(availableCents(account), 0);
    return {
      lines: [
        {
          en: `Transfers are free, in euros, to any SEPA account: now, on a date, or every week or month. They pay bills too. You can send up to ${en.euros(available)} right now.`,
          fr: `Les virements sont gratuits, en euros, vers tout compte SEPA : tout de suite, à une date, ou chaque semaine ou chaque mois. Ils règlent aussi les factures. Vous pouvez envoyer jusqu’à ${fr.euros(available)} en ce moment.`,
        },
        NEW_PAYEE_CAP,
      ],
      link: { to: 'new_transfer' },
      chips: ['transfer'],
    };
  },

  transfer_status: async asked =>
    aboutTransfer(await lastTransfer(asked, ['sent', 'done', 'failed']), {
      en: `An instant transfer leaves at once, any day, and a scheduled one at ${TERMS.scheduledRunHour}:00, Paris time. Most arrive within seconds; another bank can take a working day. If it refuses one, the money comes back. Transfers go to and come from SEPA countries only. A payee who sees nothing can trace it with its receipt.`,
      fr: `Un virement instantané part aussitôt, tous les jours, et un virement programmé à ${TERMS.scheduledRunHour} h, heure de Paris. La plupart arrivent en quelques secondes ; une autre banque peut prendre un jour ouvré. Si elle le refuse, l’argent revient. Seuls les pays SEPA sont desservis. Un bénéficiaire qui ne voit rien peut le retrouver avec le justificatif.`,
    }),

  transfer_failed: async asked =>
    aboutTransfer(
      await lastTransfer(asked, ['failed']),
      {
        en: 'A transfer is refused when your available balance is too low, the IBAN is wrong or outside SEPA, or the payee’s bank turns it down. You lose no money.',
        fr: 'Un virement est refusé si votre solde disponible manque, si l’IBAN est faux ou hors SEPA, ou si la banque du bénéficiaire le rejette. Vous ne perdez pas d’argent.',
      },
      NEW_PAYEE_CAP,
    ),

  cancel_transfer: () => ({
    lines: [
      {
        en: 'In Upcoming you can cancel a scheduled transfer or a standing order, or skip one run, until the end of the day before it leaves. A transfer that has left cannot be undone: ask the payee to send it back, and tell Support at once if it went to the wrong person.',
        fr: 'Dans À venir, vous pouvez annuler un virement programmé ou permanent, ou sauter une échéance, jusqu’à la veille au soir. Un virement parti ne s’annule pas : demandez au bénéficiaire de le renvoyer, et prévenez aussitôt le service client en cas d’erreur de destinataire.',
      },
    ],
    link: { to: 'upcoming' },
    chips: ['support'],
  }),

  payees({ payees }) {
    const names = payees
      .slice(0, MOST_NAMES)
      .map(({ name }) => name)
      .join(', ');
    return {
      lines: [
        names && {
          en: `Your latest payees: ${names}.`,
          fr: `Vos derniers bénéficiaires : ${names}.`,
        },
        {
          en: 'In Payees you can add, rename and delete them. Adding one takes a name, an IBAN from a SEPA country and your passkey, and we check the name with its bank: take care if it does not match.',
          fr: 'Dans Bénéficiaires, vous pouvez en ajouter, en renommer et en supprimer. Il faut un nom, un IBAN d’un pays SEPA et votre clé d’accès, et nous vérifions le nom auprès de sa banque : prudence s’il ne correspond pas.',
        },
        NEW_PAYEE_CAP,
      ],
      link: { to: 'payees' },
    };
  },
};
