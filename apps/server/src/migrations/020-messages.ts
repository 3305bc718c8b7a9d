export default /* sql */ `
create table messages (
  company_id uuid references companies,
  id uuid,
  customer_id uuid not null,
  store_id uuid not null,
  direction text not null,
  sealed_text bytea not null,
  coupon_id uuid,
  author_id uuid,
  delivery text,
  -- On a message to the store, until someone there opens it.
  unread boolean not null,
  -- On the last message of each customer and store.
  latest boolean not null,
  at timestamptz not null,
  primary key (company_id, id)
);
create index messages_of_customer on messages (customer_id, company_id, at, id);
create index messages_latest on messages (company_id, at, id) where latest;
create index messages_unread on messages (company_id, customer_id, store_id) where unread;
call protect('messages');

create table quick_replies (
  company_id uuid primary key references companies,
  replies text[] not null
);
call protect('quick_replies');

create table wechat_apps (
  company_id uuid references companies,
  kind text,
  app_id text not null,
  keys bytea not null,
  primary key (company_id, kind)
);
call protect('wechat_apps');

create table wechat_users (
  company_id uuid references companies,
  open_id_hash text,
  app text not null,
  -- Null once they have unfollowed. The keyed hash stays, so that following again is no new customer.
  open_id bytea,
  customer_id uuid not null,
  window_until timestamptz,
  replies_left integer not null,
  primary key (company_id, open_id_hash)
);
create index wechat_users_of_customer on wechat_users (customer_id, company_id);
call protect('wechat_users');

create table wechat_pushes (
  company_id uuid references companies,
  key_hash text,
  at timestamptz not null,
  primary key (company_id, key_hash)
);
call protect('wechat_pushes');
`;
