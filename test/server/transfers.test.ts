import { afterEach, expect, test, vi } from 'vitest';
import { fakeBackend, ZOE } from '../support/fakeBackend';

const backend = fakeBackend();
const payer = (balanceCents = 500_00) =>
  backend.customer({ balanceCents, payees: [ZOE] });
const keyed = (input: any, key = 'one-intent') => ({
  ...input,
  headers: { 'idempotency-key': key },
});
const payoutsOf = (id: string) =>
  backend.sql('select status from sandbox.payouts where reference = $1', [id]);

afterEach(() => {
  backend.simulator.behaviour = { payouts: 'accept', holders: {} };
});

test('an instant transfer is debited, sent, then done, with no fee', async () => {
  const customer = await payer();
  const { id, status } = await customer.transfer(100_00, { label: 'Dîner' });
  expect(status).toBe('sent');
  expect(
    await customer.call('GET /transfers/:id', { params: { id } }),
  ).toMatchObject({ status: 'done' });
  expect(await customer.balances()).toEqual([400_00, 400_00]);
  expect((await customer.rows())[0]).toMatchObject({
    kind: 'transfer_out',
    amountCents: -100_00,
    feeCents: 0,
    merchant: ZOE.name,
    label: 'Dîner',
  });
});

test('what would be refused is refused before the passkey, and holds count', async () => {
  const customer = await payer();
  await customer.card('authorization', 450_00);
  const { status, body } = await customer.send(
    'POST /transfers',
    keyed(customer.transferOf(50_01)),
  );
  expect([status, body.message]).toEqual([
    422,
    'You have €50 available. No money moved.',
  ]);
  expect(
    (await customer.send('POST /transfers', customer.transferOf(1))).body.code,
  ).toBe('idempotency_key_required');
  for (const cents of [0, -1, 2 ** 53]) {
    expect(
      await customer.refusal('POST /transfers', customer.transferOf(cents)),
    ).toBe('422 amount_out_of_range');
  }
});

test('one key pays once, however often and however much at once it is sent', async () => {
  const customer = await payer();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () =>
      customer.call('POST /transfers', keyed(customer.transferOf(500_00))),
    ),
  );
  expect(new Set(replies.map(reply => reply.id)).size).toBe(1);
  expect(
    await customer.send('POST /transfers', keyed(customer.transferOf(500_00))),
  ).toMatchObject({ status: 200, body: replies[0] });
  expect(
    await customer.refusal('POST /transfers', keyed(customer.transferOf(1_00))),
  ).toBe('409 idempotency_conflict');
  expect(await customer.balances()).toEqual([0, 0]);
});

test("a refusal does not use up its key, and a key is one customer's", async () => {
  const customer = await payer(10_00);
  expect(
    await customer.refusal(
      'POST /transfers',
      keyed(customer.transferOf(20_00)),
    ),
  ).toBe('422 insufficient_funds');
  await customer.receive(10_00);
  await customer.call('POST /transfers', keyed(customer.transferOf(20_00)));
  expect(await customer.balances()).toEqual([0, 0]);
});

test('an unanswered key gives its transfer, or is retired so that a late request cannot pay', async () => {
  const customer = await payer();
  const { id } = await customer.call(
    'POST /transfers',
    keyed(customer.transferOf(5_00), 'arrived'),
  );
  expect(
    await customer.call('POST /transfers/outcome', {
      body: { key: 'arrived' },
    }),
  ).toMatchObject({ transfer: { id } });
  expect(
    await customer.call('POST /transfers/outcome', { body: { key: 'lost' } }),
  ).toEqual({ transfer: null });
  expect(
    await customer.refusal(
      'POST /transfers',
      keyed(customer.transferOf(5_00), 'lost'),
    ),
  ).toBe('409 idempotency_conflict');
});

test('two Galet customers who pay each other at once are both booked at once', async () => {
  const one = await backend.customer({
    firstName: 'Noé',
    balanceCents: 100_00,
  });
  const other = await backend.customer({
    balanceCents: 100_00,
    payees: [{ name: 'Noé Martin', iban: one.iban }],
  });
  one.payeeId = (
    await one.call('POST /payees', {
      body: { name: 'Alex Martin', iban: other.iban },
    })
  ).id;
  const sent = await Promise.all(
    Array.from({ length: 10 }, () => [
      one.transfer(3_00),
      other.transfer(1_00),
    ]).flat(),
  );
  expect(new Set(sent.map(transfer => transfer.status))).toEqual(
    new Set(['done']),
  );
  expect([await one.balances(), await other.balances()]).toEqual([
    [80_00, 80_00],
    [120_00, 120_00],
  ]);
  expect(
    (await other.alerts('money_received')).map(alert => alert.message),
  ).toEqual(Array(10).fill('Noé Martin sent you €3.'));
});

