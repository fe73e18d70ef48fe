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
  const conversations = readConversations(
    new URL(`conversations.${language}.txt`, import.meta.url),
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

describe('questions about the past', () => {
  it.each([
    [
      'how much on groceries in March?',
      '2027-03-01',
      '2027-03-31',
      { category: 'groceries' },
    ],
    [
      'how much on groceries in March? | and in April?',
      '2026-04-01',
      '2026-04-30',
      { category: 'groceries' },
    ],
    [
      'what did I spend last week | what about fuel',
      '2027-03-01',
      '2027-03-07',
      { category: 'transport' },
    ],
    [
      'how much did I spend at Uber Eats since January',
      '2027-01-01',
      '2027-03-10',
      { merchant: 'uber eats' },
    ],
    ['my spending over the last ten days', '2027-03-01', '2027-03-10', {}],
    [
      'what did I spend between November and January',
      '2026-11-01',
      '2027-01-31',
      {},
    ],
    [
      'combien ai-je dépensé chez Monoprix le mois dernier',
      '2027-02-01',
      '2027-02-28',
      { merchant: 'monoprix' },
    ],
    [
      'mes dépenses de resto en février 2024',
      '2024-02-01',
      '2024-02-29',
      { category: 'restaurants' },
    ],
    [
      'combien j’ai dépensé hier | et avant-hier ?',
      '2027-03-08',
      '2027-03-08',
      {},
    ],
  ])('%s', (messages, from, to, subject) => {
    const { move } = converse(classifier, messages, 'en');
    expect(move.kind === 'answer' && [move.topic, move.focus]).toEqual([
      'spending',
      { period: { from, to }, ...subject },
    ]);
  });
});

describe('a request that the assistant cannot carry out', () => {
  it.each([
    ['send 50 to Paul if my salary arrives', { kind: 'conditional' }],
    ['vire 50 à Marie dès que ma paie tombe', { kind: 'conditional' }],
    [
      'send Paul 50 every two weeks',
      { step: { link: { to: 'new_transfer' } } },
    ],
    ['set my daily limit to 100', { kind: 'answer', topic: 'limits' }],
    ['please block internet payments', { topic: 'card_switches' }],
    ['bloque ma carte à l’étranger', { topic: 'card_switches' }],
    [
      'block Netflix from charging my card',
      { kind: 'answer', topic: 'block_card' },
    ],
  ])('is explained: %s', (text, move) => {
    expect(converse(classifier, text, 'en').move).toMatchObject(move);
  });
});

describe('a question about a past transfer', () => {
  it.each([
    ['did I send 50 to Paul?', 'transactions', 'paul'],
    ['est-ce que j’ai bien payé maman', 'transactions', 'helene roux'],
    ['how much did I send Karim last month', 'spending', 'karim benali'],
  ])('looks for the payee: %s', (text, topic, merchant) => {
    expect(converse(classifier, text, 'en').move).toMatchObject({
      topic,
      focus: { merchant },
    });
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
