import type { Answer, Assertion, RouteName } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { DateTime } from 'luxon';
import { createSandboxClient } from '../../../dev/client/sandboxClient';
import type {
  CardEvent,
  CardEventAnswer,
  NewCustomer,
  OpenedCustomer,
  SentSms,
} from '../../../dev/sandbox/schemas';

/** The world around the phone: the sandbox, and the API as another of the customer's devices. */
export class Bank {
  readonly url;
  readonly sandbox;

  constructor(url: string) {
    this.url = url;
    this.sandbox = createSandboxClient(url);
  }

  openCustomer(customer: NewCustomer = {}) {
    return this.sandbox.post<OpenedCustomer>('/customers', customer);
  }

  pay({ cardId }: OpenedCustomer, event: Partial<CardEvent>) {
    return this.sandbox.post<CardEventAnswer>('/card-events', {
      type: 'purchase',
      cardId,
      ...event,
    });
  }

  async now() {
    const { now } = await this.sandbox.get<{ now: string }>('/clock');
    return DateTime.fromISO(now, { zone: TERMS.timeZone });
  }

  moveClockTo(instant: DateTime) {
    return this.sandbox.post('/clock', { now: instant.toISO() });
  }

  async lastSmsCode(number?: string) {
    const { items } = await this.sandbox.get<{ items: SentSms[] }>('/sms');
    const sms = items.find(({ to }) => !number || to === number);
    return /\d{6}/.exec(sms?.text ?? '')?.[0] ?? '';
  }

  /** Calls a route as this customer, with the passkey if it is asked for. */
  async call<Name extends RouteName>(
    { id }: Pick<OpenedCustomer, 'id'>,
    route: Name,
    parts: { params?: Record<string, string>; body?: object } = {},
  ) {
    const [method, pattern = ''] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => parts.params![name]!);
    const body = method === 'POST' ? (parts.body ?? {}) : parts.body;
    const { token } = await this.sandbox.post<{ token: string }>(
      `/customers/${id}/session`,
    );
    const key = crypto.randomUUID();
    const send = (headers = {}) =>
      fetch(this.url + path, {
        method,
        body: JSON.stringify(body),
        headers: {
          Authorization: `Bearer ${token}`,
          'Idempotency-Key': key,
          ...(body && { 'Content-Type': 'application/json' }),
          ...headers,
        },
      });

    let response = await send();
    if (response.status === 428) {
      const assertion = await this.sandbox.post<Assertion>(
        `/customers/${id}/assertion`,
        (await response.json()) as object,
      );
      const signed = Buffer.from(JSON.stringify(assertion));
      response = await send({
        'Passkey-Assertion': signed.toString('base64url'),
      });
    }
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${route} answered ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null') as Answer<Name>;
  }
}
