export default /* sql */ `
create table adjustments (
  company_id uuid,
  id uuid,
  number text not null,
  store_id uuid not null,
  kind text not null,
  status text not null,
  lines jsonb not null,
  value bigint not null,
  note text not null,
  requested_by uuid not null,
  approval_id uuid,
  created_at timestamptz not null,
  posted_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, requested_by) references users
);
create index adjustments_by_time on adjustments (company_id, created_at, id);
create index adjustments_of_store on adjustments (store_id, company_id, created_at, id);
call protect('adjustments', 'select, insert, update');

create index faulty_movements_of_level on stock_movements (product_id, store_id, company_id) where faulty;
`;
