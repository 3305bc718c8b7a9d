export default /* sql */ `
create table orders (
  company_id uuid,
  id uuid,
  number text not null,
  store_id uuid not null,
  status text not null,
  channel text not null,
  revision integer not null,
  staff_id uuid not null,
  salesperson_id uuid not null,
  customer_id uuid,
  coupon_id uuid,
  note text not null,
  subtotal bigint not null,
  discount bigint not null,
  order_discount bigint not null,
  coupon_discount bigint not null,
  points_discount bigint not null,
  points_spent bigint not null,
  points_earned bigint not null,
  total bigint not null check (total >= 0 and total = subtotal - discount),
  approval_id uuid,
  invoice_status text not null,
  accepts_short_stock boolean not null,
  -- Set while the order holds its goods.
  held_until timestamptz,
  device_time timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  paid_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, store_id) references stores
);
create index orders_by_time on orders (company_id, created_at, id);
create index orders_of_store on orders (company_id, store_id, created_at, id);
create index orders_unpaid on orders (company_id, store_id, created_at, id) where paid_at is null;
create index orders_by_number on orders (number, company_id);
create index orders_of_customer on orders (customer_id, company_id, created_at, id)
  include (paid_at, total) where customer_id is not null;
create index orders_of_channel on orders (company_id, channel, created_at, id) where channel <> 'till';
create index orders_refunded on orders (company_id, created_at, id) where status = 'refunded';
create index orders_by_payment on orders (company_id, paid_at) where paid_at is not null;
call protect('orders');

create table order_lines (
  company_id uuid,
  order_id uuid,
  position integer,
  id uuid not null,
  product_id uuid not null,
  name text not null,
  category text not null,
  imei text,
  unit_id uuid,
  moves_stock boolean not null,
  qty integer not null check (qty > 0),
  gift boolean not null,
  pass_through boolean not null default false,
  ref_id uuid,
  list_price bigint not null,
  unit_price bigint not null,
  line_discount bigint not null,
  order_share bigint not null,
  benefit bigint not null,
  total bigint not null check (total = unit_price * qty - line_discount - order_share),
  cost bigint not null,
  primary key (company_id, order_id, position),
  foreign key (company_id, order_id) references orders on delete cascade,
  foreign key (company_id, product_id) references products
);
create index order_lines_by_imei on order_lines (imei, company_id) where imei is not null;
create index order_lines_of_product on order_lines (product_id, company_id);
call protect('order_lines');

-- What each sale and refund adds to the reports, until the night's fold moves it into figures.
create table figure_entries (
  company_id uuid,
  seq bigint generated always as identity,
  kind text not null,
  store_id uuid not null,
  day date not null,
  salesperson_id uuid not null,
  item text not null,
  category text not null,
  orders bigint not null,
  units bigint not null,
  phones bigint not null,
  accessories bigint not null,
  gross bigint not null,
  discount bigint not null,
  refunded bigint not null,
  units_back bigint not null,
  cost bigint not null,
  primary key (company_id, store_id, day, seq)
);
call protect('figure_entries', 'select, insert, delete');

create table flags (
  company_id uuid,
  id uuid,
  kind text not null,
  store_id uuid not null,
  order_id uuid not null,
  line_id uuid,
  current_price bigint,
  -- Money that its order had no room for.
  amount bigint,
  at timestamptz not null,
  settled_by uuid,
  settled_at timestamptz,
  note text not null default '',
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders deferrable initially deferred
);
create index flags_by_time on flags (company_id, at, id);
call protect('flags');

create table corrections (
  company_id uuid,
  id uuid,
  order_id uuid not null,
  kind text not null,
  before text not null,
  after text not null,
  reason text not null,
  corrected_by uuid not null,
  at timestamptz not null,
  primary key (company_id, order_id, id),
  foreign key (company_id, order_id) references orders
);
call protect_ledger('corrections');
`;
