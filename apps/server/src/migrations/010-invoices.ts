export default /* sql */ `
-- A former seller's row stays, since its invoices can still be red-lettered.
create table invoice_accounts (
  company_id uuid,
  seller_tax_number text,
  seller_name text not null,
  clerk text not null,
  app_key text not null,
  app_secret bytea not null,
  token bytea,
  tax_rate integer not null,
  tax_code text not null,
  buyer_links boolean not null,
  active boolean not null,
  primary key (company_id, seller_tax_number)
);
create unique index one_invoice_account on invoice_accounts (company_id) where active;
call protect('invoice_accounts', 'select, insert, update');

create table category_taxes (
  company_id uuid,
  category text,
  tax_rate integer not null,
  tax_code text not null,
  primary key (company_id, category)
);
call protect('category_taxes');

create table invoices (
  company_id uuid,
  id uuid,
  order_id uuid not null,
  order_number text not null,
  store_id uuid not null,
  seller_tax_number text not null,
  reverses uuid,
  status text not null,
  outdated_by text,
  reason text not null,
  request_no text not null,
  intent text not null,
  was_sent boolean not null,
  buyer bytea not null,
  lines jsonb not null,
  amount bigint not null check ((amount > 0) = (reverses is null)),
  tax bigint not null,
  number text,
  pdf_url text,
  note text not null,
  requested_by uuid,
  created_at timestamptz not null,
  asked_at timestamptz not null,
  issued_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders,
  foreign key (company_id, seller_tax_number) references invoice_accounts,
  foreign key (company_id, reverses) references invoices
);
create unique index one_live_invoice on invoices (company_id, order_id)
  where reverses is null and status in ('pending', 'issued');
create unique index one_red_letter on invoices (company_id, reverses) where reverses is not null;
create index invoices_of_order on invoices (order_id, company_id);
create index invoices_by_time on invoices (company_id, created_at, id);
create index invoices_by_status on invoices (company_id, status, created_at, id);
create index invoices_by_number on invoices (number, company_id);
create index invoices_by_order_number on invoices (order_number, company_id);
call protect('invoices', 'select, insert, update');
`;
