export default /* sql */ `
-- These rows are the server's own, and belong to NO_COMPANY. The backup before an upgrade uses
-- them while the schema is still the old one, so later migrations must keep these columns.

create table backup_destinations (
  company_id uuid,
  id uuid,
  -- The whole address, sealed by the vault.
  keys bytea not null,
  primary key (company_id, id)
);
call protect('backup_destinations');

-- The last try of each destination, and of the restore drill.
create table backup_outcomes (
  company_id uuid,
  subject text,
  tried_at timestamptz not null,
  failure jsonb,
  succeeded_at timestamptz,
  change_mark text,
  bytes bigint,
  off_machine boolean not null default false,
  primary key (company_id, subject)
);
call protect('backup_outcomes');

create table saved_recovery_keys (
  company_id uuid,
  fingerprint text,
  primary key (company_id, fingerprint)
);
call protect('saved_recovery_keys');
`;
