export default /* sql */ `
create table stocktakes (
  company_id uuid,
  id uuid,
  number text not null,
  store_id uuid not null,
  category text,
  status text not null,
  opened_by uuid not null,
  created_at timestamptz not null,
  approval_id uuid,
  zeroed_at timestamptz,
  has_late_counts boolean not null,
  closed_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, opened_by) references users
);
create index stocktakes_by_time on stocktakes (company_id, created_at, id);
create index stocktakes_under_way on stocktakes (store_id, company_id) where closed_at is null;
call protect('stocktakes', 'select, insert, update');

create table stocktake_counts (
  company_id uuid,
  stocktake_id uuid,
  id uuid,
  -- Orders the counts of one instant.
  arrival bigint generated always as identity,
  kind text not null,
  product_id uuid,
  unit_id uuid,
  code text,
  qty integer not null check (qty >= 0),
  counted_at timestamptz not null,
  undone boolean not null,
  late boolean not null,
  author_id uuid not null,
  primary key (id, stocktake_id, company_id),
  foreign key (company_id, stocktake_id) references stocktakes
);
create index counts_of_product on stocktake_counts (stocktake_id, product_id, company_id);
call protect('stocktake_counts', 'select, insert, update');

-- Worked out from the counts and the stock ledger, for each product that has been counted.
create table stocktake_lines (
  company_id uuid,
  stocktake_id uuid,
  product_id uuid,
  expected bigint not null,
  counted bigint not null,
  change bigint not null,
  value bigint not null,
  findings jsonb not null,
  moved_meanwhile boolean not null,
  counted_at timestamptz not null,
  last_counted_at timestamptz not null,
  primary key (product_id, stocktake_id, company_id),
  foreign key (company_id, stocktake_id) references stocktakes
);
create index lines_of_stocktake on stocktake_lines (stocktake_id, company_id, last_counted_at, product_id);
create index lines_naming_units on stocktake_lines (stocktake_id, company_id) where findings <> '[]';
call protect('stocktake_lines');
`;
