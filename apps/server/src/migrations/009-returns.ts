export default /* sql */ `
create table refunds (
  company_id uuid,
  id uuid,
  order_id uuid,
  order_number text not null,
  store_id uuid not null,
  status text not null,
  amount bigint not null check (amount >= 0),
  reason text not null,
  requested_by uuid not null,
  approval_id uuid,
  replacement jsonb,
  created_at timestamptz not null,
  granted_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders,
  foreign key (company_id, requested_by) references users
);
create index refunds_of_order on refunds (order_id, company_id);
create index refunds_by_time on refunds (company_id, created_at, id);
create index refunds_by_granting on refunds (company_id, granted_at);
call protect('refunds', 'select, insert, update');

create table refund_lines (
  company_id uuid,
  refund_id uuid,
  position integer,
  order_line_id uuid,
  name text not null,
  imei text,
  qty integer not null check (qty > 0),
  faulty boolean not null,
  amount bigint not null check (amount >= 0),
  primary key (company_id, refund_id, position),
  foreign key (company_id, refund_id) references refunds
);
call protect_ledger('refund_lines');
`;
