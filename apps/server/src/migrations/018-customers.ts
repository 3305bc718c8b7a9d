export default /* sql */ `
create table customers (
  company_id uuid references companies,
  id uuid,
  name text not null,
  search_text text not null,
  -- The phone number and the note, encrypted. The number is found by keyed hashes.
  details bytea not null,
  phone_hash text,
  last_digits_hash text,
  phone_verified boolean not null,
  member boolean not null,
  points bigint not null,
  source text not null,
  consent text not null,
  consent_at timestamptz,
  -- Where they were added or have bought. Those stores' tills keep their card.
  store_ids uuid[] not null,
  merged_into uuid,
  -- False once they are merged or erased.
  listed boolean not null,
  created_at timestamptz not null,
  primary key (company_id, id)
) with (fillfactor = 90);
-- A search by name reads this index alone. Row-level security would bar a trigram index.
create index customers_by_time on customers (company_id, created_at, id) include (search_text)
  where listed;
create index customers_by_phone on customers (phone_hash, company_id);
create index customers_by_last_digits on customers (last_digits_hash, company_id);
create index customers_merged on customers (merged_into, company_id) where merged_into is not null;
create unique index customer_phone on customers (company_id, phone_hash) where phone_verified;
call protect('customers', 'select, insert, update');

create table point_entries (
  company_id uuid,
  id uuid,
  customer_id uuid not null,
  kind text not null,
  points bigint not null,
  order_id uuid,
  note text not null,
  at timestamptz not null,
  primary key (company_id, id)
);
create index points_of_customer on point_entries (customer_id, company_id, at, id);
create index points_of_order on point_entries (order_id, company_id) where order_id is not null;
call protect_ledger('point_entries');

create table points_rules (
  company_id uuid primary key references companies,
  earn_every bigint,
  point_value bigint not null
);
call protect('points_rules');

create table tags (
  company_id uuid references companies,
  id uuid,
  name text not null,
  color text not null,
  rule jsonb,
  created_by uuid not null,
  primary key (company_id, id),
  constraint tag_name unique (company_id, name)
);
call protect('tags');

create table customer_tags (
  company_id uuid,
  tag_id uuid,
  customer_id uuid,
  primary key (company_id, tag_id, customer_id),
  foreign key (company_id, tag_id) references tags on delete cascade
);
create index tags_of_customer on customer_tags (customer_id, company_id);
call protect('customer_tags');
`;
