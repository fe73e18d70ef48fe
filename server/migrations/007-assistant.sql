create table assistant_messages (
  id uuid primary key,
  customer_id uuid not null references customers on delete cascade,
  created_at timestamptz not null,
  offers_support boolean not null default false,
  sender text not null check (sender in ('user', 'assistant')),
  text text not null,
  topic text,
  suggestions text[] not null default '{}',
  shortcut jsonb,
  proposed_action jsonb,
  card jsonb,
  action_status text not null default 'none'
    check (action_status in ('none', 'proposed', 'confirmed', 'rejected')),
  memory jsonb,
  check ((proposed_action is null) = (action_status = 'none'))
);
create index on assistant_messages (customer_id, id);
