import { sql } from 'kysely';
import type { Home } from '@galet/contract/api';
import type { Reader } from '../bank';
import { found } from '../http/refusals';
import type { AccountRow } from '../ledger/accounts';

export interface Overview extends Pick<
  AccountRow,
  | 'id'
  | 'iban'
  | 'planCode'
  | 'status'
  | 'openedOn'
  | 'balanceCents'
  | 'heldCents'
  | 'owedCents'
> {
  firstName: string;
  savingsCents: number | null;
  card: Home['card'];
  unreadAlerts: number;
  funded: boolean;
  recoveryCode: boolean;
  paid: boolean;
  nextTransfer: {
    payeeName: string;
    amountCents: number;
    executeOn: string;
  } | null;
}

/** A customer's standing in one statement, each part of it a single index probe. */
export async function overviewOf(
  { db }: Reader,
  customerId: string,
): Promise<Overview> {
  const { rows } = await sql<Overview>`
    select account.id, iban, plan_code, status, opened_on, balance_cents, held_cents, owed_cents,
      identity ->> 'firstName' as first_name,
      recovery_code_hash is not null as recovery_code,
      (select balance_cents from accounts
       where customer_id = customer.id and kind = 'savings' and status = 'open') as savings_cents,
      (select json_build_object('id', id, 'last4', last4, 'status', status) from cards
       where customer_id = customer.id and kind = 'virtual' and status <> 'cancelled') as card,
      coalesce((select count from unread_counts where customer_id = customer.id), 0) as unread_alerts,
      coalesce((select true from postings where account_id = account.id limit 1), false) as funded,
      coalesce((select true from month_totals where account_id = account.id and debit_count > 0 limit 1), false) as paid,
      (select json_build_object('payeeName', payee_name, 'amountCents', amount_cents, 'executeOn', execute_on)
       from transfers where customer_id = customer.id and status = 'scheduled'
       order by execute_on, id limit 1) as next_transfer
    from customers customer
    join accounts account on account.customer_id = customer.id and account.kind = 'current'
    where customer.id = ${customerId}`.execute(db);
  return found(rows[0]);
}
