-- Whoever can hold a token: a customer, a staff member, or someone recovering an account.
create table logins (
  id uuid primary key,
  role text not null check (role in ('applicant', 'customer', 'recovering', 'agent', 'reviewer', 'supervisor')),
  failures int not null default 0,
  locked_until timestamptz
);

create table passkeys (
  id uuid primary key,
  login_id uuid not null references logins on delete cascade,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  name text not null,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on passkeys (login_id);

create table sessions (
  id uuid primary key,
  login_id uuid not null references logins on delete cascade,
  token_hash text not null unique,
  scope text check (scope in ('draft', 'invitation', 'notifications')),
  passkey_id uuid,
  parent_id uuid,
  name text not null,
  idle_minutes int,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (login_id);
create index on sessions (expires_at);

create table challenges (
  challenge text primary key,
  purpose text not null,
  expires_at timestamptz not null
);
create index on challenges (expires_at);

create table sms_codes (
  key text primary key,
  code_hash text not null,
  tries int not null,
  expires_at timestamptz not null
);
create index on sms_codes (expires_at);

create table rate_counts (
  key text primary key,
  count int not null,
  expires_at timestamptz not null
);
create index on rate_counts (expires_at);

create table idempotency_keys (
  login_id uuid not null references logins on delete cascade,
  route text not null,
  key text not null,
  fingerprint text not null,
  answer json,
  primary key (login_id, route, key)
);

create table customers (
  id uuid primary key references logins on delete cascade,
  kyc_status text not null check (kyc_status in ('draft', 'pending', 'approved', 'rejected')),
  language text not null,
  identity jsonb,
  created_at timestamptz not null,
  alert_settings jsonb,
  recovery_code_hash text unique,
  recovery_code_set_at timestamptz,
  emergency_code_hash text unique,
  emergency_code_set_at timestamptz,
  recovery_hold_until timestamptz,
  emergency_hold_until timestamptz,
  deletion_requested_at timestamptz,
  erase_at timestamptz
);
create index on customers ((identity ->> 'phone'));
create index on customers ((identity ->> 'birthDate'));
create index on customers (erase_at, id) where erase_at is not null;

create table applications (
  id uuid primary key references customers on delete cascade,
  plan_code text not null,
  proved_phone text,
  has_photos boolean not null default false,
  consent_version text,
  consented_at timestamptz,
  retake_reason text,
  purge_at timestamptz
);
create index on applications (purge_at, id) where purge_at is not null;

create table recoveries (
  id uuid primary key references logins on delete cascade,
  customer_id uuid references customers on delete cascade,
  status text not null check (status in ('documents', 'review', 'approved', 'refused')),
  claim jsonb,
  retake_reason text,
  purge_at timestamptz
);
create index on recoveries (customer_id);
create index on recoveries (purge_at, id) where purge_at is not null;

create table photos (
  id uuid primary key,
  login_id uuid not null references logins on delete cascade,
  kind text not null check (kind in ('idPhoto', 'selfie')),
  sealed bytea not null
);
alter table photos alter sealed set storage external;
create index on photos (login_id);

create table reviews (
  id uuid primary key references logins on delete cascade,
  kind text not null check (kind in ('application', 'recovery')),
  name text not null,
  submitted_at timestamptz not null
);
create index on reviews (submitted_at);

create table staff (
  id uuid primary key references logins,
  name text not null,
  created_at timestamptz not null,
  removed_at timestamptz
);

create table staff_log (
  id uuid primary key,
  staff_id uuid not null references staff,
  action text not null,
  subject_id uuid,
  at timestamptz not null
);
