import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Invitation, SignedIn, StaffRole } from '@galet/contract/api';
import { TERMS } from '@galet/contract/terms';
import { runDue } from '@galet/server/background';
import type { Bank } from '@galet/server/bank';
import { fullName } from '@galet/server/customers/customers';
import { found } from '@galet/server/http/refusals';
import { validated } from '@galet/server/http/validation';
import { inviteStaff, listStaff } from '@galet/server/staff/members';
import { after } from '@galet/server/time/clock';
import { fillApplication, sampleIdentity } from '../actors/applicant';
import { Caller } from '../actors/Caller';
import type { SoftwarePasskeys } from '../actors/SoftwarePasskeys';
import type { Transport } from '../actors/transports';
import { sendCredit } from '../processor/scenarios';
import type { Simulator } from '../processor/Simulator';
import type { MovableClock } from './MovableClock';
import { finishEveryJob, isRunning } from './jobs';
import {
  NewCustomer,
  type ListedCustomer,
  type OpenedCustomer,
} from './schemas';
import type { SmsOutbox } from './SmsOutbox';

const STAFF_NAMES: Record<StaffRole, string> = {
  agent: 'Inès Moreau',
  reviewer: 'Hugo Lefèvre',
  supervisor: 'Nadia Benali',
};

export interface StandIns {
  clock: MovableClock;
  simulator: Simulator;
  passkeys: SoftwarePasskeys;
  sms: SmsOutbox;
}

/** Plays the bank's surroundings: customers, staff and time. It acts through the real routes. */
export class Sandbox {
  private lastMove = Promise.resolve();
  private readonly hirings = new Map<string, Promise<string>>();

  constructor(
    readonly bank: Bank,
    readonly standIns: StandIns,
    readonly transport: Transport,
  ) {}

  newCaller(): Caller {
    return new Caller(this.transport, this.standIns.passkeys);
  }

  /** Gives the result once the jobs that it queued are done. */
  async settled<Result>(action: Promise<Result>): Promise<Result> {
    const result = await action;
    await this.bank.jobs.flush();
    return result;
  }

  /** One move at a time: each would hold a connection while it waited for the last. */
  moveClock(to: Date): Promise<void> {
    const move = this.lastMove.then(async () => {
      await this.standIns.clock.advanceTo(to);
      await Promise.all([
        runDue(this.bank, this.bank.now),
        this.standIns.sms.forgetOld(),
      ]);
      await finishEveryJob(this.bank);
    });
    this.lastMove = move.catch(() => {});
    return move;
  }

  async smsCodeTo(phone: string): Promise<string> {
    await this.bank.jobs.flush();
    while (await isRunning(this.bank, 'sms')) {
      await sleep(10);
    }
    return found(await this.standIns.sms.lastCodeTo(phone));
  }

  async unusedPhone(): Promise<string> {
    const { rows } = await sql<{
      next: number;
    }>`select nextval('sandbox.phone_numbers') as next`.execute(this.bank.db);
    return `+3361${String(rows[0]?.next).padStart(7, '0')}`;
  }

  invite(role: StaffRole, name = STAFF_NAMES[role]): Promise<Invitation> {
    return inviteStaff(this.bank, { role, name }, this.bank.settings.publicUrl);
  }

  async signInStaff(
    caller: Caller,
    role: StaffRole,
    name = STAFF_NAMES[role],
  ): Promise<SignedIn> {
    const key = `${role} ${name}`;
    const hiring =
      this.hirings.get(key) ??
      this.hire(role, name).finally(() => this.hirings.delete(key));
    this.hirings.set(key, hiring);
    return caller.signIn(await hiring);
  }

  async reviewer(): Promise<Caller> {
    const caller = this.newCaller();
    await this.signInStaff(caller, 'reviewer');
    return caller;
  }

  async openCustomer(given: NewCustomer): Promise<OpenedCustomer> {
    const { plan, balanceCents, payees, ...name } = validated(
      NewCustomer,
      given,
    );
    const caller = this.newCaller();
    const identity = sampleIdentity({
      ...name,
      phone: await this.unusedPhone(),
    });
    const id = await fillApplication(caller, plan, identity, phone =>
      this.smsCodeTo(phone),
    );
    await caller.call('POST /application/submit');
    await (
      await this.reviewer()
    ).call('POST /staff/reviews/:id/decision', {
      params: { id },
      body: { outcome: 'approve' },
    });

    const { iban, card } = await caller.call('GET /home');
    if (balanceCents > 0) {
      await sendCredit(this.standIns.simulator, {
        iban,
        amountCents: balanceCents,
        name: fullName(name),
      });
    }
    for (const body of payees) {
      await caller.call('POST /payees', { body });
    }
    await caller.call('POST /auth/sign-out');
    await this.bank.jobs.flush();
    await this.makeEstablished(id);
    return { id, iban, cardId: found(card).id };
  }

  async listCustomers(): Promise<ListedCustomer[]> {
    const { rows } = await sql<ListedCustomer>`
      select customers.id, concat_ws(' ', identity ->> 'firstName', identity ->> 'lastName') as name, kyc_status, iban,
        coalesce(accounts.plan_code, applications.plan_code) as plan,
        array(select json_build_object('id', id, 'kind', kind, 'last4', last4) from cards
              where customer_id = customers.id and status <> 'cancelled' order by kind desc) as cards
      from customers join applications using (id)
      left join accounts on customer_id = customers.id and kind = 'current'
      where identity is not null order by customers.id`.execute(this.bank.db);
    return rows;
  }

  private async hire(role: StaffRole, name: string): Promise<string> {
    const known = (await listStaff(this.bank)).find(
      member =>
        member.role === role &&
        member.name === name &&
        member.status === 'active',
    );
    if (known) {
      return known.id;
    }
    const caller = this.newCaller();
    return (await caller.acceptInvitation((await this.invite(role, name)).url))
      .userId;
  }

  /** The one thing that no route can do: a new customer starts with old payees and an empty inbox. */
  private async makeEstablished(customerId: string): Promise<void> {
    const { db, now } = this.bank;
    const past = {
      cappedSince: after(now, { hours: -TERMS.newPayeeHours }),
      cappedUntil: now,
    };
    await db
      .updateTable('payees')
      .set(past)
      .where('customerId', '=', customerId)
      .execute();
    await db
      .deleteFrom('alerts')
      .where('customerId', '=', customerId)
      .execute();
    await db
      .deleteFrom('unreadCounts')
      .where('customerId', '=', customerId)
      .execute();
  }
}
