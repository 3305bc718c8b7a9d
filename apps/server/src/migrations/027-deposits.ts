export default /* sql */ `
-- A deposit is also a party: what is left of it is its balance.
create table deposits (
  company_id uuid,
  id uuid,
  number text not null,
  status text not null,
  store_id uuid not null,
  customer_id uuid not null,
  product_id uuid not null,
  amount bigint not null,
  told_at timestamptz,
  order_id uuid,
  approval_id uuid,
  note text not null,
  taken_by uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, product_id) references products
);
create index deposits_by_time on deposits (company_id, created_at, id);
create index deposits_by_status on deposits (company_id, status, store_id, product_id, created_at);
create index deposits_by_number on deposits (number, company_id);
create index deposits_of_customer on deposits (customer_id, company_id);
call protect('deposits', 'select, insert, update');
`;
