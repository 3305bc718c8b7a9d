export default /* sql */ `
create table campaigns (
  company_id uuid references companies,
  id uuid,
  name text not null,
  type text not null,
  value bigint not null,
  min_spend bigint not null,
  cap bigint,
  category text,
  valid_from date not null,
  valid_to date not null,
  total_qty integer not null,
  issued_qty integer not null check (issued_qty <= total_qty),
  per_customer integer not null,
  claimable boolean not null,
  stopped boolean not null,
  created_at timestamptz not null,
  primary key (company_id, id)
);
call protect('campaigns', 'select, insert, update');

-- No foreign keys: checking them would triple the time that a large campaign takes to go out.
create table coupons (
  company_id uuid,
  id uuid,
  campaign_id uuid not null,
  customer_id uuid not null,
  claimed boolean not null default false,
  redeemed_order_id uuid,
  -- Of that order: its store, and what it brought in after refunds.
  redeemed_store_id uuid,
  brought_in bigint,
  created_at timestamptz not null,
  primary key (company_id, id)
);
create index coupons_of_customer on coupons (customer_id, company_id, campaign_id);
create index coupons_redeemed on coupons (campaign_id, company_id)
  include (redeemed_store_id, brought_in) where redeemed_order_id is not null;
create index coupons_claimed on coupons (campaign_id, company_id) where claimed;
call protect('coupons', 'select, insert, update');
`;
