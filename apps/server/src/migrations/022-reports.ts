export default /* sql */ `
-- The same sums at four levels of detail. A level that lacks a store or a person has the nil id there.
create table figures (
  company_id uuid,
  level text,
  kind text,
  store_id uuid,
  day date,
  salesperson_id uuid,
  item text,
  category text,
  orders bigint not null,
  units bigint not null,
  phones bigint not null,
  accessories bigint not null,
  gross bigint not null,
  discount bigint not null,
  refunded bigint not null,
  units_back bigint not null,
  cost bigint not null,
  primary key (company_id, level, kind, store_id, day, salesperson_id, item, category)
);
call protect('figures', 'select, insert, update');

create table targets (
  company_id uuid references companies,
  month text not null,
  store_id uuid not null,
  user_id uuid,
  amount bigint not null,
  -- A key cannot hold a null, so there the store stands for its own target.
  holder_id uuid generated always as (coalesce(user_id, store_id)) stored,
  primary key (company_id, month, store_id, holder_id)
);
call protect('targets');
`;
