export default /* sql */ `
-- A row is a closing. The running shift has none: it is all that follows a store's last one.
create table shifts (
  company_id uuid,
  id uuid,
  store_id uuid not null,
  number integer not null,
  opened_at timestamptz,
  closed_at timestamptz not null check (closed_at > opened_at),
  closed_by uuid not null,
  primary key (company_id, id),
  unique (company_id, store_id, number),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, closed_by) references users
);
create index shifts_by_time on shifts (company_id, store_id, closed_at, id);
call protect_ledger('shifts');

-- Each method's net as the closing saw it, which tells what was booked later.
create table shift_totals (
  company_id uuid,
  shift_id uuid,
  method text,
  net bigint not null,
  primary key (company_id, shift_id, method),
  foreign key (company_id, shift_id) references shifts
);
call protect_ledger('shift_totals');

create table shift_counts (
  company_id uuid,
  id uuid,
  shift_id uuid not null,
  position integer not null,
  cash bigint not null,
  outside bigint,
  left_in_drawer bigint not null check (left_in_drawer between 0 and cash),
  note text not null,
  made_by uuid not null,
  at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, shift_id, position),
  foreign key (company_id, shift_id) references shifts
);
call protect_ledger('shift_counts');

create table drawer_entries (
  company_id uuid,
  id uuid,
  store_id uuid not null,
  shift_number integer not null,
  position integer not null,
  kind text not null,
  amount bigint not null check (amount >= 0),
  reason text not null,
  made_by uuid not null,
  at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, store_id, shift_number, position),
  foreign key (company_id, store_id) references stores
);
call protect_ledger('drawer_entries');

create index money_entries_of_shift on money_entries (company_id, store_id, happened_at);
`;
