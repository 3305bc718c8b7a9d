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
  category text not null default '',
  serial_tracked boolean not null,
  service boolean not null default false,
  giftable boolean not null default false,
  active boolean not null default true,
  retail_price bigint not null,
  member_price bigint,
  floor_price bigint,
  wholesale_price bigint,
  cost bigint not null default 0,
  search_text text not null,
  primary key (company_id, id),
  constraint product_sku unique (sku_code, company_id),
  constraint product_barcode unique (barcode, company_id),
  check (not (service and serial_tracked))
);
call protect('products');
`;
