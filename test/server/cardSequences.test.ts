import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paymentEvent } from '../../dev/processor/scenarios';
import { fakeBackend } from '../support/fakeBackend';

const backend = fakeBackend();
const START_CENTS = 50_000_00;

const followUp = fc.record({
  type: fc.constantFrom('increment', 'capture', 'reversal', 'refund'),
  // Multiples of $0.11 are whole euro cents at the sandbox's rate, which keeps the model simple.
  tenCents: fc.integer({ min: 1, max: 600 }),
  final: fc.boolean(),
});

const payment = fc.record({
  currency: fc.constantFrom('EUR', 'USD'),
  tenCents: fc.integer({ min: 1, max: 900 }),
  followUps: fc.array(followUp, { maxLength: 6 }),
});

function modelOf({ currency, tenCents, followUps }) {
  const total = type =>
    followUps
      .filter(event => event.type === type)
      .reduce((sum, event) => sum + event.tenCents * 10, 0);
  const fee = cents => (currency === 'USD' ? Math.round(cents / 50) : 0);
  const closed = followUps.some(
    event =>
      event.final && (event.type === 'capture' || event.type === 'reversal'),
  );
  const captured = total('capture');
  const held = closed
    ? 0
    : Math.max(
        tenCents * 10 + total('increment') - total('reversal') - captured,
        0,
      );
  const feeBack =
    captured &&
    Math.round(
      (fee(captured) * Math.min(total('refund'), captured)) / captured,
    );
  return {
    booked: total('refund') + feeBack - captured - fee(captured),
    held: held + fee(captured + held) - fee(captured),
    used: captured + held,
  };
}

test('follow-up events give the books of a simple model, repeated and in any order', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(payment, { minLength: 1, maxLength: 3 }),
      fc.gen(),
      fc.boolean(),
      async (payments, generate, allAtOnce) => {
        const customer = await backend.customer({ balanceCents: START_CENTS });
        const events = [];
        for (const { currency, tenCents, followUps } of payments) {
          const paymentId = randomUUID();
          const eventOf = step =>
            paymentEvent(
              `card.${step.type}` as any,
              customer.cardId,
              step.tenCents * (currency === 'USD' ? 11 : 10),
              {
                paymentId,
                currency,
                final: step.final,
                euroCents: step.tenCents * 10 + 1,
              },
            );
          expect(
            await backend.simulator.emit(
              eventOf({ type: 'authorization', tenCents }),
            ),
          ).toEqual({ approved: true });
          events.push(...followUps.map(eventOf));
        }

        const repeated = [...events, ...generate(fc.subarray, events)];
        const shuffled = generate(fc.shuffledSubarray, repeated, {
          minLength: repeated.length,
        });
        for (const batch of allAtOnce
          ? [shuffled]
          : shuffled.map(event => [event])) {
          await Promise.all(batch.map(event => backend.simulator.emit(event)));
        }

        const sum = field =>
          payments
            .map(modelOf)
            .reduce((total, model) => total + model[field], 0);
        expect(await customer.balances()).toEqual([
          START_CENTS + sum('booked'),
          START_CENTS + sum('booked') - sum('held'),
        ]);
        expect((await customer.cards())[0].usage.payment.usedCents).toBe(
          sum('used'),
        );
        expect(
          (await customer.rows({ limit: 100 })).filter(
            row => row.kind === 'card',
          ),
        ).toHaveLength(payments.length);
      },
    ),
    { seed: 2027, numRuns: 40 },
  );
});
