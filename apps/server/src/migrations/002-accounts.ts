export default /* sql */ `
create table companies (
  company_id uuid primary key,
  code text not null unique,
  name text not null,
  time_zone text not null,
  created_at timestamptz not null
);
call protect('companies');

-- All that can be learnt across companies: what signing in and nightly chores start from.
create function company_directory() returns table (id uuid, code text)
language sql stable security definer set search_path = public, pg_temp
as 'select company_id, code from companies';

create table stores (
  company_id uuid references companies,
  id uuid,
  name text not null,
  address text not null default '',
  phone text not null default '',
  active boolean not null default true,
  primary key (company_id, id),
  constraint store_name unique (company_id, name)
);
call protect('stores');

create table roles (
  company_id uuid references companies,
  id uuid,
  key text,
  name text not null,
  permissions text[] not null,
  max_discount_pct numeric(5, 2) not null,
  primary key (company_id, id),
  constraint role_name unique (company_id, name)
);
call protect('roles');

create table users (
  company_id uuid references companies,
  id uuid,
  staff_no text not null,
  name text not null,
  phone text not null,
  role_id uuid not null,
  store_ids uuid[] not null,
  active boolean not null default true,
  password_hash text not null,
  pin_hash text,
  recovery_hash text,
  primary key (company_id, id),
  foreign key (company_id, role_id) references roles,
  constraint user_phone unique (company_id, phone),
  unique (company_id, staff_no)
);
call protect('users');

create table devices (
  company_id uuid references companies,
  id uuid,
  name text not null,
  receipt_prefix text not null,
  -- Everyone who has signed in on it, first to last, and all their stores.
  user_ids uuid[] not null,
  store_ids uuid[] not null,
  registered_at timestamptz not null,
  revoked_at timestamptz,
  primary key (company_id, id),
  unique (company_id, receipt_prefix)
);
call protect('devices');

create table sessions (
  company_id uuid,
  id uuid,
  user_id uuid not null,
  device_id uuid,
  -- Counts the rotations. The refresh token is a signature of it, so no token is stored.
  generation integer not null,
  rotated_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, device_id) references devices
);
create index sessions_of_user on sessions (company_id, user_id);
call protect('sessions');

create table guesses (
  company_id uuid,
  target text,
  count integer not null,
  last_at timestamptz not null,
  primary key (company_id, target)
);
call protect('guesses');
`;
