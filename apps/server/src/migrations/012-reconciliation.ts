export default /* sql */ `
create table bills (
  company_id uuid references companies,
  id uuid,
  provider text not null,
  -- Not an account's id: replacing the keys makes a new account, for the same bill.
  merchant_id text not null,
  day date not null,
  begins_at timestamptz not null,
  status text not null default 'awaited',
  -- Whose bill the file said it was. For Alipay that is the seller, not the app.
  holder text,
  asked_at timestamptz,
  line_count integer not null default 0,
  gross bigint not null default 0,
  refunds bigint not null default 0,
  fees bigint not null default 0,
  discounts bigint not null default 0,
  primary key (company_id, id),
  unique (company_id, provider, merchant_id, day)
);
create index bills_by_time on bills (company_id, begins_at, id);
call protect('bills', 'select, insert, update');

-- A copy of the provider's word, replaced whole when a bill is read again.
create table bill_lines (
  company_id uuid,
  bill_id uuid,
  position integer,
  -- The number of the payment or payout that the line is held against.
  match_no text not null,
  trade_no text not null,
  provider_ref text,
  amount bigint not null,
  fee bigint not null,
  discount bigint not null,
  at timestamptz not null,
  primary key (company_id, bill_id, position)
);
create index bill_lines_by_match_no on bill_lines (match_no, company_id);
call protect('bill_lines', 'select, insert, delete');

create table bill_differences (
  company_id uuid,
  id uuid,
  bill_id uuid not null,
  match_no text not null,
  kind text not null,
  trade_no text not null,
  provider_ref text,
  billed bigint not null,
  booked bigint not null,
  at timestamptz not null,
  order_id uuid,
  order_number text,
  refund_id uuid,
  settled_at timestamptz,
  settled_by uuid,
  note text,
  primary key (company_id, id),
  foreign key (company_id, bill_id) references bills
);
create index bill_differences_of_bill on bill_differences (bill_id, id);
create index bill_differences_by_match_no on bill_differences (match_no, company_id);
create index bill_differences_open on bill_differences (company_id, bill_id) where settled_at is null;
call protect('bill_differences');

create index wallet_entries_by_time on money_entries (company_id, happened_at)
  where method in ('wechat', 'alipay');
create index wallet_entries_of_payment on money_entries (payment_id)
  where method in ('wechat', 'alipay');
create index payments_of_account on payments (account_id, at) where account_id is not null;
`;
