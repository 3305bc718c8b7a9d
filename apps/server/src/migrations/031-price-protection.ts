export default /* sql */ `
create table price_protections (
  company_id uuid,
  id uuid,
  supplier_id uuid not null,
  name text not null,
  cut_off_at timestamptz not null,
  cut bigint not null check (cut > 0),
  qty integer not null,
  -- Where its units stood. Only someone with all of these may see or undo it.
  store_ids uuid[] not null,
  note text not null,
  created_by uuid not null,
  created_at timestamptz not null,
  reversed_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, supplier_id) references suppliers
);
call protect('price_protections', 'select, insert, update');

create table protected_units (
  company_id uuid,
  protection_id uuid,
  unit_id uuid,
  -- Its cut went to profit, and not off its cost.
  was_sold boolean not null,
  primary key (company_id, protection_id, unit_id),
  foreign key (company_id, protection_id) references price_protections
);
create index protections_of_unit on protected_units (unit_id, company_id);
call protect_ledger('protected_units');
`;
