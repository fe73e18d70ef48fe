import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type Generated,
} from 'kysely';
import { createPool } from '@galet/server/db/pool';
import type { ProcessorAnswer } from '@galet/server/processor/requests';
import type { SentSms } from './schemas';

interface SandboxTables {
  clock: { id: Generated<number>; aheadMs: number };
  passkeys: {
    position: Generated<number>;
    credentialId: string;
    userId: string;
    privateKey: string;
  };
  texts: SentSms;
  cards: { token: string; expiresMonth: string };
  payouts: {
    reference: string;
    iban: string;
    amountCents: number;
    status: ProcessorAnswer<'payout.send'>['status'];
  };
  /** Deposits and direct debits: sums that the processor may later collect. */
  claims: { reference: string; amountCents: number; status: string };
  reportLines: ProcessorAnswer<'report.get'>['lines'][number];
}

export type SandboxStore = Kysely<SandboxTables>;

const SCHEMA = `
  do $$ begin
  perform pg_advisory_xact_lock(7000002);
  create schema if not exists sandbox;
  create sequence if not exists sandbox.phone_numbers;
  create table if not exists sandbox.clock (id int primary key default 1, ahead_ms bigint not null);
  create table if not exists sandbox.passkeys (position serial, credential_id text primary key, user_id uuid not null, private_key text not null);
  create index if not exists passkeys_user on sandbox.passkeys (user_id);
  create table if not exists sandbox.texts ("to" text not null, text text not null, sent_at text collate "C" not null);
  create table if not exists sandbox.cards (token text primary key, expires_month text not null);
  create table if not exists sandbox.payouts (reference text primary key, iban text not null, amount_cents bigint not null, status text not null);
  create table if not exists sandbox.claims (reference text primary key, amount_cents bigint not null, status text not null);
  create table if not exists sandbox.report_lines (reference text collate "C" primary key, day date not null, account text not null, amount_cents bigint not null);
  end $$`;

/** What the stand-ins remember across restarts, in a schema of its own beside the bank's. */
export async function openSandboxStore(
  databaseUrl: string,
): Promise<SandboxStore> {
  const dialect = new PostgresDialect({ pool: createPool(databaseUrl, 3) });
  const store = new Kysely<SandboxTables>({
    dialect,
    plugins: [new CamelCasePlugin()],
  });
  await sql.raw(SCHEMA).execute(store);
  return store.withSchema('sandbox');
}
