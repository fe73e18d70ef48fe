import type { Closing } from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { Prompt } from '../auth/confirmation';
import type { Reader, Tx } from '../bank';
import { requireNoHold } from '../customers/holds';
import { presentBlockers } from '../http/Refusal';
import {
  openBooks,
  openCustomerBooks,
  requireNotClosed,
} from '../ledger/Books';
import { nameWarnings } from '../payees/nameCheck';
import { payeeDetails } from '../payees/payees';
import { inEach } from '../text/words';
import { payerAndPayee } from '../transfers/pay';
import {
  chosenPayeeId,
  closingObstacles,
  positionOf,
  type Position,
} from './position';
import { refuse } from './refusals';
import { windDown } from './windDown';

export async function closingOf(
  reader: Reader,
  customerId: string,
  language: Language,
): Promise<Closing> {
  const position = await positionOf(
    reader,
    customerId,
    await chosenPayeeId(reader, customerId),
  );
  const { account, netCents, payee } = position;
  const isFinished = account.status === 'closed' && netCents === 0;
  return {
    status: account.status,
    blockers: isFinished
      ? []
      : presentBlockers(closingObstacles(position, reader.now), language),
    payoutCents: Math.max(netCents - account.heldCents, 0),
    payeeName: payee && payee.name,
    closedOn: account.closedOn,
  };
}

/** On a closed account, this names a new payee for money that came back. */
export async function checkClosing(
  tx: Tx,
  customerId: string,
  payeeId: string | null,
): Promise<Position> {
  await openBooks(tx, payerAndPayee(customerId, payeeId));
  await requireNoHold(tx, customerId, 'emergency');
  const position = await positionOf(tx, customerId, payeeId);
  if (position.netCents <= 0) {
    requireNotClosed(position.account);
  } else if (!position.payee) {
    throw refuse('payee_required');
  }
  return position;
}

export function closingPrompt({ netCents, account, payee }: Position): Prompt {
  const left = inEach(say =>
    say.euros(Math.max(netCents - account.heldCents, 0)),
  );
  return {
    en: 'Close your accounts for good',
    fr: 'Clôturer définitivement vos comptes',
    details: payee
      ? [
          [{ en: 'Left to send', fr: 'Solde à envoyer' }, left],
          ...payeeDetails(payee),
        ]
      : [],
    warnings: payee ? nameWarnings(payee.nameCheck) : [],
  };
}

export async function requestClosing(
  tx: Tx,
  { account, payee }: Position,
): Promise<void> {
  const closing = { id: account.customerId, payeeId: payee && payee.id };
  await tx.db
    .insertInto('closings')
    .values(closing)
    .onConflict(conflict => conflict.column('id').doUpdateSet(closing))
    .execute();
  await tx.db
    .updateTable('accounts')
    .set({ status: 'closing' })
    .where('id', '=', account.id)
    .where('status', '=', 'open')
    .execute();
  await windDown(tx, account.customerId);
}

export async function withdrawClosing(
  tx: Tx,
  customerId: string,
): Promise<void> {
  const { account } = await openCustomerBooks(tx, customerId);
  tx.write(
    tx.db
      .updateTable('accounts')
      .set({ status: 'open' })
      .where('id', '=', account.id),
    tx.db.deleteFrom('closings').where('id', '=', customerId),
  );
  tx.announce(customerId, 'profile', 'account');
}
