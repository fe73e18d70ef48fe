-- A deleted payee keeps its row, so that adding the IBAN again frees none of its cap.
create table payees (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  iban text not null,
  name text not null,
  nickname text,
  name_check jsonb not null,
  capped_since timestamptz not null,
  capped_until timestamptz not null,
  cap_used_cents bigint not null check (cap_used_cents >= 0),
  used_at timestamptz not null,
  deleted boolean not null,
  unique (customer_id, iban)
);

create table transfers (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  account_id uuid not null references accounts,
  payee_id uuid not null,
  order_id uuid,
  transaction_id uuid,
  payee_name text not null,
  iban text not null,
  amount_cents bigint not null check (amount_cents > 0),
  label text not null,
  mode text not null check (mode in ('instant', 'scheduled', 'recurring')),
  recurrence text not null check (recurrence in ('none', 'weekly', 'monthly')),
  execute_on date not null,
  anchor_day int not null,
  end_date date,
  status text not null check (status in ('scheduled', 'sent', 'done', 'failed', 'cancelled')),
  failure text,
  accepted_warnings text[] not null,
  created_at timestamptz not null,
  sent_at timestamptz,
  warn_at timestamptz,
  run_at timestamptz,
  ask_at timestamptz
);
create index on transfers (customer_id, status, execute_on, id);
create index on transfers (warn_at, id) where warn_at is not null;
create index on transfers (run_at, id) where run_at is not null;
create index on transfers (ask_at, id) where ask_at is not null;

create table mandates (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  creditor_id text not null,
  creditor_name text not null,
  reference text not null,
  first_seen_on date not null,
  blocked boolean not null,
  cap_cents bigint,
  unique (customer_id, creditor_id, reference)
);

create table debits (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  mandate_id uuid not null references mandates on delete cascade,
  transaction_id uuid,
  reference text not null unique,
  amount_cents bigint not null check (amount_cents > 0),
  label text not null,
  due_on date not null,
  status text not null check (status in ('upcoming', 'paid', 'refused', 'returned', 'refunded')),
  return_reason text,
  run_at timestamptz
);
create index on debits (customer_id, id);
create index on debits (customer_id, run_at) where run_at is not null;
create index on debits (mandate_id, id);
create index on debits (run_at, id) where run_at is not null;
