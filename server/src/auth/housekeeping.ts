import type { Chore } from '../due/chores';
import { after } from '../time/clock';

export const forgetExpiredSecrets: Chore = {
  id: 'forget-expired-secrets',
  nextAfter: now => after(now, { hours: 1 }),
  async run({ db, now }) {
    for (const table of [
      'sessions',
      'challenges',
      'smsCodes',
      'rateCounts',
    ] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', now).execute();
    }
  },
};
