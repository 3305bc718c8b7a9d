export default /* sql */ `
-- A row for each kind of deal that is switched on.
create table deals (
  company_id uuid references companies,
  deal text,
  primary key (company_id, deal)
);
call protect('deals');
`;
