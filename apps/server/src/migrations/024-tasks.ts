export default /* sql */ `
create table tasks (
  company_id uuid references companies,
  id uuid,
  title text not null,
  detail text not null,
  store_id uuid not null,
  assignee_id uuid,
  due_date date not null,
  progress integer not null,
  -- When the progress was set, by the setter's clock.
  progress_at timestamptz not null,
  created_by uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id)
);
create index tasks_by_time on tasks (company_id, created_at, id);
call protect('tasks');

create table task_comments (
  company_id uuid,
  id uuid,
  task_id uuid not null,
  author_id uuid not null,
  text text not null,
  progress integer,
  photo bytea,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, task_id) references tasks on delete cascade
);
create index comments_of_task on task_comments (task_id, company_id);
call protect('task_comments');
`;
