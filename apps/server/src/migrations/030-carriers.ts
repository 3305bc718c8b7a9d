export default /* sql */ `
create table carriers (
  company_id uuid references companies,
  id uuid,
  name text not null,
  active boolean not null,
  primary key (company_id, id),
  constraint carrier_name unique (company_id, name)
);
call protect('carriers');

create table carrier_services (
  company_id uuid,
  product_id uuid,
  carrier_id uuid not null,
  kind text not null,
  handset_subsidy bigint not null,
  commission_each bigint not null,
  commission_pct numeric(5, 2) not null,
  primary key (company_id, product_id),
  foreign key (company_id, product_id) references products,
  foreign key (company_id, carrier_id) references carriers
);
call protect('carrier_services');

-- A mobile number as it was entered once: encrypted, and found by keyed hashes.
create table subscribers (
  company_id uuid references companies,
  id uuid,
  sealed bytea not null,
  mobile_hash text not null,
  last_digits_hash text not null,
  primary key (company_id, id)
);
create index subscribers_by_mobile on subscribers (mobile_hash, company_id);
create index subscribers_by_last_digits on subscribers (last_digits_hash, company_id);
call protect('subscribers');

create table carrier_claims (
  company_id uuid,
  -- That of the order line or of the subsidy's payment, if there is one.
  id uuid,
  carrier_id uuid not null,
  kind text not null,
  name text not null,
  subscriber_id uuid,
  order_id uuid,
  qty integer not null,
  collected bigint not null,
  expected bigint not null,
  stated bigint not null,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, carrier_id) references carriers
);
create index claims_of_carrier on carrier_claims (carrier_id, company_id, at, id);
create index claims_of_subscriber on carrier_claims (subscriber_id, company_id);
create index claims_of_order on carrier_claims (order_id, company_id);
call protect('carrier_claims');

-- What each imported statement says of each claim.
create table stated_amounts (
  company_id uuid,
  id uuid,
  import_id uuid not null,
  claim_id uuid not null,
  amount bigint not null,
  primary key (company_id, id),
  foreign key (company_id, claim_id) references carrier_claims
);
create index stated_of_claim on stated_amounts (claim_id, company_id);
create index stated_of_import on stated_amounts (import_id, company_id);
call protect('stated_amounts');
`;
