import { expect, test } from 'vitest';
import { fakeBackend, ZOE } from '../support/fakeBackend';

const backend = fakeBackend();
const close = (customer: any) =>
  backend.sandbox.settled(
    customer.call('POST /me/closing', {
      body: { payeeId: customer.payeeId || undefined },
    }),
  );
const codes = (answer: any) =>
  answer.blockers.map((blocker: any) => blocker.code);

test('deletion is refused before the passkey, with every blocker', async () => {
  const customer = await backend.customer({ balanceCents: 50_00 });
  await customer.call('POST /savings');
  await customer.card('authorization', 5_00);
  const { status, body } = await customer.send('POST /me/deletion');
  expect([status, codes(body)]).toEqual([
    409,
    ['balance_not_zero', 'card_hold', 'savings_open', 'account_open'],
  ]);
});

test('closing waits for a hold, can be withdrawn, and finishes by itself', async () => {
  const customer = await backend.customer({
    balanceCents: 100_00,
    payees: [ZOE],
  });
  const { paymentId } = await customer.card('authorization', 30_00);
  expect(await customer.refusal('POST /me/closing')).toBe('422 payee_required');
  expect(await close(customer)).toMatchObject({
    status: 'closing',
    blockers: [{ code: 'card_hold' }],
    payoutCents: 70_00,
  });
  expect(await customer.call('DELETE /me/closing')).toMatchObject({
    status: 'open',
  });
  await close(customer);
  await customer.card('capture', 25_00, { paymentId });
  expect(await customer.call('GET /home')).toMatchObject({
    status: 'closed',
    balanceCents: 0,
  });
  expect((await customer.rows())[0]).toMatchObject({
    kind: 'transfer_out',
    amountCents: -75_00,
  });
});

test('a closing that waits for a hold to expire closes on that day, however late the work runs', async () => {
  const customer = await backend.customer({
    balanceCents: 100_00,
    payees: [ZOE],
  });
  await customer.card('authorization', 30_00);
  await close(customer);
  await backend.wait({ days: 12 });
  expect(await customer.call('GET /me/closing')).toMatchObject({
    closedOn: '2027-01-22',
  });
});

test("closing waits out a new payee's cap", async () => {
  const customer = await backend.customer({ balanceCents: 1000_01 });
  customer.payeeId = (await customer.call('POST /payees', { body: ZOE })).id;
  expect(codes(await close(customer))).toEqual(['new_payee_cap']);
  await backend.wait({ hours: 72 });
  expect(await customer.call('GET /me/closing')).toMatchObject({
    status: 'closed',
    payoutCents: 0,
  });
});

test('closing pays interest and stops everything; later credits are returned and refunds forwarded', async () => {
  const customer = await backend.customer({
    balanceCents: 3700_00,
    payees: [ZOE],
  });
  const { paymentId } = await customer.buy(50_00);
  await customer.call('POST /savings');
  await customer.save(3650_00);
  const order = await customer.transfer(1_00, {
    mode: 'scheduled',
    executeOn: '2027-03-01',
  });
  await customer.beBilled(9_00, { dueOn: '2027-03-01' });
  await backend.wait({ days: 10 });
  await close(customer);

  expect((await customer.rows())[0].amountCents).toBe(-3653_00);
  expect(
    await customer.call('GET /transfers/:id', { params: order }),
  ).toMatchObject({ status: 'cancelled' });
  expect(await customer.call('GET /upcoming')).toMatchObject({
    transfers: [],
    debits: [],
    planFee: null,
  });
  expect(
    [
      await customer.buy(1_00),
      await customer.receive(1_00),
      await customer.beBilled(1_00),
    ].map(answer => answer.reason),
  ).toEqual(['card_cancelled', 'no_such_account', 'no_such_account']);
  await customer.card('refund', 50_00, { paymentId });
  expect([
    (await customer.rows())[0].amountCents,
    await customer.balances(),
  ]).toEqual([-50_00, [0, 0]]);
});

test('money that bounces back to a closed account waits for another payee', async () => {
  const customer = await backend.customer({
    balanceCents: 40_00,
    payees: [ZOE],
  });
  backend.simulator.behaviour.payouts = 'reject';
  await close(customer);
  backend.simulator.behaviour.payouts = 'accept';
  expect(await customer.call('GET /me/closing')).toMatchObject({
    status: 'closed',
    blockers: [{ code: 'payee_needed' }],
    payoutCents: 40_00,
  });
  customer.payeeId = (
    await customer.call('POST /payees', {
      body: { name: 'Sam', iban: 'BE68539007547034' },
    })
  ).id;
  await close(customer);
  expect(await customer.balances()).toEqual([0, 0]);
});

test('deletion erases some data at once, and all the rest five years after closing', async () => {
  const friend = await backend.customer();
  const customer = await backend.customer({
    firstName: 'Ysaline',
    lastName: 'Quimperlé',
    balanceCents: 90_00,
    payees: [{ name: 'Alex Martin', iban: friend.iban }],
  });
  await customer.call('PUT /me/address', {
    body: {
      street: '9 impasse Kerzo',
      postalCode: '29000',
      city: 'Quimper',
      country: 'FR',
    },
  });
  await customer.buy(9_00, { merchant: 'Kerzo Tabac' });
  await customer.call('PATCH /transactions/:id', {
    params: (await customer.rows())[0],
    body: { category: 'leisure', keepForMerchant: true },
  });
  await customer.call('POST /goals', {
    body: { kind: 'spend_cap', amountCents: 10_00 },
  });
  await customer.call('POST /assistant/messages', {
    body: { text: 'My name is Ysaline' },
  });
  await customer.call('POST /support/messages', {
    body: { text: 'Ysaline here' },
  });
  await customer.call('PUT /push/device', {
    body: { installationId: 'installation-of-ysaline' },
  });
  await customer.beBilled(1_00, { label: 'For Ysaline' });
  await (
    await backend.staff('agent')
  ).call('GET /staff/customers/:id', { params: customer });
  const { phone } = await customer.call('GET /me');
  await backend.goTo('2027-02-10');
  await close(customer);

  expect(await customer.call('POST /me/deletion')).toMatchObject({
    blockers: [],
    erasureOn: '2032-02-10',
  });
  const holding = await backend.tablesHolding(customer.id);
  expect(
    holding.filter(table => /goals|alerts|push|assistant/.test(table)),
  ).toEqual([]);
  await backend.goTo('2032-02-09');
  expect(
    (await customer.call('GET /statements')).items.map(
      statement => statement.month,
    ),
  ).toEqual(['2027-02']);

  await backend.goTo('2032-02-10');
  for (const trace of ['Ysaline', 'Quimper', 'Kerzo', phone]) {
    expect(await backend.tablesHolding(trace, { except: friend.id })).toEqual(
      [],
    );
  }
  expect(await backend.tablesHolding(customer.id)).toEqual([
    'accounts',
    'logins',
    'postings',
    'sandbox.passkeys',
    'staff_log',
  ]);
  await expect(customer.signIn(customer.id)).rejects.toMatchObject({
    code: 'sign_in_failed',
  });
  expect((await friend.rows())[0].merchant).toBe('Ysaline Quimperlé');
});
