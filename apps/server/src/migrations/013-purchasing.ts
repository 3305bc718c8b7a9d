export default /* sql */ `
create table stock_receipts (
  company_id uuid,
  id uuid,
  store_id uuid not null,
  received_by uuid not null,
  note text not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, received_by) references users
);
call protect('stock_receipts');
`;
