export default /* sql */ `
create table mall_settings (
  company_id uuid primary key references companies,
  open boolean not null,
  title text not null,
  notice text not null,
  look text not null,
  hold_hours integer not null,
  welcome_campaign_id uuid,
  saved_by uuid not null
);
call protect('mall_settings');

create table mall_products (
  company_id uuid,
  product_id uuid,
  primary key (company_id, product_id),
  foreign key (company_id, product_id) references products
);
call protect('mall_products');

create table arrivals (
  company_id uuid references companies,
  id uuid,
  kind text not null,
  customer_id uuid not null,
  source text not null,
  store_id uuid not null,
  user_id uuid,
  at timestamptz not null,
  primary key (company_id, id)
);
create index arrivals_by_time on arrivals (company_id, at);
create index arrivals_of_customer on arrivals (customer_id, company_id);
call protect_ledger('arrivals');
`;
