export default /* sql */ `
create table commission_rules (
  company_id uuid references companies,
  id uuid,
  applies_to text not null,
  subject text not null,
  basis text not null,
  rate bigint not null,
  valid_from date not null,
  valid_to date,
  primary key (company_id, id)
);
create index commission_rules_by_subject on commission_rules (subject, company_id);
call protect('commission_rules');

create table commission_months (
  company_id uuid references companies,
  month text,
  closed_at timestamptz not null,
  primary key (company_id, month)
);
call protect_ledger('commission_months');

create table commission_lines (
  company_id uuid,
  month text,
  user_id uuid,
  line_id uuid,
  order_id uuid not null,
  store_id uuid not null,
  order_number text not null,
  name text not null,
  sold_on date not null,
  from_profit boolean not null,
  amount bigint not null,
  primary key (company_id, month, user_id, line_id)
);
create index commission_of_order on commission_lines (order_id, company_id);
call protect_ledger('commission_lines');

-- Paid orders that were booked or changed after the day of their sale.
create index orders_changed_later on orders (company_id, updated_at) where updated_at > paid_at;
`;
