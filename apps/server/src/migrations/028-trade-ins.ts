export default /* sql */ `
create table trade_in_limits (
  company_id uuid primary key references companies,
  amount bigint not null
);
call protect('trade_in_limits');

create table trade_ins (
  company_id uuid,
  id uuid,
  number text not null,
  store_id uuid not null,
  status text not null,
  customer_id uuid not null,
  -- Sealed by the vault.
  id_number bytea,
  model text not null,
  imei text not null,
  grade text not null,
  price bigint not null check (price > 0),
  resale_price bigint not null,
  note text not null,
  approval_id uuid,
  product_id uuid,
  -- What the phone was on file as, if this company once sold it.
  former_product_id uuid,
  receipt_id uuid,
  photo_ids uuid[] not null,
  taken_by uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, customer_id) references customers
);
create index trade_ins_of_store on trade_ins (company_id, store_id, created_at, id);
create index trade_ins_of_customer on trade_ins (customer_id, company_id);
call protect('trade_ins', 'select, insert, update');

create table trade_in_photos (
  company_id uuid,
  id uuid,
  thumbnail bytea not null,
  picture bytea not null,
  primary key (company_id, id)
);
call protect('trade_in_photos');
`;
