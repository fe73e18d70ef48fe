import { sql } from 'kysely';
import { ceilingCents, type PlanCode } from '@galet/contract/plans';
import { digest } from '@galet/server/auth/secrets';
import type { Bank, Tx } from '@galet/server/bank';
import { insertRows } from '@galet/server/db/bulk';
import { newId } from '@galet/server/db/ids';
import { inOrder, type Statement } from '@galet/server/db/statements';
import { transact } from '@galet/server/db/transaction';
import { openBooks } from '@galet/server/ledger/Books';
import { newIban } from '@galet/server/ledger/ibans';
import { newAccount } from '@galet/server/ledger/newAccount';
import { nextYearEnd } from '@galet/server/savings/calendar';
import { moveWhatFits } from '@galet/server/savings/moves';
import { after } from '@galet/server/time/clock';
import { nextMonthStart } from '@galet/server/time/paris';
import type { PayeeRow } from '@galet/server/transfers/tables';
import { sampleIdentity } from '../actors/applicant';
import { newKeyPair, signWith } from '../actors/authenticator';
import { Caller } from '../actors/Caller';
import type { Transport } from '../actors/transports';
import { cardTokenOf } from '../processor/Simulator';
import { PUBLIC_URL } from './outsideWorld';

const BATCH = 1000;
const OTHER_BANK_IBAN = 'DE89370400440532013000';
const KEY = newKeyPair();

export interface Person {
  id: string;
  iban: string;
  cardId: string;
  /** A payee at another bank. */
  payeeId: string;
  /** A payee who is another of these people. */
  friend: { payeeId: string; customerId: string; iban: string };
}

export interface Profile {
  plan: PlanCode;
  balanceCents: number;
  savingsCents?: number;
  openedAt?: Date;
}

export function payeeRow(
  id: string,
  customerId: string,
  iban: string,
  now: Date,
): PayeeRow {
  return {
    id,
    customerId,
    iban,
    name: 'Alex Martin',
    nickname: null,
    nameCheck: { result: 'match' },
    cappedSince: now,
    cappedUntil: now,
    capUsedCents: 0,
    usedAt: now,
    deleted: false,
  };
}

function rowsOf(
  tx: Tx,
  people: Person[],
  { plan, savingsCents }: Profile,
): Statement[] {
  const { now } = tx;
  const each = <Row>(row: (person: Person) => Row): Row[] => people.map(row);
  const savers = savingsCents === undefined ? [] : people;
  const identity = sampleIdentity({ phone: '+33610000000' });
  const limits = {
    paymentLimitCents: ceilingCents(plan, 'payment'),
    withdrawalLimitCents: ceilingCents(plan, 'withdrawal'),
  };
  const [renewsAt, interestAt, expiresAt] = [
    nextMonthStart(now),
    nextYearEnd(now),
    after(new Date(), { days: 1 }),
  ];
  const account = newAccount(tx, '', 'current', plan);
  return [
    insertRows(
      'logins',
      each(({ id }) => ({ id, role: 'customer' })),
    ),
    insertRows(
      'customers',
      each(({ id }) => ({
        id,
        kycStatus: 'approved',
        language: 'en',
        identity,
        createdAt: now,
      })),
    ),
    insertRows(
      'accounts',
      each(({ id, iban }) => ({
        ...account,
        id: newId(),
        customerId: id,
        iban,
      })),
    ),
    insertRows(
      'accounts',
      savers.map(({ id }) => ({
        ...account,
        id: newId(),
        customerId: id,
        kind: 'savings',
        iban: newIban(tx.settings),
      })),
    ),
    insertRows(
      'savings',
      savers.map(({ id }) => ({ id, interestAt })),
    ),
    insertRows(
      'plans',
      each(({ id }) => ({ id, renewsAt })),
    ),
    insertRows(
      'cards',
      each(({ id, cardId }) => ({
        id: cardId,
        customerId: id,
        kind: 'virtual',
        status: 'active',
        token: cardTokenOf(cardId),
        usageAt: now,
        ...limits,
      })),
    ),
    insertRows(
      'payees',
      people.flatMap(({ id, payeeId, friend }) => [
        payeeRow(payeeId, id, OTHER_BANK_IBAN, now),
        payeeRow(friend.payeeId, id, friend.iban, now),
      ]),
    ),
    insertRows(
      'sessions',
      each(({ id }) => ({
        id,
        loginId: id,
        tokenHash: digest(id),
        name: '',
        createdAt: now,
        expiresAt,
      })),
    ),
    sql`insert into passkeys select id, id, id, ${KEY.coseKey}, 0, '', ${now}, ${now} from unnest(${each(({ id }) => id)}::uuid[]) id`,
  ].flat();
}

async function addBatch(
  tx: Tx,
  size: number,
  profile: Profile,
): Promise<Person[]> {
  const accounts = Array.from({ length: size }, () => ({
    customerId: newId(),
    iban: newIban(tx.settings),
  }));
  const people = accounts.map((own, index): Person => ({
    id: own.customerId,
    iban: own.iban,
    cardId: newId(),
    payeeId: newId(),
    friend: { ...(accounts.at(index - 1) ?? own), payeeId: newId() },
  }));
  await inOrder(tx, rowsOf(tx, people, profile));

  const { balanceCents, savingsCents = 0 } = profile;
  const books = await openBooks(
    tx,
    people.map(({ id }) => id),
  );
  for (const { id } of people) {
    const gift = {
      kind: 'deposit',
      category: 'income',
      title: 'first_deposit',
      amountCents: balanceCents + savingsCents,
    } as const;
    books.book(`welcome:${id}`, books.current(id), 'fees', gift);
    moveWhatFits(books, id, savingsCents, `savings:${id}`, 'to_savings');
  }
  books.save();
  return people;
}

/** Writes funded, signed-in customers straight into a scratch database: onboarding thousands would take hours. */
export async function populate(
  bank: Bank,
  count: number,
  profile: Profile,
): Promise<[Person, ...Person[]]> {
  const people: Person[] = [];
  while (people.length < count) {
    people.push(
      ...(await transact(
        bank,
        tx => addBatch(tx, Math.min(BATCH, count - people.length), profile),
        profile.openedAt,
      )),
    );
  }
  return people as [Person, ...Person[]];
}

export function callerFor({ id }: Person, transport: Transport): Caller {
  const caller = new Caller(transport, {
    sign: async ({ options }) =>
      signWith({ ...KEY, credentialId: id, userId: id }, options, PUBLIC_URL),
    create: () =>
      Promise.reject(new Error('These customers have their passkey already')),
  });
  caller.token = id;
  return caller;
}
