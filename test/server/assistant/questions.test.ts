import { describe, expect, it } from 'vitest';
import { cachedClassifier } from '@galet/server/assistant/classifier/build';
import { converse } from './conversations';

const classifier = await cachedClassifier();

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
