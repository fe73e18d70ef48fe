import { formatMoney } from '@galet/contract/format';
import type { Detail, Prompt, Warning } from '../auth/confirmation';
import { payeeDetails } from '../payees/payees';
import { en, fr, inEach, type Words } from '../text/words';
import type { TransferRow } from './tables';

const EVERY = {
  weekly: { en: 'every week', fr: 'chaque semaine' },
  monthly: { en: 'every month', fr: 'chaque mois' },
};

function money(cents: number): Words {
  return inEach((_, language) => formatMoney(cents, language));
}

function whenItLeaves({
  mode,
  executeOn,
  recurrence,
  endDate,
}: TransferRow): Words {
  if (mode !== 'recurring') {
    return mode === 'instant'
      ? { en: 'Now', fr: 'Maintenant' }
      : inEach(say => say.fullDay(executeOn));
  }
  const every =
    recurrence === 'weekly'
      ? { en: 'Weekly', fr: 'Chaque semaine' }
      : { en: 'Monthly', fr: 'Chaque mois' };
  return {
    en: `${every.en} from ${en.fullDay(executeOn)}${endDate ? ` to ${en.fullDay(endDate)}` : ''}`,
    fr: `${every.fr} à partir du ${fr.fullDay(executeOn)}${endDate ? `, jusqu’au ${fr.fullDay(endDate)}` : ''}`,
  };
}

function titleOf({
  amountCents,
  payeeName,
  mode,
  executeOn,
  recurrence,
}: TransferRow): Words {
  const send = {
    en: `Send ${en.euros(amountCents)} to ${payeeName}`,
    fr: `Envoyer ${fr.euros(amountCents)} à ${payeeName}`,
  };
  const when =
    recurrence === 'none'
      ? { en: `on ${en.day(executeOn)}`, fr: `le ${fr.day(executeOn)}` }
      : EVERY[recurrence];
  return mode === 'instant'
    ? send
    : inEach((_, language) => `${send[language]} ${when[language]}`);
}

export function transferPrompt(
  transfer: TransferRow,
  availableCents: number,
  warnings: Warning[],
): Prompt {
  const { amountCents, payeeName: name, iban, label } = transfer;
  const details: (Detail | false)[] = [
    [{ en: 'Amount', fr: 'Montant' }, money(amountCents)],
    amountCents > availableCents && [
      { en: 'Available today', fr: 'Disponible aujourd’hui' },
      money(availableCents),
    ],
    ...payeeDetails({ name, iban }),
    label !== '' && [{ en: 'Label', fr: 'Libellé' }, label],
    [{ en: 'When', fr: 'Date' }, whenItLeaves(transfer)],
    [{ en: 'Fee', fr: 'Frais' }, money(0)],
  ];
  return {
    ...titleOf(transfer),
    details: details.filter(detail => detail !== false),
    warnings,
  };
}