test('the new-payee cap is a total that deleting the payee does not free, and ends after 72 hours', async () => {
  const customer = await backend.customer({ balanceCents: 5000_00 });
  const add = async () =>
    (customer.payeeId = (
      await customer.call('POST /payees', { body: ZOE })
    ).id);
  await add();
  await customer.transfer(600_00);
  await customer.call('DELETE /payees/:id', {
    params: { id: customer.payeeId },
  });
  expect(
    await customer.refusal('POST /transfers', customer.transferOf(1_00)),
  ).toBe('404 not_found');
  await add();
  await expect(customer.transfer(500_00)).rejects.toThrow(
    /^€400 left until 15 January at 10:/,
  );

  const race = await Promise.allSettled(
    [300_00, 300_00, 300_00].map(cents => customer.transfer(cents)),
  );
  expect(race.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  await backend.wait({ hours: 72 });
  await customer.transfer(2000_00);
  expect(await customer.balances()).toEqual([2100_00, 2100_00]);
});

test('names and labels are shown as typed and sent in the SEPA character set', async () => {
  const sent = vi.spyOn(backend.simulator.desk, 'payout.send');
  const customer = await backend.customer({
    balanceCents: 10_00,
    payees: [{ ...ZOE, name: 'Zoé Cœur & Fils' }],
  });
  expect(await customer.transfer(1_00, { label: 'Crêpes' })).toMatchObject({
    payeeName: 'Zoé Cœur & Fils',
    label: 'Crêpes',
  });
  expect(sent.mock.lastCall?.[0]).toMatchObject({
    creditor: { name: 'Zoe Coeur + Fils' },
    label: 'Crepes',
  });
});

test('a rejected transfer comes back once, however the news is repeated or ordered', async () => {
  const customer = await payer();
  backend.simulator.behaviour.payouts = 'reject';
  const { id } = await customer.transfer(100_00);
  await backend.simulator.emit({
    type: 'payout.status',
    reference: id,
    status: 'rejected',
  });
  await backend.simulator.emit({
    type: 'payout.status',
    reference: id,
    status: 'done',
  });
  expect(
    await customer.call('GET /transfers/:id', { params: { id } }),
  ).toMatchObject({ status: 'failed' });
  expect(await customer.balances()).toEqual([500_00, 500_00]);
  expect(await customer.alerts('transfer_failed')).toHaveLength(1);
  expect((await customer.call('GET /coach')).spentCents).toBe(0);
});

test.each(['silent', 'down'] as const)(
  'with the processor %s, a transfer stays sent, shows as stuck, and is asked about until done',
  async payouts => {
    const customer = await payer();
    backend.simulator.behaviour.payouts = payouts;
    const params = await customer.transfer(100_00);
    await backend.wait({ minutes: 20 });
    expect(await customer.call('GET /transfers/:id', { params })).toMatchObject(
      { status: 'sent' },
    );
    expect(
      (
        await (
          await backend.staff('supervisor')
        ).call('GET /staff/reconciliation')
      ).stuckTransfers,
    ).toMatchObject([{ id: params.id }]);

    backend.simulator.behaviour.payouts = 'accept';
    await backend.wait({ minutes: 3 });
    expect(await customer.call('GET /transfers/:id', { params })).toMatchObject(
      { status: 'done' },
    );
    expect(await payoutsOf(params.id)).toEqual([{ status: 'done' }]);
  },
);

test('payees: bad IBANs are refused before the passkey, and renaming changes the nickname alone', async () => {
  const customer = await payer();
  const add = async (iban: string) =>
    (await customer.send('POST /payees', { body: { name: 'Sam', iban } })).body
      .code;
  expect(await add('FR76 1234')).toBe('invalid_iban');
  expect(await add('AE700120000000012345678')).toBe('outside_sepa');
  expect(await add(customer.iban)).toBe('own_iban');
  expect(await add(`iban ${ZOE.iban.toLowerCase()}`)).toBe('payee_exists');
  const renamed = await customer.call('PATCH /payees/:id', {
    params: { id: customer.payeeId },
    body: { nickname: 'Zozo' },
  });
  expect(renamed).toMatchObject({
    name: ZOE.name,
    nickname: 'Zozo',
    verified: true,
    cap: null,
  });
});

test('the name check has four results, gives the name for a close match alone, and is limited', async () => {
  const { iban } = await backend.customer({
    firstName: 'Héloïse',
    lastName: 'Kerbrat',
  });
  const customer = await backend.customer();
  const check = (name: string, of = iban) =>
    customer.call('POST /payees/check', { body: { name, iban: of } });
  backend.simulator.behaviour.holders = { [ZOE.iban]: null };
  expect(await check('KERBRAT heloise')).toEqual({ result: 'match' });
  expect(await check('Heloise Kerbra')).toEqual({
    result: 'close_match',
    name: 'Héloïse Kerbrat',
  });
  expect(await check('Paul Simon')).toEqual({ result: 'no_match' });
  expect(await check(ZOE.name, ZOE.iban)).toEqual({ result: 'not_possible' });
  await expect(
    Promise.all(Array.from({ length: 58 }, () => check('Paul Simon'))),
  ).rejects.toMatchObject({ code: 'too_often' });
});

test('a name that no longer matches is warned of before a transfer, and signing is recorded', async () => {
  const customer = await payer();
  backend.simulator.behaviour.holders = { [ZOE.iban]: 'Someone Else' };
  expect(
    (await customer.send('POST /transfers', keyed(customer.transferOf(1_00))))
      .body.warnings,
  ).toMatchObject([{ code: 'no_match' }]);
  const { id } = await customer.transfer(1_00);
  expect(
    await backend.sql('select accepted_warnings from transfers where id = $1', [
      id,
    ]),
  ).toEqual([{ accepted_warnings: ['no_match'] }]);
});

test("each day is reconciled with the processor's report, and a difference reaches the supervisor", async () => {
  const customer = await payer();
  await customer.buy(11_00, { currency: 'USD', euroCents: 10_03 });
  const { id } = await customer.transfer(7_00);
  await backend.sql(
    'update sandbox.report_lines set amount_cents = 7000 where reference = $1',
    [`payout:${id}`],
  );
  const day = backend.today();
  await backend.wait({ days: 1 });
  expect(
    await (await backend.staff('supervisor')).call('GET /staff/reconciliation'),
  ).toEqual({
    checkedThrough: day,
    differences: [
      {
        day,
        account: 'sepa_settlement',
        reference: `payout:${id}`,
        oursCents: 7_00,
        theirsCents: 70_00,
      },
    ],
    stuckTransfers: [],
  });
});
