export default /* sql */ `
create table trade_terms (
  company_id uuid,
  customer_id uuid,
  credit_limit bigint not null,
  term_days integer not null,
  active boolean not null,
  primary key (company_id, customer_id),
  foreign key (company_id, customer_id) references customers
);
call protect('trade_terms');

-- Fixed when an order goes on account, so that new terms change no delivery note.
create table due_dates (
  company_id uuid references companies,
  order_id uuid,
  due_on date not null,
  primary key (company_id, order_id)
);
call protect_ledger('due_dates');
`;
