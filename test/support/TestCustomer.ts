import { expect } from 'vitest';
import {
  ROUTES,
  type RouteName,
  type RouteSchema,
  type Sent,
} from '@galet/contract/api';
import { Caller, type Input } from '../../dev/actors/Caller';
import {
  announceDebit,
  sendCardEvent,
  sendCredit,
} from '../../dev/processor/scenarios';
import type { Sandbox } from '../../dev/sandbox/Sandbox';
import type {
  CardEvent,
  Debit,
  OpenedCustomer,
} from '../../dev/sandbox/schemas';

/** Holds every answer to the contract: nothing missing, and nothing more. */
export class StrictCaller extends Caller {
  constructor(protected readonly sandbox: Sandbox) {
    super(sandbox.transport, sandbox.standIns.passkeys);
  }

  override async send<Name extends RouteName>(name: Name, input?: Input<Name>) {
    const reply = await super.send(name, input);
    const { response }: RouteSchema = ROUTES[name];
    if (reply.status === 200 && response) {
      expect(reply.body).toEqual(response.parse(reply.body));
    }
    return reply as typeof reply & { body: any };
  }

  /** The status and code of a request, signed if the server asks. */
  async refusal<Name extends RouteName>(name: Name, input?: Input<Name>) {
    const { status, body } = await this.attempt(name, input);
    return `${status} ${(body as any)?.code}`;
  }
}

export class TestCustomer extends StrictCaller {
  id = '';
  iban = '';
  cardId = '';
  /** The last of the payees that it was opened with. */
  payeeId = '';

  static async signedIn(sandbox: Sandbox, opened: OpenedCustomer) {
    const customer = Object.assign(new TestCustomer(sandbox), opened);
    customer.payeeId = (await customer.call('GET /payees')).items[0]?.id ?? '';
    return customer;
  }

  /** Signs in again when the clock has moved past the session. `send` does not. */
  override async attempt<Name extends RouteName>(
    name: Name,
    input?: Input<Name>,
  ) {
    const reply = await super.attempt(name, input);
    if ((reply.body as any)?.code !== 'no_session') {
      return reply;
    }
    await this.signIn(this.id);
    return super.attempt(name, input);
  }

  card(
    type: CardEvent['type'],
    amount?: number,
    more: Partial<CardEvent> = {},
  ) {
    return this.sandbox.settled(
      sendCardEvent(this.sandbox.standIns.simulator, {
        type,
        amount,
        cardId: this.cardId,
        ...more,
      }),
    );
  }

  buy(amount: number, more?: Partial<CardEvent>) {
    return this.card('purchase', amount, more);
  }

  receive(amountCents: number, name = 'Employer', label = '') {
    return this.sandbox.settled(
      sendCredit(this.sandbox.standIns.simulator, {
        iban: this.iban,
        amountCents,
        name,
        label,
      }),
    );
  }

  beBilled(amountCents: number, more: Partial<Debit> = {}) {
    return this.sandbox.settled(
      announceDebit(this.sandbox.standIns.simulator, {
        iban: this.iban,
        amountCents,
        name: 'Gym Club',
        ...more,
      }),
    );
  }

  transferOf(
    amountCents: number,
    more: Partial<Sent<'POST /transfers', 'body'>> = {},
  ) {
    return {
      body: {
        payeeId: this.payeeId,
        amountCents,
        label: '',
        mode: 'instant' as const,
        ...more,
      },
    };
  }

  transfer(...terms: Parameters<TestCustomer['transferOf']>) {
    return this.sandbox.settled(
      this.call('POST /transfers', this.transferOf(...terms)),
    );
  }

  /** Into savings, or out if negative. */
  save(cents: number) {
    return this.call('POST /savings/move', {
      body: {
        direction: cents > 0 ? 'in' : 'out',
        amountCents: Math.abs(cents),
      },
    });
  }

  /** Booked, then available. */
  async balances() {
    const { balanceCents, availableCents } = await this.call('GET /home');
    return [balanceCents, availableCents];
  }

  async rows(query?: Sent<'GET /transactions', 'query'>) {
    return (await this.call('GET /transactions', { query })).items;
  }

  async cards() {
    return (await this.call('GET /cards')).items;
  }

  async alerts(type?: string) {
    const { items } = await this.call('GET /alerts', { query: { limit: 100 } });
    return items.filter(alert => !type || alert.type === type);
  }

  changeCard(body: Sent<'PATCH /cards/:id', 'body'>, id = this.cardId) {
    return this.call('PATCH /cards/:id', { params: { id }, body });
  }
}
