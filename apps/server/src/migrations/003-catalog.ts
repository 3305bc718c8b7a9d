export default /* sql */ `
create table products (
  company_id uuid references companies,
  id uuid,
  name text not null,
  sku text not null,
  -- The SKU as a scanner would send it.
  sku_code text not null,
  barcode text,
  brand text not null default '',
  model text not null default '',
  storage text not null default '',
  color text not null default '',
  category text not null default '',
  serial_tracked boolean not null,
  service boolean not null default false,
  pass_through boolean not null default false,
  giftable boolean not null default false,
  active boolean not null default true,
  retail_price bigint not null,
  member_price bigint,
  floor_price bigint,
  wholesale_price bigint,
  cost bigint not null default 0,
  low_stock integer,
  photo_ids uuid[] not null default '{}',
  search_text text not null,
  primary key (company_id, id),
  constraint product_sku unique (sku_code, company_id),
  constraint product_barcode unique (barcode, company_id),
  check (not (service and serial_tracked))
);
-- Without it the planner takes every brand for a rare one.
create statistics product_brands on (lower(brand)) from products;
call protect('products');

create table price_changes (
  company_id uuid,
  id uuid,
  product_id uuid not null,
  before jsonb not null,
  after jsonb not null,
  source text not null,
  changed_by uuid,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, product_id) references products
);
create index price_changes_of_product on price_changes (product_id, company_id, at, id);
call protect_ledger('price_changes');

-- Both sizes are sealed by the vault.
create table product_photos (
  company_id uuid,
  id uuid,
  product_id uuid not null,
  thumbnail bytea not null,
  picture bytea not null,
  primary key (company_id, id),
  foreign key (company_id, product_id) references products
);
call protect('product_photos', 'select, insert, delete');
`;
