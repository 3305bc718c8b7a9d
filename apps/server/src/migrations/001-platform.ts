export default /* sql */ `
-- Roles belong to the cluster, so another database may have made this one, even just now.
do $$ begin
  if not exists (select from pg_roles where rolname = 'phone_retail_app') then
    create role phone_retail_app nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$ begin
  if not (select rolsuper from pg_roles where rolname = current_user) then
    grant phone_retail_app to current_user;
  end if;
exception when insufficient_privilege then null; -- An administrator has granted it instead.
end $$;

grant usage on schema public to phone_retail_app;

create function current_company() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.company_id', true), '')::uuid;

-- The application can reach a table only after this call, and then only its company's rows.
create procedure protect(tbl regclass, privileges text default 'select, insert, update, delete')
language plpgsql as $$ begin
  execute format('alter table %s alter company_id set default current_company()', tbl);
  execute format('alter table %s enable row level security', tbl);
  execute format('create policy own_company on %s using (company_id = current_company())', tbl);
  execute format('grant %s on %s to phone_retail_app', privileges, tbl);
end $$;

create procedure protect_ledger(tbl regclass) language plpgsql as $$ begin
  call protect(tbl, 'select, insert');
end $$;

-- The job queue's tables are closed to the application. This adds a job for its company only.
create function enqueue_job(task text, payload json, delay_ms bigint, job_key text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$ begin
  perform graphile_worker.add_job(
    task,
    json_build_object('companyId', current_company(), 'payload', payload),
    run_at => now() + delay_ms * interval '1 millisecond',
    job_key => task || ' ' || current_company() || ' ' || job_key);
end $$;

create table idempotency_keys (
  company_id uuid,
  caller_id uuid,
  key text,
  request_hash text not null,
  reply bytea,
  at timestamptz not null,
  primary key (company_id, caller_id, key)
);
call protect('idempotency_keys');

-- Lost in a crash, which only starts the counting afresh.
create unlogged table rate_counts (
  company_id uuid,
  key text,
  count integer not null,
  ends_at timestamptz not null,
  primary key (company_id, key)
);
call protect('rate_counts');

create table audit_log (
  company_id uuid,
  id uuid,
  action text not null,
  user_id uuid,
  device_id uuid,
  input json not null,
  at timestamptz not null,
  primary key (company_id, id)
);
create index audit_by_time on audit_log (company_id, at, id);
create index audit_of_action on audit_log (company_id, action, at, id);
call protect_ledger('audit_log');

create table feeds (
  company_id uuid primary key,
  epoch uuid not null default gen_random_uuid(),
  seq bigint not null default 0,
  pruned_seq bigint not null default 0
);
call protect('feeds');

create table changes (
  company_id uuid,
  id bigint generated always as identity,
  seq bigint,
  records text not null,
  at timestamptz not null default now(),
  primary key (company_id, id)
);
create index changes_by_seq on changes (company_id, seq);
create index changes_unnumbered on changes (company_id) where seq is null;
call protect('changes');

create function companies_with_unnumbered_changes() returns setof uuid
language sql stable security definer set search_path = public, pg_temp
as 'select distinct company_id from changes where seq is null';
`;
