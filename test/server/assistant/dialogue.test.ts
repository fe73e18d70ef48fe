import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AmountOrZero, Day } from '@galet/contract/api';
import { formatDecimal, formatMoney } from '@galet/contract/format';
import { LANGUAGES } from '@galet/contract/language';
import { CHIPS } from '@galet/server/assistant/chips';
import { cachedClassifier } from '@galet/server/assistant/classifier/build';
import { offersSupport } from '@galet/server/assistant/dialogue/turn';
import { understand } from '@galet/server/assistant/dialogue/understand';
import {
  converse,
  outcomeOf,
  readConversations,
  situation,
  TODAY,
} from './conversations';

const classifier = await cachedClassifier();
const SEEDED = { seed: 2027, numRuns: 400 };

describe.each(LANGUAGES)('the dialogue in %s', language => {
  const conversations = ['cards', 'noCards'].flatMap(name =>
    readConversations(new URL(`${name}.${language}.txt`, import.meta.url)),
  );

  it.each(conversations)('%s → %s', (messages, outcome) => {
    expect(outcomeOf(converse(classifier, messages, language))).toBe(outcome);
  });

  it('understands each chip as its own topic, whatever was said before', () => {
    for (const before of [
      '',
      'send 50 to Paul | ',
      'how much on groceries in March? | ',
    ]) {
      for (const [topic, chip] of Object.entries(CHIPS)) {
        const messages = before + chip[language];
        expect(
          converse(classifier, messages, language).move.topic,
          messages,
        ).toBe(topic);
      }
    }
  });

  it('reads back any amount to the cent, however it is written', () => {
    const writings = fc.constantFrom<(cents: number) => string>(
      cents => formatMoney(cents, language),
      cents => formatDecimal(cents, ','),
      cents => `${formatDecimal(cents)} euros`,
      cents => formatDecimal(cents).replace('.', '€'),
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 99_999_99 }),
        writings,
        (cents, write) => {
          const text =
            language === 'en'
              ? `send ${write(cents)} to Marie`
              : `envoie ${write(cents)} à Marie`;
          expect(outcomeOf(converse(classifier, text, language))).toBe(
            `transfer marie ${cents / 100}`,
          );
        },
      ),
      SEEDED,
    );
  });

  it('never throws, and proposes only well-formed actions', () => {
    const words = [
      ...new Set(conversations.flatMap(([messages]) => messages.split(' '))),
    ];
    const piece = fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...words) },
      { weight: 2, arbitrary: fc.stringMatching(/^[\d][\d.,/ -]{0,12}$/) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
    );
    const opening = fc.constantFrom(
      '',
      'send 5€ to Marie',
      'send Marie',
      'raise my cash limit',
      'spending in the last',
    );
    fc.assert(
      fc.property(
        opening,
        fc.array(piece, { maxLength: 8 }),
        (start, pieces) => {
          const { move } = converse(
            classifier,
            [start, ...pieces].join(' '),
            language,
          );
          if (move.kind === 'step' && 'action' in move.step) {
            const { amountCents, executeOn } = {
              amountCents: 0,
              executeOn: TODAY,
              ...move.step.action,
            };
            expect([
              AmountOrZero.parse(amountCents),
              Day.parse(executeOn),
            ]).toEqual([amountCents, executeOn]);
          }
        },
      ),
      SEEDED,
    );
  });
});

describe('doubt', () => {
  const moveAt = (score: number) =>
    understand(
      {
        rank: () => [
          { topic: 'fees', score },
          { topic: 'refund', score: -0.8 },
          { topic: 'wallet', score: -1 },
        ],
      },
      'something',
      situation('en'),
    ).move;

  it.each([
    [0.5, { kind: 'answer', topic: 'fees', guesses: null }, false],
    [-0.5, { kind: 'answer', topic: 'fees', guesses: ['refund'] }, true],
    [-0.75, { kind: 'unsure', guesses: ['fees', 'refund'] }, true],
    [-0.95, { kind: 'lost' }, true],
  ])('at a score of %d', (score, move, support) => {
    expect(moveAt(score)).toMatchObject(move);
    expect(offersSupport(moveAt(score))).toBe(support);
  });

  it.each([
    ['send 25 to Karim in April | Karim', 'asks'],
    ['send 25 to Karim in April | 2 April', 'transfer karim 25 2027-04-02'],
    ['send 25 to April', 'transfer april 25'],
  ])('tells a month from a payee: %s', (messages, outcome) => {
    const given = situation('en');
    given.payees.push({
      id: 'april',
      name: 'April Jones',
      nickname: null,
      iban: 'FR761',
    });
    expect(outcomeOf(converse(classifier, messages, 'en', given))).toBe(
      outcome,
    );
  });

  it('tells namesakes apart by their IBANs', () => {
    const payees = ['1111', '2222'].map(id => ({
      id,
      name: 'Léa Roy',
      nickname: null,
      iban: `FR76${id}`,
    }));
    const twins = { ...situation('en'), payees };
    expect(
      outcomeOf(converse(classifier, 'send 5 to Léa Roy', 'en', twins)),
    ).toBe('asks');
    expect(
      outcomeOf(
        converse(classifier, 'send 5 to Léa Roy | Léa Roy ••2222', 'en', twins),
      ),
    ).toBe('transfer 2222 5');
  });
});
