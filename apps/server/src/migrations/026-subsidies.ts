export default /* sql */ `
-- A scheme is also the party that owes its subsidies.
create table subsidy_schemes (
  company_id uuid references companies,
  id uuid,
  name text not null,
  valid_from date not null,
  valid_to date not null,
  categories text[] not null,
  price_ceiling bigint not null,
  percent double precision not null,
  cap bigint not null,
  one_per_buyer boolean not null,
  evidence text[] not null,
  active boolean not null,
  primary key (company_id, id)
);
call protect('subsidy_schemes', 'select, insert, update');

-- Typed in at the till. It becomes a claim when it is taken as a payment.
create table subsidy_vouchers (
  company_id uuid,
  id uuid,
  scheme_id uuid not null,
  fields bytea not null,
  created_at timestamptz not null,
  primary key (company_id, id)
);
call protect('subsidy_vouchers');

create table subsidy_batches (
  company_id uuid,
  id uuid,
  number text not null,
  scheme_id uuid not null,
  store_id uuid not null,
  created_by uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, scheme_id) references subsidy_schemes
);
call protect_ledger('subsidy_batches');

create table subsidy_claims (
  company_id uuid,
  id uuid,
  -- Never 'ready', which depends on the evidence and is worked out on reading.
  status text not null,
  scheme_id uuid not null,
  batch_id uuid,
  store_id uuid not null,
  order_id uuid not null,
  line_id uuid not null,
  category text not null,
  -- Name, ID number and phone, sealed by the vault.
  buyer bytea not null,
  buyer_hash text not null,
  voucher_number text not null,
  amount bigint not null check (amount > 0),
  computed bigint not null,
  received bigint not null,
  note text not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, scheme_id) references subsidy_schemes,
  foreign key (company_id, batch_id) references subsidy_batches,
  constraint subsidy_line unique (order_id, line_id, company_id)
);
create unique index subsidy_voucher on subsidy_claims (voucher_number, scheme_id, company_id)
  where status not in ('withdrawn', 'to_repay', 'repaid');
create index claims_by_time on subsidy_claims (company_id, created_at, id);
create index claims_by_status on subsidy_claims (company_id, status, created_at, id);
create index claims_by_voucher on subsidy_claims (voucher_number, company_id);
create index claims_of_buyer on subsidy_claims (buyer_hash, company_id);
create index claims_of_batch on subsidy_claims (batch_id, company_id) where batch_id is not null;
call protect('subsidy_claims', 'select, insert, update');

-- Both sizes are sealed by the vault.
create table subsidy_photos (
  company_id uuid,
  id uuid,
  claim_id uuid not null,
  kind text not null,
  thumbnail bytea not null,
  picture bytea not null,
  added_by uuid not null,
  primary key (company_id, id),
  foreign key (company_id, claim_id) references subsidy_claims
);
create index photos_of_claim on subsidy_photos (claim_id, company_id, kind);
call protect('subsidy_photos', 'select, insert, delete');
`;
