import type { Sms, SmsSender } from '@galet/server/sms/gateway';
import type { Clock } from '@galet/server/time/clock';
import type { SentSms } from './schemas';

const KEPT = 500;

/** Keeps texts to be read, and sends none. */
export class SmsOutbox implements SmsSender {
  /** Newest first. */
  sent: SentSms[] = [];

  constructor(private readonly clock: Clock) {}

  async send(sms: Sms): Promise<void> {
    this.sent = [
      { ...sms, sentAt: this.clock.now().toISOString() },
      ...this.sent.slice(0, KEPT),
    ];
  }

  lastCodeTo(phone: string): string | undefined {
    return this.sent.find(sms => sms.to === phone)?.text.match(/\d{6}/)?.[0];
  }
}
