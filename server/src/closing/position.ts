import type { Reader } from '../bank';
import { customerOf, type Customer } from '../customers/customers';
import { holdUntil } from '../customers/holds';
import type { Obstacle } from '../http/Refusal';
import { currentAccount, type AccountRow } from '../ledger/accounts';
import { capLeftCents, payeeOf } from '../payees/payees';
import { findSavings } from '../savings/savings';
import { en, fr } from '../text/words';
import type { PayeeRow } from '../transfers/tables';

/** Everything that closing and deletion turn on. */
export interface Position {
  customer: Customer;
  account: AccountRow;
  savingsCents: number | null;
  /** Both accounts and the interest earned, less any unpaid fee. Negative for a debt. */
  netCents: number;
  hasTransferInFlight: boolean;
  payee: PayeeRow | null;
}

export async function chosenPayeeId(
  { db }: Reader,
  customerId: string,
): Promise<string | null> {
  const closing = await db
    .selectFrom('closings')
    .select('payeeId')
    .where('id', '=', customerId)
    .executeTakeFirst();
  return closing?.payeeId ?? null;
}

export async function positionOf(
  reader: Reader,
  customerId: string,
  payeeId: string | null,
): Promise<Position> {
  const payee = payeeId ? await payeeOf(reader, customerId, payeeId) : null;
  const [customer, account, savings, inFlight] = await Promise.all([
    customerOf(reader, customerId),
    currentAccount(reader, customerId),
    findSavings(reader, customerId),
    reader.db
      .selectFrom('transfers')
      .select('id')
      .where('customerId', '=', customerId)
      .where('status', '=', 'sent')
      .execute(),
  ]);
  const savingsCents = savings && savings.balanceCents + savings.accruedCents;
  return {
    customer,
    account,
    savingsCents,
    netCents: account.balanceCents + (savingsCents ?? 0) - account.owedCents,
    hasTransferInFlight: inFlight.length > 0,
    payee,
  };
}

function unsettledMoney({
  account,
  netCents,
  hasTransferInFlight,
}: Position): (Obstacle | false)[] {
  return [
    account.heldCents > 0 && {
      code: 'card_hold',
      link: { to: 'transactions' },
      en: `${en.euros(account.heldCents)} is held for card payments that are not final yet.`,
      fr: `Des paiements par carte sont encore en attente, pour ${fr.euros(account.heldCents)}.`,
    },
    netCents < 0 && {
      code: 'debt',
      link: { to: 'receive' },
      en: `You owe ${en.euros(-netCents)}. Add money to bring your balance to zero.`,
      fr: `Vous devez ${fr.euros(-netCents)}. Ajoutez de l’argent pour ramener votre solde à zéro.`,
    },
    hasTransferInFlight && {
      code: 'transfer_in_flight',
      link: { to: 'transactions' },
      en: 'A transfer is still on its way to another bank.',
      fr: 'Un virement est encore en route vers une autre banque.',
    },
  ];
}

export function closingObstacles(position: Position, now: Date): Obstacle[] {
  const { customer, netCents, payee } = position;
  const heldUntil = holdUntil(customer, 'emergency', now);
  const obstacles: (Obstacle | false)[] = [
    ...unsettledMoney(position),
    payee !== null &&
      netCents > (capLeftCents(payee, now) ?? Infinity) && {
        code: 'new_payee_cap',
        link: { to: 'payees' },
        en: `${payee.name} is a new payee, and can receive this much from ${en.moment(payee.cappedUntil)}.`,
        fr: `${payee.name} est un nouveau bénéficiaire, qui pourra recevoir cette somme le ${fr.moment(payee.cappedUntil)}.`,
      },
    heldUntil !== null && {
      code: 'emergency_hold',
      link: { to: 'security' },
      en: `Your emergency code holds transfers until ${en.moment(heldUntil)}.`,
      fr: `Votre code d’urgence suspend les virements jusqu’au ${fr.moment(heldUntil)}.`,
    },
    position.account.status !== 'open' &&
      netCents > 0 &&
      !payee && {
        code: 'payee_needed',
        link: { to: 'closing' },
        en: `Choose who receives the ${en.euros(netCents)} that is left.`,
        fr: `Choisissez qui recevra le solde de ${fr.euros(netCents)}.`,
      },
  ];
  return obstacles.filter(obstacle => obstacle !== false);
}

export function deletionObstacles(position: Position): Obstacle[] {
  const { account, savingsCents } = position;
  const obstacles: (Obstacle | false)[] = [
    account.balanceCents > 0 && {
      code: 'balance_not_zero',
      link: { to: account.status === 'closed' ? 'closing' : 'new_transfer' },
      en: `Your current account holds ${en.euros(account.balanceCents)}. Empty it.`,
      fr: `Votre compte courant contient ${fr.euros(account.balanceCents)}. Videz-le.`,
    },
    ...unsettledMoney(position),
    savingsCents !== null && {
      code: 'savings_open',
      link: { to: 'savings' },
      en: `Your savings account is open${savingsCents ? `, with ${en.euros(savingsCents)}` : ''}. Close it.`,
      fr: `Votre compte d’épargne est ouvert${savingsCents ? `, avec ${fr.euros(savingsCents)}` : ''}. Clôturez-le.`,
    },
    account.status !== 'closed' && {
      code: 'account_open',
      link: { to: 'closing' },
      en: 'Your current account is open. Close it.',
      fr: 'Votre compte courant est ouvert. Clôturez-le.',
    },
  ];
  return obstacles.filter(obstacle => obstacle !== false);
}
