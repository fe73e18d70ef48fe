/** What a live event can say has changed. The app uses them as cache tags. */
export const TOPICS = [
  'account',
  'alerts',
  'application',
  'assistant',
  'cards',
  'coach',
  'debits',
  'payees',
  'plan',
  'profile',
  'reviews',
  'savings',
  'security',
  'staff',
  'support',
  'transfers',
] as const;
export type Topic = (typeof TOPICS)[number];
