import { sql } from 'kysely';
import type { Tx } from '../../bank';
import type { PaymentEvent } from '../../processor/events';
import { after } from '../../time/clock';

const LOOK_BACK_DAYS = 90;

/** A refund that names no known payment goes with the card's latest purchase from that merchant that it fits in. */
export async function withItsPurchase(
  { db, now }: Tx,
  event: PaymentEvent,
): Promise<PaymentEvent> {
  if (event.type !== 'card.refund') {
    return event;
  }
  const { rows } = await sql<{ id: string }>`
    select id from card_payments
    where not exists (select from card_payments where id = ${event.paymentId})
      and card_id = (select id from cards where token = ${event.cardToken})
      and limit_kind = 'payment' and counts_until > ${after(now, { days: -LOOK_BACK_DAYS })}
      and currency = ${event.currency} and captured_amount - refunded_amount >= ${event.amount}
      and (select merchant from transactions where id = transaction_id) = ${event.merchant}
    order by counts_until desc limit 1`.execute(db);
  return { ...event, paymentId: rows[0]?.id ?? event.paymentId };
}
