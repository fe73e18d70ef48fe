import { beforeAll, describe, expect, it } from 'vitest';
import { formatMoney, formatIban } from '@galet/contract/format';
import { LANGUAGES } from '@galet/contract/language';
import { CHIPS } from '@galet/server/assistant/chips';
import { fakeBackend, ZOE } from '../../support/fakeBackend';
import type { TestCustomer } from '../../support/TestCustomer';
import { say } from './chat';

const backend = fakeBackend({ start: '2027-03-30' });
let customer: TestCustomer;

beforeAll(async () => {
  customer = await backend.customer({ balanceCents: 2000_00, payees: [ZOE] });
  await customer.call('POST /savings', { body: {} });
  await customer.call('POST /savings/move', {
    body: { direction: 'in', amountCents: 365_00 },
  });
  const grocer = { merchant: 'Carrefour', mcc: '5411' };
  const { paymentId } = await customer.buy(80_00, grocer);
  await customer.card('refund', 5_00, { ...grocer, paymentId });
  await customer.buy(110_00, {
    merchant: 'Corner Deli',
    mcc: '5411',
    currency: 'USD',
  });
  await backend.goTo('2027-04-01', 0, 30);
  await customer.buy(12_00, grocer);
  await backend.goTo('2027-04-09');
  await customer.transfer(40_00);
  await customer.transfer(700_00, {
    mode: 'scheduled',
    executeOn: '2027-04-20',
  });
  await customer.card('authorization', 30_00, {
    merchant: 'Hotel Lux',
    mcc: '7011',
  });
  await customer.buy(9000_00, { merchant: 'Jeweller' });
});

describe('answers', () => {
  it.each([
    ['what is my balance', 'You have €1,376.00 available', 'transactions'],
    ['how much did I spend at Carrefour this year', '€87.00', 'coach'],
    [
      'why was my card refused?',
      '€9,000.00 at Jeweller, on 9 April. Your available balance',
      'receive',
    ],
    [
      'how much did I earn and spend in March',
      'You received €2,000.00',
      'coach',
    ],
    ['what is coming', '20 April, Zoé Durand: €700.00', 'upcoming'],
    ['what are my limits', '€1,500 over 30 days, €1,278 left', 'limits'],
    [
      'what do I pay abroad',
      'came to €100.00, with a fee of €2.00',
      'transaction',
    ],
    ['why was I charged a fee', '30 March, Corner Deli: €2.00', 'plan_worth'],
    ['how much interest have I earned', '€0.30 earned so far', 'savings'],
    ['what is still pending', 'Hotel Lux: -€30.00', 'transactions'],
    ['has my refund come', 'Carrefour: €5.00', 'transactions'],
    [
      'did my transfer arrive',
      '€40 to Zoé Durand, on 9 April, has reached',
      'transfer',
    ],
    ['will a payment of 1200 go through', 'yes, €1,200 would', 'payment_check'],
    [
      'will a payment of 1300 go through',
      'no, €1,300 would be declined',
      'limits',
    ],
  ])('%s', async (question, fact, to) => {
    const { text, shortcut } = await say(customer, question);
    expect(text).toContain(fact);
    expect(shortcut?.link.to).toBe(to);
  });

  it('gives the IBAN', async () => {
    expect((await say(customer, 'mon RIB', 'fr')).text).toContain(
      formatIban(customer.iban),
    );
  });

  it('counts spending as the coach does, and follows up', async () => {
    for (const [question, month, cents] of [
      ['how much on groceries in March?', '2027-03', 177_00],
      ['and in April?', '2027-04', 12_00],
    ] as const) {
      const { categories } = await customer.call('GET /coach', {
        query: { month },
      });
      expect(categories).toContainEqual({
        category: 'groceries',
        spentCents: cents,
      });
      expect((await say(customer, question)).text).toContain(
        `${formatMoney(cents, 'en')} under Groceries`,
      );
    }
  });

  it('replies in the app’s language, whatever the question’s', async () => {
    expect((await say(customer, 'what is my balance', 'fr')).text).toContain(
      `Vous disposez de ${formatMoney(1376_00, 'fr')}`,
    );
  });

  it.each(LANGUAGES)(
    'has a reply for every topic, and for every chip that it offers, in %s',
    async language => {
      for (const asker of [customer, await backend.customer({ plan: 'top' })]) {
        const known = Object.values(CHIPS).map(chip => chip[language]);
        for (const [topic, chip] of Object.entries(CHIPS)) {
          const reply = await say(asker, chip[language], language);
          expect(reply.topic).toBe(topic);
          expect(reply.text).toMatch(
            /^(?!.*(undefined|null|NaN|\[object)).{20}/s,
          );
          const other = reply.suggestions.find(text => !known.includes(text));
          if (other) {
            expect(await say(asker, other, language), other).toMatchObject({
              topic,
              offersSupport: false,
            });
          }
        }
      }
    },
  );
});

describe('beyond the assistant', () => {
  it('offers Support when lost, and hands the question over', async () => {
    const asker = await backend.customer();
    expect(await asker.refusal('POST /assistant/handover', { body: {} })).toBe(
      '409 nothing_to_hand_over',
    );
    const question = 'who painted the <b>Mona Lisa</b>?';
    expect(await say(asker, question)).toMatchObject({
      topic: null,
      offersSupport: true,
    });
    await say(asker, 'I want to talk to a human');
    await asker.call('POST /assistant/handover', { body: {} });
    expect((await asker.call('GET /support/messages')).items).toMatchObject([
      { text: question },
    ]);
    const { items } = await asker.call('GET /assistant/messages');
    expect(items.map(({ sender }) => sender)).toEqual([
      'assistant',
      'user',
      'assistant',
      'user',
    ]);
  });

  it('takes 2,000 characters, and refuses more with that reason', async () => {
    expect((await say(customer, 'a'.repeat(2000))).offersSupport).toBe(true);
    const { status, body } = await customer.send('POST /assistant/messages', {
      body: { text: 'a'.repeat(2001) },
    });
    expect([status, body.message]).toEqual([
      400,
      expect.stringMatching(/2,?000 characters/),
    ]);
  });
});
