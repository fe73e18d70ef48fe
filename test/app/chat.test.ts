import { expect, test } from '@jest/globals';
import { dayOpeners, hasArrived, type Message } from '../../src/utils/chat';
import { createFormat } from '../../src/utils/format';
import { describeNextChange } from '../../src/utils/supportHours';

const CONVERSATION: Message[] = [
  { id: 'a', sender: 'user', text: 'Hello', createdAt: '2027-07-31T21:58:00Z' },
  {
    id: 'b',
    sender: 'agent',
    text: 'Hello',
    createdAt: '2027-07-31T21:59:00Z',
  },
  { id: 'c', sender: 'user', text: 'Hello', createdAt: '2027-07-31T22:00:00Z' },
];

test('a message has not arrived because it was said before, or by the other side', () => {
  const sent = {
    id: 'x',
    sender: 'user',
    body: { text: 'Hello' },
    afterId: 'a',
  } as const;
  expect(hasArrived(sent, CONVERSATION.slice(0, 2))).toBe(false);
  expect(hasArrived(sent, CONVERSATION)).toBe(true);
});

test('days in a conversation change at midnight in Paris', () => {
  expect([...dayOpeners(CONVERSATION)]).toEqual([
    ['a', '2027-07-31'],
    ['c', '2027-08-01'],
  ]);
});

test.each([
  ['2027-03-28', 'Tuesday 8:30'],
  ['2027-03-23', 'Tuesday 30 March 8:30'],
])('seen on %s, the opening after Easter reads "%s"', (today, words) => {
  const status = {
    open: false,
    nextOpeningAt: '2027-03-30T06:30:00Z',
    closesAt: null,
    parisOffsetMinutes: 120,
    hours: [],
  };
  expect(describeNextChange(status, today, createFormat('en')).inParis).toBe(
    words,
  );
});
