import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { SettlementAccount } from '@galet/contract/api';
import { matchName } from '@galet/server/payees/nameMatch';
import type {
  EventAnswer,
  ProcessorEvent,
} from '@galet/server/processor/events';
import type {
  ProcessorAnswer,
  ProcessorRequest,
  RequestType,
} from '@galet/server/processor/requests';
import type { Clock } from '@galet/server/time/clock';
import { monthOf, shiftMonth } from '@galet/server/time/days';
import { dayOf } from '@galet/server/time/paris';
import type { Behaviour } from '../sandbox/schemas';
import type { SandboxStore } from '../sandbox/store';

const CARD_LIFE_MONTHS = 60;
const REPORT_PAGE = 2000;
const PAYOUT_STATUSES = {
  accept: 'done',
  reject: 'rejected',
  silent: 'pending',
} as const;

type Desk = {
  [Type in RequestType]: (
    request: ProcessorRequest<Type>,
  ) => Promise<ProcessorAnswer<Type>>;
};
type WithoutId<Event> = Event extends unknown
  ? Omit<Event, 'id'> & { id?: string }
  : never;
export type NewEvent = WithoutId<ProcessorEvent>;

export function cardTokenOf(cardId: string): string {
  return `tok_${cardId}`;
}

/** Sixteen digits that pass the Luhn check, under a prefix that no network issues. */
function cardNumberOf(token: string): string {
  const digits = `9999${String(BigInt(`0x${hash('sha256', token)}`)).slice(-11)}`;
  const sum = [...digits]
    .map((digit, index) => Number(digit) * (2 - (index % 2)))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

/** The partner bank's side of docs/processor.md. It keeps its own record of the money, for the daily report. */
export class Simulator {
  behaviour: Required<Behaviour> = { payouts: 'accept', holders: {} };

  constructor(
    readonly store: SandboxStore,
    readonly clock: Clock,
    private readonly ownUrl: string,
    private readonly deliver: (event: ProcessorEvent) => Promise<EventAnswer>,
  ) {}

  readonly desk: Desk = {
    'card.save': async ({ reference }) => {
      const card = {
        token: cardTokenOf(reference),
        expiresMonth: shiftMonth(
          monthOf(dayOf(this.clock.now())),
          CARD_LIFE_MONTHS,
        ),
      };
      const { token, expiresMonth } = await this.store
        .insertInto('cards')
        .values(card)
        .onConflict(conflict =>
          conflict.column('token').doUpdateSet({ token: card.token }),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      return {
        cardToken: token,
        last4: cardNumberOf(token).slice(-4),
        expiresMonth,
      };
    },
    'card.reveal': async ({ cardToken }) => {
      const { expiresMonth } = await this.store
        .selectFrom('cards')
        .selectAll()
        .where('token', '=', cardToken)
        .executeTakeFirstOrThrow();
      return {
        number: cardNumberOf(cardToken),
        expiry: expiresMonth.replace(/^..(..)-(..)$/, '$2/$1'),
        code: cardNumberOf(`code ${cardToken}`).slice(-3),
      };
    },
    'wallet.pass': async () => ({
      encryptedPassData: randomBytes(96).toString('base64'),
      activationData: randomBytes(24).toString('base64'),
      ephemeralPublicKey: randomBytes(65).toString('base64'),
    }),
    'payout.send': payout => this.sendPayout(payout),
    'name.check': async ({ name, iban }) => {
      const holder = this.behaviour.holders[iban];
      return holder === null
        ? { result: 'not_possible' }
        : { result: holder ? matchName(name, holder) : 'match', name: holder };
    },
    'deposit.start': async ({ reference, amountCents }) => {
      await this.addClaim(reference, amountCents);
      return { url: `${this.ownUrl}/deposits/${reference}` };
    },
    'deposit.capture': async ({ reference }) => {
      const deposit = await this.moveClaim(
        reference,
        ['authorized', 'captured'],
        'captured',
      );
      if (deposit) {
        await this.report(
          'deposit_settlement',
          `deposit:${reference}`,
          -deposit.amountCents,
        );
      }
      return { status: deposit ? 'captured' : 'declined' };
    },
    'deposit.void': async ({ reference }) => {
      await this.moveClaim(reference, ['open', 'authorized'], 'voided');
      return {};
    },
    'debit.settle': async ({ reference, outcome }) => {
      const debit = await this.store
        .selectFrom('claims')
        .selectAll()
        .where('reference', '=', reference)
        .executeTakeFirstOrThrow();
      if (outcome === 'paid') {
        await this.report(
          'sepa_settlement',
          `debit:${reference}`,
          debit.amountCents,
        );
      } else if (outcome === 'refunded') {
        await this.report(
          'sepa_settlement',
          `debit-refund:${reference}`,
          -debit.amountCents,
        );
      }
      return {};
    },
    'report.get': async ({ from, to, cursor = '' }) => {
      const lines = await this.store
        .selectFrom('reportLines')
        .selectAll()
        .where(line => line.between('day', from, to))
        .where('reference', '>', cursor)
        .orderBy('reference')
        .limit(REPORT_PAGE)
        .execute();
      return { lines, nextCursor: lines[REPORT_PAGE - 1]?.reference ?? null };
    },
  };

  /** Sends an event to the bank and, once it is accepted, counts its money. */
  async emit(given: NewEvent): Promise<EventAnswer> {
    const event = { ...given, id: given.id ?? randomUUID() } as ProcessorEvent;
    if (event.type === 'debit.announced') {
      await this.addClaim(event.id, event.amountCents);
    }
    const answer = await this.deliver(event);
    if (answer.approved && event.type === 'credit') {
      await this.report(
        'sepa_settlement',
        `credit:${event.id}`,
        -event.amountCents,
      );
    } else if (
      answer.approved &&
      (event.type === 'card.capture' || event.type === 'card.refund')
    ) {
      await this.report(
        'card_settlement',
        `card:${event.id}`,
        event.type === 'card.capture' ? event.euroCents : -event.euroCents,
      );
    }
    return answer;
  }

  moveClaim(
    reference: string,
    from: string[],
    status: string,
  ): Promise<{ amountCents: number } | undefined> {
    return this.store
      .updateTable('claims')
      .set({ status })
      .where('reference', '=', reference)
      .where('status', 'in', from)
      .returningAll()
      .executeTakeFirst();
  }

  private async sendPayout({
    reference,
    amountCents,
    creditor,
  }: ProcessorRequest<'payout.send'>): Promise<ProcessorAnswer<'payout.send'>> {
    const { payouts } = this.behaviour;
    if (payouts === 'down') {
      throw new Error('Payouts are down');
    }
    await this.store
      .insertInto('payouts')
      .values({
        reference,
        iban: creditor.iban,
        amountCents,
        status: PAYOUT_STATUSES[payouts],
      })
      .onConflict(conflict =>
        conflict
          .column('reference')
          .doUpdateSet({ status: PAYOUT_STATUSES[payouts] })
          .where('payouts.status', '=', 'pending'),
      )
      .execute();
    const { status } = await this.store
      .selectFrom('payouts')
      .select('status')
      .where('reference', '=', reference)
      .executeTakeFirstOrThrow();
    await this.report('sepa_settlement', `payout:${reference}`, amountCents);
    if (status === 'rejected') {
      await this.report(
        'sepa_settlement',
        `payout-return:${reference}`,
        -amountCents,
      );
    }
    return { status };
  }

  private async addClaim(
    reference: string,
    amountCents: number,
  ): Promise<void> {
    await this.store
      .insertInto('claims')
      .values({ reference, amountCents, status: 'open' })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  private async report(
    account: SettlementAccount,
    reference: string,
    amountCents: number,
  ): Promise<void> {
    const line = {
      account,
      reference,
      amountCents,
      day: dayOf(this.clock.now()),
    };
    await this.store
      .insertInto('reportLines')
      .values(line)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
