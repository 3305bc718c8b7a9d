export default /* sql */ `
create table approvals (
  company_id uuid,
  id uuid,
  type text not null,
  ref_id uuid not null,
  store_id uuid not null,
  requester_id uuid not null,
  approver_id uuid,
  status text not null,
  note text not null,
  detail jsonb not null,
  at timestamptz not null,
  decided_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, requester_id) references users,
  foreign key (company_id, approver_id) references users
);
create index approvals_by_time on approvals (company_id, at, id);
create index approvals_pending on approvals (company_id, at, id) where status = 'pending';
call protect('approvals');

create table robots (
  company_id uuid references companies,
  id uuid,
  kind text not null,
  store_id uuid,
  keys bytea not null,
  primary key (company_id, id)
);
call protect('robots');
`;
