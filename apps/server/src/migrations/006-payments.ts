export default /* sql */ `
create table payment_accounts (
  company_id uuid references companies,
  id uuid,
  provider text not null,
  store_id uuid,
  merchant_id text not null,
  credentials bytea not null,
  -- A replaced account is kept, since its attempts must be queried with its own keys.
  active boolean not null,
  updated_at timestamptz not null,
  primary key (company_id, id)
);
create unique index payment_account_in_use on payment_accounts (company_id, provider, store_id)
  nulls not distinct where active;
call protect('payment_accounts');

create table payments (
  company_id uuid,
  id uuid,
  subject_type text not null,
  subject_id uuid not null,
  store_id uuid not null,
  direction text not null,
  method text not null,
  amount bigint not null check (amount >= 0),
  tendered bigint,
  status text not null,
  failure text,
  cancelling boolean not null,
  account_id uuid,
  trade_no text,
  provider_ref text,
  reference text,
  instalments integer,
  ref_id uuid,
  line_id uuid,
  -- On a payout: the payment whose money it gives back.
  reverses uuid,
  -- On exchange credit, and on a payout of it: the payment that really brought the money.
  origin_id uuid,
  taken_by uuid not null,
  at timestamptz not null,
  primary key (id, company_id),
  foreign key (company_id, account_id) references payment_accounts
);
create index payments_of_subject on payments (subject_id, company_id);
create unique index payments_by_trade_no on payments (trade_no, company_id)
  where trade_no is not null;
create index payments_unresolved on payments (company_id, at)
  where status = 'pending' or cancelling or failure = 'cancelled';
create index payments_of_ref on payments (ref_id, company_id) where ref_id is not null;
create index payouts_of_payment on payments (reverses, company_id) where reverses is not null;
call protect('payments', 'select, insert, update');

create table money_entries (
  company_id uuid,
  id uuid,
  payment_id uuid not null,
  store_id uuid not null,
  method text not null,
  -- Positive when money comes in.
  amount bigint not null,
  happened_at timestamptz not null,
  recorded_at timestamptz not null,
  primary key (company_id, id)
);
call protect_ledger('money_entries');
`;
