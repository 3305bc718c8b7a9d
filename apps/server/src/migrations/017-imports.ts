export default /* sql */ `
create table imports (
  company_id uuid,
  id uuid,
  kind text not null,
  store_id uuid not null,
  party_id uuid,
  file_name text not null,
  status text not null,
  failure text,
  percent integer not null,
  counts jsonb not null,
  -- A keyed hash of the rows as they were understood, by which a repeat is known.
  fingerprint text not null,
  -- Both encrypted: a draft's preview, and what reversing a finished import takes.
  preview bytea,
  undo bytea,
  created_by uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, created_by) references users
);
create index imports_by_time on imports (company_id, created_at, id);
call protect('imports');

-- A draft's rows, encrypted. They go when it is imported or discarded.
create table import_slices (
  company_id uuid,
  import_id uuid,
  sheet integer,
  position integer,
  sealed bytea not null,
  primary key (company_id, import_id, sheet, position),
  foreign key (company_id, import_id) references imports on delete cascade
);
alter table import_slices alter sealed set storage external;
call protect('import_slices');
`;
