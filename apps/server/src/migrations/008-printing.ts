export default /* sql */ `
create table print_templates (
  company_id uuid,
  id uuid,
  name text not null,
  width_mm integer not null,
  header text not null,
  footer text not null,
  qr_content text not null,
  logo jsonb,
  is_default boolean not null,
  created_by uuid not null,
  primary key (company_id, id),
  foreign key (company_id, created_by) references users
);
call protect('print_templates');

create table printers (
  company_id uuid,
  id uuid,
  store_id uuid not null,
  name text not null,
  ip text not null,
  port integer not null,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores
);
call protect('printers');

create table print_relays (
  company_id uuid,
  store_id uuid,
  pairing_hash text,
  pairing_until timestamptz,
  credential_hash text,
  primary key (company_id, store_id),
  foreign key (company_id, store_id) references stores
);
call protect('print_relays');

-- Open sockets to relays. The server that holds one renews its row.
create unlogged table relay_links (
  company_id uuid,
  store_id uuid,
  id uuid,
  held_until timestamptz not null,
  primary key (company_id, store_id, id)
);
call protect('relay_links');

create table receipt_prints (
  company_id uuid,
  order_id uuid,
  id uuid,
  primary key (company_id, order_id, id),
  foreign key (company_id, order_id) references orders on delete cascade
);
call protect('receipt_prints');
`;
