import { sql } from 'kysely';
import { noRows } from '../platform';

export const salesChecks = [
  noRows(
    "An order's total differs from its lines",
    sql`
      select orders.number, orders.total, sum(order_lines.total) as lines
      from orders left join order_lines on order_lines.order_id = orders.id
      group by orders.id, orders.number, orders.total
      having orders.total is distinct from sum(order_lines.total)`,
  ),
  noRows(
    "An order's status differs from its payments",
    sql`
      select number, status, total, paid
      from orders left join (
        select subject_id as id, sum(amount) as paid from payments where status = 'paid' group by 1
      ) money using (id)
      where case status
        when 'paid' then coalesce(paid, 0) <> total
        when 'refunded' then coalesce(paid, 0) <> total
        when 'void' then false -- The returns' checks answer for these.
        when 'awaiting_payment' then paid >= total
        else paid is not null
      end`,
  ),
  noRows(
    'A sale differs from its stock movements',
    sql`
      select order_id, product_id, sum(qty) as qty_over, sum(cost) as cost_over
      from (
        select order_id, product_id, qty, cost from order_lines
        where moves_stock and order_id in (select id from orders where paid_at is not null)
        union all
        select ref_id, product_id, qty, value from stock_movements where reason in ('sale', 'sale_correction')
      ) entries
      group by order_id, product_id
      having sum(qty) <> 0 or sum(cost) <> 0`,
  ),
  noRows(
    'Reserved stock differs from the orders that hold it',
    sql`
      select product_id, store_id, sum(reserved) as reserved_over
      from (
        select product_id, store_id, reserved from stock_levels
        union all
        select product_id, store_id, -qty from order_lines join orders on orders.id = order_id
        where moves_stock and held_until is not null
      ) entries
      group by product_id, store_id
      having sum(reserved) <> 0`,
  ),
  noRows(
    'A unit is reserved by an order that holds nothing',
    sql`
      select id, reserved_by from units
      where reserved_by is not null
        and not exists (select from orders where id = reserved_by and held_until is not null)`,
  ),
  noRows(
    'A coupon differs from the paid order that used it',
    sql`
      select number, coupons.id as coupon_id
      from (select * from orders where coupon_id is not null and status = 'paid') orders
      left join coupons on coupons.id = coupon_id
      where redeemed_order_id is distinct from orders.id`,
  ),
];
