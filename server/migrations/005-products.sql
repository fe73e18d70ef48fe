-- In these three tables the id is the customer's.
create table savings (
  id uuid primary key references customers on delete cascade,
  interest_at timestamptz not null,
  auto_cents bigint,
  auto_day int,
  auto_at timestamptz
);
create index on savings (interest_at, id);
create index on savings (auto_at, id) where auto_at is not null;

create table plans (
  id uuid primary key references customers on delete cascade,
  pending_plan text,
  unpaid_months int not null default 0,
  renews_at timestamptz
);
create index on plans (renews_at, id) where renews_at is not null;

create table closings (
  id uuid primary key references customers on delete cascade,
  payee_id uuid,
  retry_at timestamptz
);
create index on closings (retry_at, id) where retry_at is not null;

create table options (
  customer_id uuid not null references customers on delete cascade,
  code text not null,
  active boolean not null,
  changed_at timestamptz not null,
  primary key (customer_id, code)
);

create table plan_bills (
  customer_id uuid not null references customers on delete cascade,
  month text collate "C" not null,
  plan_cents bigint not null,
  option_cents bigint not null,
  options text[] not null,
  primary key (customer_id, month)
);

create table goals (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  kind text not null check (kind in ('spend_cap', 'save_target')),
  category text,
  amount_cents bigint not null check (amount_cents > 0),
  target_date date,
  started_on date not null,
  start_cents bigint not null,
  nudge_at timestamptz
);
create index on goals (customer_id, id);
create index on goals (nudge_at, id) where nudge_at is not null;
