export default /* sql */ `
create table stock_levels (
  company_id uuid,
  product_id uuid,
  store_id uuid,
  qty bigint not null,
  reserved bigint not null,
  faulty bigint not null,
  incoming bigint not null,
  -- The cost of all that can be sold.
  value bigint not null,
  primary key (company_id, product_id, store_id),
  foreign key (company_id, product_id) references products,
  foreign key (company_id, store_id) references stores
) with (fillfactor = 80);
call protect('stock_levels');

create table units (
  company_id uuid,
  id uuid,
  product_id uuid not null,
  store_id uuid not null,
  status text not null,
  imei text,
  imei2 text,
  sn text,
  reserved_by uuid,
  cost bigint not null,
  received_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, product_id) references products,
  foreign key (company_id, store_id) references stores,
  check (num_nonnulls(imei, imei2, sn) > 0)
);
create index units_of_product on units (company_id, product_id, id) where status = 'in_stock';
create index units_of_store on units (company_id, store_id, id) where status = 'in_stock';
call protect('units');

-- One key space for IMEI1, IMEI2 and serial numbers, so that no code can name two units.
create table unit_codes (
  company_id uuid,
  code text collate "C",
  unit_id uuid not null,
  -- To find a unit by its last digits. Row-level security would bar an index on the expression.
  backwards text collate "C" generated always as (reverse(code)) stored,
  constraint unit_code primary key (company_id, code),
  foreign key (company_id, unit_id) references units
);
create index codes_by_ending on unit_codes (backwards, company_id);
call protect('unit_codes');

create table stock_movements (
  company_id uuid,
  id uuid,
  store_id uuid not null,
  product_id uuid not null,
  unit_id uuid,
  qty bigint not null,
  value bigint not null,
  faulty boolean not null,
  reason text not null,
  ref_id uuid not null,
  happened_at timestamptz not null,
  recorded_at timestamptz not null,
  primary key (company_id, id)
);
create index movements_of_level on stock_movements (product_id, store_id, company_id, happened_at, id);
create index movements_of_unit on stock_movements (unit_id, company_id) where unit_id is not null;
call protect_ledger('stock_movements');
`;
