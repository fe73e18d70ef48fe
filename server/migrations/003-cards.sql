-- The used amounts are the limits' running totals as of usage_at.
create table cards (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  kind text not null check (kind in ('virtual', 'physical')),
  status text not null check (status in ('active', 'blocked', 'ordered', 'cancelled')),
  token text collate "C" unique,
  last4 text not null default '',
  expires_month text,
  payment_limit_cents bigint not null check (payment_limit_cents >= 0),
  withdrawal_limit_cents bigint not null check (withdrawal_limit_cents >= 0),
  payment_used_cents bigint not null default 0 check (payment_used_cents >= 0),
  withdrawal_used_cents bigint not null default 0 check (withdrawal_used_cents >= 0),
  usage_at timestamptz not null,
  online boolean not null default true,
  contactless boolean not null default true,
  abroad boolean not null default true,
  wallet_tokenized boolean not null default false,
  wallet_changed_at timestamptz,
  wallet_allowed_until timestamptz
) with (fillfactor = 70);
create index on cards (customer_id, id);

-- Amounts are in the payment's currency and cents are euros.
create table card_payments (
  id text collate "C" primary key,
  card_id uuid not null references cards on delete cascade,
  customer_id uuid not null,
  transaction_id uuid,
  counts_until timestamptz not null,
  expires_at timestamptz,
  authorized_amount bigint not null,
  authorized_cents bigint not null,
  reversed_amount bigint not null,
  captured_amount bigint not null,
  captured_cents bigint not null,
  refunded_amount bigint not null,
  refunded_fee_cents bigint not null,
  rounded_cents bigint not null,
  held_cents bigint not null,
  counted_cents bigint not null,
  fee_bps int not null,
  hold_days int not null,
  closed boolean not null,
  limit_kind text not null,
  currency text not null,
  decision text
);
create index on card_payments (card_id, limit_kind, counts_until);
create index on card_payments (expires_at, id) where expires_at is not null;

create table exchange_rates (
  currency text primary key,
  rate text not null,
  day date not null
);

create table deposits (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  amount_cents bigint not null,
  status text not null check (status in ('started', 'authorized', 'declined', 'captured', 'voided')),
  url text not null
);
create index on deposits (customer_id, id);
