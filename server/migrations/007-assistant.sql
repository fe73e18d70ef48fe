create table assistant_messages (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  sender text not null check (sender in ('user', 'assistant')),
  text text not null,
  created_at timestamptz not null
);
create index on assistant_messages (customer_id, id);
