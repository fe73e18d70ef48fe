import type { Sms, SmsSender } from '@galet/server/sms/gateway';
import { after, type Clock } from '@galet/server/time/clock';
import type { SentSms } from './schemas';
import type { SandboxStore } from './store';

/** Keeps texts for a day, to be read, and sends none. */
export class SmsOutbox implements SmsSender {
  constructor(
    private readonly store: SandboxStore,
    private readonly clock: Clock,
  ) {}

  async send(sms: Sms): Promise<void> {
    await this.store
      .insertInto('texts')
      .values({ ...sms, sentAt: this.clock.now().toISOString() })
      .execute();
  }

  async forgetOld(): Promise<void> {
    await this.store
      .deleteFrom('texts')
      .where('sentAt', '<', after(this.clock.now(), { days: -1 }).toISOString())
      .execute();
  }

  /** Newest first. */
  latest(): Promise<SentSms[]> {
    return this.store
      .selectFrom('texts')
      .selectAll()
      .orderBy('sentAt', 'desc')
      .limit(500)
      .execute();
  }

  async lastCodeTo(phone: string): Promise<string | undefined> {
    return (await this.latest()).flatMap(
      ({ to, text }) => (to === phone && /\d{6}/.exec(text)) || [],
    )[0];
  }
}
