import { expect, test } from 'vitest';
import { publicHolidays } from '@galet/server/support/holidays';
import { supportStatusAt } from '@galet/server/support/hours';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend();

test.each([
  ['2027-01-11T08:29:59+01:00', '2027-01-11T08:30+01:00'],
  ['2027-01-11T08:30:00+01:00', null],
  ['2027-01-11T18:59:59+01:00', null],
  ['2027-01-11T19:00:00+01:00', '2027-01-12T08:30+01:00'],
  ['2027-01-15T20:00:00+01:00', '2027-01-16T09:00+01:00'],
  ['2027-01-16T18:00:00+01:00', '2027-01-18T08:30+01:00'],
  ['2027-03-28T12:00:00+02:00', '2027-03-30T08:30+02:00'],
  ['2027-12-31T19:00:00+01:00', '2028-01-03T08:30+01:00'],
])('at %s the next opening is %s', (now, opening) => {
  expect(supportStatusAt(new Date(now), [])).toMatchObject({
    open: !opening,
    nextOpeningAt: opening && new Date(opening).toISOString(),
  });
});

test.each(['2038-04-26', '2049-04-19', '2076-04-20', '2285-03-23'])(
  'Easter Monday can fall on %s',
  day => {
    expect(publicHolidays(Number(day.slice(0, 4)))).toContain(day);
  },
);

test("a supervisor's closure closes the day", async () => {
  const [customer, supervisor] = [
    await backend.customer(),
    await backend.staff('supervisor'),
  ];
  const closure = { day: backend.today(), reason: 'Training' };
  await supervisor.call('POST /staff/closures', { body: closure });
  expect(await customer.call('GET /support')).toMatchObject({
    open: false,
    nextOpeningAt: '2027-01-13T07:30:00.000Z',
  });
  await supervisor.call('DELETE /staff/closures/:day', { params: closure });
  expect(await customer.call('GET /support')).toMatchObject({ open: true });
});

test('a thread is queued, claimed by one agent, answered and closed, and notes stay private', async () => {
  const [customer, later] = [
    await backend.customer(),
    await backend.customer(),
  ];
  const [agent, colleague] = [
    await backend.staff('agent'),
    await backend.staff('agent', 'Paul Roy'),
  ];
  await customer.buy(5_00);
  const transactionId = (await customer.rows())[0].id;
  expect(
    await later.refusal('POST /support/messages', {
      body: { text: 'Whose is this?', transactionId },
    }),
  ).toBe('404 not_found');
  await customer.call('POST /support/messages', {
    body: { text: '<b>Why?</b>', transactionId },
  });
  await later.call('POST /support/messages', { body: { text: 'Hello' } });

  const [params] = (await agent.call('GET /staff/threads')).items;
  expect(params).toMatchObject({
    customerId: customer.id,
    preview: '<b>Why?</b>',
  });
  await agent.call('POST /staff/threads/:id/claim', { params });
  expect(
    await colleague.refusal('POST /staff/threads/:id/claim', { params }),
  ).toBe('409 thread_taken');
  await agent.call('POST /staff/threads/:id/messages', {
    params,
    body: { text: 'No funds', privateNote: true },
  });
  await agent.call('POST /staff/threads/:id/messages', {
    params,
    body: { text: 'Your balance was too low.' },
  });
  await agent.call('POST /staff/threads/:id/close', { params });

  expect(
    (await agent.call('GET /staff/threads/:id', { params })).messages,
  ).toHaveLength(3);
  expect((await customer.call('GET /support/messages')).items).toMatchObject([
    { sender: 'agent', agentName: 'Inès' },
    { sender: 'user', transaction: { amountCents: -5_00 } },
  ]);
  expect(await customer.alerts('support_reply')).toHaveLength(1);
  expect(
    (
      await customer.call('POST /support/messages', {
        body: { text: 'One more thing' },
      })
    ).threadId,
  ).not.toBe(params.id);
});

test('a message over 2,000 characters is refused with that reason', async () => {
  const customer = await backend.customer();
  await expect(
    customer.call('POST /support/messages', {
      body: { text: 'a'.repeat(2001) },
    }),
  ).rejects.toThrow('2,000 characters at most');
});

test('staff see a file and block a card, and both are logged', async () => {
  const [customer, agent] = [
    await backend.customer({ firstName: 'Jeanne' }),
    await backend.staff('agent'),
  ];
  await customer.buy(5_00);
  expect(
    (await agent.call('GET /staff/customers/:id', { params: customer }))
      .transactions,
  ).toMatchObject([{ failure: { reason: 'insufficient_funds' } }]);
  await agent.call('POST /staff/cards/:id/block', {
    params: { id: customer.cardId },
  });
  expect((await customer.cards())[0].status).toBe('blocked');
  expect(
    (
      await (await backend.staff('supervisor')).call('GET /staff/log')
    ).items.slice(0, 2),
  ).toMatchObject([
    {
      action: 'block_card',
      staffName: 'Inès Moreau',
      subjectName: 'Jeanne Martin',
    },
    { action: 'view_customer', subjectName: 'Jeanne Martin' },
  ]);
});

test('an invitation works once, and a removed member is out at once', async () => {
  const supervisor = await backend.staff('supervisor');
  const { url } = await supervisor.call('POST /staff/members', {
    body: { name: 'Eva Klein', role: 'agent' },
  });
  const eva = backend.visitor();
  const { userId, role } = await eva.acceptInvitation(url);
  expect(role).toBe('agent');
  await expect(backend.visitor().acceptInvitation(url)).rejects.toMatchObject({
    code: 'no_session',
  });
  expect(
    await supervisor.refusal('DELETE /staff/members/:id', {
      params: supervisor,
    }),
  ).toBe('409 cannot_remove_self');
  await supervisor.call('DELETE /staff/members/:id', {
    params: { id: userId },
  });
  expect(await eva.refusal('GET /staff/threads')).toBe('401 no_session');
  await expect(eva.signIn(userId)).rejects.toMatchObject({
    code: 'sign_in_failed',
  });
});

test('a thread that its agent has left unanswered goes back to the others', async () => {
  const customer = await backend.customer();
  const { threadId: id } = await customer.call('POST /support/messages', {
    body: { text: 'Anyone?' },
  });
  await (
    await backend.staff('agent')
  ).call('POST /staff/threads/:id/claim', { params: { id } });
  await backend.wait({ minutes: 31 });
  const colleague = await backend.staff('supervisor');
  expect((await colleague.call('GET /staff/threads')).items).toContainEqual(
    expect.objectContaining({ id, status: 'waiting' }),
  );
  await colleague.call('POST /staff/threads/:id/claim', { params: { id } });
  expect(
    await (
      await backend.staff('agent')
    ).refusal('POST /staff/threads/:id/claim', { params: { id } }),
  ).toBe('409 thread_taken');
});
