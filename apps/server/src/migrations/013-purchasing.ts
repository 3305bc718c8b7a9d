export default /* sql */ `
-- Above zero, the party owes the company. Below zero, the company owes the party.
create table balances (
  company_id uuid,
  party_id uuid,
  party_kind text not null,
  amount bigint not null,
  primary key (company_id, party_id)
);
call protect('balances', 'select, insert, update');

create table balance_entries (
  company_id uuid,
  id uuid,
  party_kind text not null,
  party_id uuid not null,
  kind text not null,
  amount bigint not null,
  ref_id uuid,
  reverses uuid,
  method text,
  note text not null,
  recorded_by uuid not null,
  happened_at timestamptz not null,
  primary key (company_id, id),
  constraint balance_reversal unique (reverses, company_id)
);
create index entries_of_party on balance_entries (party_id, company_id, happened_at, id);
create index entries_of_ref on balance_entries (ref_id, company_id) where ref_id is not null;
call protect_ledger('balance_entries');

create table suppliers (
  company_id uuid references companies,
  id uuid,
  name text not null,
  -- The name without its spaces, case or width, which people type differently each time.
  name_key text not null,
  contact text not null,
  phone text not null,
  note text not null,
  active boolean not null,
  primary key (company_id, id),
  constraint supplier_name unique (name_key, company_id)
);
call protect('suppliers', 'select, insert, update');

create table stock_receipts (
  company_id uuid,
  id uuid,
  number text not null,
  kind text not null,
  store_id uuid not null,
  supplier_id uuid,
  received_by uuid not null,
  note text not null,
  qty bigint not null,
  total_cost bigint not null,
  created_at timestamptz not null,
  reversed_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, supplier_id) references suppliers,
  foreign key (company_id, received_by) references users
);
create index receipts_by_time on stock_receipts (company_id, created_at, id);
create index receipts_of_store on stock_receipts (store_id, company_id, created_at, id);
create index receipts_of_supplier on stock_receipts (supplier_id, company_id, created_at, id);
create index receipts_by_number on stock_receipts (number, company_id);
call protect('stock_receipts', 'select, insert, update');

-- One for each unit, and one for each quantity of other goods.
create table stock_receipt_lines (
  company_id uuid,
  receipt_id uuid,
  id uuid,
  product_id uuid not null,
  unit_id uuid,
  qty bigint not null check (qty >= 0),
  unit_cost bigint not null check (unit_cost >= 0),
  faulty boolean not null,
  -- How a unit that was already on file stood before, so that a reversal can put it back.
  unit_before jsonb,
  primary key (company_id, receipt_id, id)
);
create index receipt_lines_of_unit on stock_receipt_lines (unit_id) where unit_id is not null;
call protect('stock_receipt_lines', 'select, insert, update');

create table receipt_corrections (
  company_id uuid,
  receipt_id uuid,
  id uuid,
  field text not null,
  subject text not null,
  was text not null,
  became text not null,
  former_unit_cost bigint,
  unit_cost bigint,
  reason text not null,
  corrected_by uuid not null,
  corrected_at timestamptz not null,
  primary key (company_id, receipt_id, id),
  foreign key (company_id, receipt_id) references stock_receipts
);
call protect_ledger('receipt_corrections');
`;
