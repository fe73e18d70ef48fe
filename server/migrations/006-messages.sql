-- The key names the occasion, so an occasion raises one alert.
create table alerts (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  goal_id uuid,
  created_at timestamptz not null,
  key text collate "C",
  type text not null,
  message jsonb not null,
  link jsonb not null,
  quiet boolean not null,
  read boolean not null default false
);
create index on alerts (customer_id, id);
create index on alerts (customer_id) where not read;
create unique index on alerts (customer_id, key) where key is not null;

create table unread_counts (
  customer_id uuid primary key references customers on delete cascade,
  count int not null check (count >= 0)
) with (fillfactor = 70);

-- A phone's registration lives as long as its notifications token, which is a session.
create table push_devices (
  session_id uuid primary key references sessions on delete cascade,
  customer_id uuid not null references customers on delete cascade,
  installation_id text not null unique,
  apns_token text unique
);
create index on push_devices (customer_id);

create table support_threads (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  status text not null check (status in ('waiting', 'claimed', 'closed')),
  agent_id uuid references staff,
  preview text not null,
  waiting_since timestamptz,
  attended_at timestamptz,
  closed_at timestamptz
);
create index on support_threads (customer_id);
create unique index on support_threads (customer_id) where closed_at is null;
create index on support_threads (status, waiting_since);
create index on support_threads (closed_at) where closed_at is not null;

create table support_messages (
  id uuid primary key,
  thread_id uuid not null references support_threads on delete cascade,
  customer_id uuid not null,
  agent_id uuid references staff,
  text text not null,
  private_note boolean not null,
  transaction_id uuid,
  created_at timestamptz not null
);
create index on support_messages (thread_id, id);
create index on support_messages (customer_id, id);

create table saved_replies (
  id uuid primary key,
  title text not null,
  language text not null,
  text text not null
);

create table support_closures (
  day date primary key,
  reason text not null
);
