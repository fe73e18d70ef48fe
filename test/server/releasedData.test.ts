import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { fakeBackend } from '../support/fakeBackend';
import { TestCustomer } from '../support/TestCustomer';

// The demo database as each release saved it: pg_dump --no-owner --rows-per-insert=500 --exclude-schema=pgboss.
// Never make one again: a release that changes the schema adds its own.
describe.each(['1.0.0', '1.1.0'])('%s', release => {
  const dump = gunzipSync(
    readFileSync(`test/server/released/${release}.sql.gz`),
  ).toString();
  const backend = fakeBackend({
    dump: `${dump} delete from sandbox.clock;`,
    start: '2027-01-08',
  });

  test('its database opens whole: passkeys, money, documents, chats and photos', async () => {
    const listed = (await backend.sandbox.listCustomers()).find(
      ({ name }) => name === 'Léa Marchand',
    )!;
    const lea = await TestCustomer.signedIn(backend.sandbox, {
      id: listed.id,
      iban: listed.iban!,
      cardId: listed.cards[0].id,
    });

    expect(await lea.call('GET /home')).toMatchObject({
      balanceCents: 3260_91,
      availableCents: 3165_11,
      savingsCents: 724_68,
    });
    expect((await lea.call('GET /statements')).items).toHaveLength(6);
    expect(await lea.rows({ q: 'spotify' })).toHaveLength(6);
    expect(
      (await lea.call('GET /coach/forecast')).subscriptions,
    ).toContainEqual(expect.objectContaining({ name: 'Spotify' }));
    expect((await lea.attempt('GET /me/export')).body).toMatchObject({
      supportMessages: [{ text: 'Bonjour' }],
      assistantMessages: [
        { proposedAction: { type: 'block_card' } },
        { sender: 'user' },
      ],
    });
    const [params] = await backend.sql('select id from photos');
    expect(
      (
        await (
          await backend.staff('reviewer')
        ).send('GET /staff/photos/:id', { params } as any)
      ).status,
    ).toBe(200);

    await lea.buy(1_00);
    await backend.goTo('2027-02-04');
    expect((await lea.rows())[0]).toMatchObject({
      label: 'Loyer',
      day: '2027-02-03',
    });
  });
});
