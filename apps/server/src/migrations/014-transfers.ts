export default /* sql */ `
create table transfers (
  company_id uuid,
  id uuid,
  number text not null,
  from_store_id uuid not null,
  to_store_id uuid not null check (to_store_id <> from_store_id),
  status text not null,
  lines jsonb not null,
  note text not null,
  loss_reason text not null,
  requested_by uuid not null,
  approval_id uuid,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, from_store_id) references stores,
  foreign key (company_id, to_store_id) references stores,
  foreign key (company_id, requested_by) references users
);
create index transfers_by_time on transfers (company_id, created_at, id);
create index transfers_from on transfers (from_store_id, company_id, created_at, id);
create index transfers_to on transfers (to_store_id, company_id, created_at, id);
create index transfers_open on transfers (company_id, created_at, id)
  where status in ('awaiting_approval', 'approved', 'in_transit', 'short');
call protect('transfers', 'select, insert, update');

-- The ledger of goods in transit: a dispatch adds to it, and every other kind of step takes away.
create table transfer_entries (
  company_id uuid,
  transfer_id uuid,
  position integer,
  step_id uuid not null,
  kind text not null,
  user_id uuid not null,
  at timestamptz not null,
  product_id uuid not null,
  unit_id uuid,
  qty integer not null check (qty > 0),
  value bigint not null,
  primary key (company_id, transfer_id, position),
  foreign key (company_id, transfer_id) references transfers,
  foreign key (company_id, product_id) references products,
  foreign key (company_id, unit_id) references units
);
call protect_ledger('transfer_entries');
`;
