-- An account outlives its customer's erasure, without IBAN or names, so that the books still balance.
create table accounts (
  id uuid primary key,
  customer_id uuid not null references logins,
  kind text not null check (kind in ('current', 'savings')),
  status text not null check (status in ('open', 'closing', 'closed')),
  iban text unique,
  plan_code text not null,
  balance_cents bigint not null default 0 check (abs(balance_cents) < 9e15),
  held_cents bigint not null default 0 check (held_cents >= 0),
  owed_cents bigint not null default 0 check (owed_cents >= 0),
  interest_basis bigint not null default 0,
  kept_categories jsonb,
  opened_on date not null,
  closed_on date,
  unsealed_from date not null,
  seal_at timestamptz,
  unique (customer_id, kind)
) with (fillfactor = 70);
create index on accounts (seal_at, id) where seal_at is not null;

-- The key comes from the entry's cause, so a cause is booked once.
create table entries (
  key text collate "C" primary key
);

-- A posting is on a customer's account or on one of the bank's own, which have no balance row.
create table postings (
  id bigint generated always as identity primary key,
  entry_key text collate "C" not null references entries,
  account_id uuid references accounts,
  customer_id uuid,
  house text,
  transaction_id uuid,
  amount_cents bigint not null check (amount_cents <> 0),
  fee_cents bigint not null,
  value_day date not null,
  posted_on date not null,
  check ((account_id is null) <> (house is null))
);
create index on postings (account_id, value_day, id) where account_id is not null;
create index on postings (house, posted_on) where house is not null;

create function refuse_unbalanced_postings() returns trigger language plpgsql as $$
begin
  if exists (select from added group by entry_key having sum(amount_cents) <> 0) then
    raise exception 'an entry''s postings must add up to zero' using errcode = 'check_violation';
  end if;
  return null;
end $$;

create trigger balanced after insert on postings
  referencing new table as added
  for each statement execute function refuse_unbalanced_postings();

create function refuse_ledger_edits() returns trigger language plpgsql as $$
begin
  raise exception 'the ledger is append-only: post a correction' using errcode = 'restrict_violation';
end $$;

create trigger append_only before update or delete or truncate on entries
  for each statement execute function refuse_ledger_edits();
create trigger append_only before update or delete or truncate on postings
  for each statement execute function refuse_ledger_edits();

-- What the customer sees. All personal text is here and none is in the postings.
create table transactions (
  id uuid primary key,
  account_id uuid not null references accounts,
  customer_id uuid not null,
  source_id uuid,
  refund_of_id uuid,
  occurred_at timestamptz not null,
  booked_at timestamptz,
  amount_cents bigint not null,
  fee_cents bigint not null check (fee_cents >= 0),
  day date not null,
  kind text not null,
  status text not null check (status in ('pending', 'booked', 'failed')),
  category text not null,
  merchant text not null,
  label text not null,
  title text,
  search_text text not null,
  conversion jsonb,
  failure text
);
create index on transactions (account_id, occurred_at, id);
create index on transactions (refund_of_id) where refund_of_id is not null;

create table month_totals (
  account_id uuid not null references accounts,
  customer_id uuid not null,
  month text collate "C" not null,
  category text collate "C" not null,
  net_cents bigint not null,
  debit_cents bigint not null,
  debit_count int not null,
  primary key (account_id, month, category)
) with (fillfactor = 70);

-- Every text and amount of a sealed month, so that a search opens only the months that can match.
create table search_digests (
  account_id uuid not null references accounts,
  customer_id uuid not null,
  month text collate "C" not null,
  search_text text not null,
  amounts bigint[] not null,
  primary key (account_id, month)
) with (toast_tuple_target = 8160);

create table statements (
  account_id uuid not null references accounts,
  customer_id uuid not null,
  month text collate "C" not null,
  opening_cents bigint not null,
  credits_cents bigint not null,
  debits_cents bigint not null,
  closing_cents bigint not null,
  holder jsonb not null,
  primary key (account_id, month),
  check (opening_cents + credits_cents - debits_cents = closing_cents)
);

create table processor_events (
  id text collate "C" primary key,
  refusal text
);

create table settlement_lines (
  reference text collate "C" primary key,
  account text not null,
  day date not null,
  ours_cents bigint not null default 0,
  theirs_cents bigint not null default 0
);
create index on settlement_lines (day);
create index on settlement_lines (day) where ours_cents <> theirs_cents;

create table reconciled_days (
  through date primary key
);

-- The bank's own recurring work, which belongs to no customer.
create table chores (
  id text primary key,
  due_at timestamptz not null
);
