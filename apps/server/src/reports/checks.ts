import { sql } from 'kysely';
import { noRows } from '../platform';

const finest = sql`(
  select kind, store_id, day, salesperson_id, orders, gross - discount as total, refunded from figure_entries
  union all
  select kind, store_id, day, salesperson_id, orders, gross - discount, refunded from figures where level = 'person_day'
) finest`;

export const reportChecks = [
  noRows(
    "A day's figures differ from its orders and refunds",
    sql`
      with booked as (
        select store_id, (paid_at at time zone time_zone)::date as day, salesperson_id, 1 as orders, 0 as refunded,
          (select coalesce(sum(total), 0) from order_lines where order_id = orders.id and not pass_through) as total
        from orders join companies using (company_id) where paid_at is not null
        union all
        select refunds.store_id, (granted_at at time zone time_zone)::date, coalesce(salesperson_id, requested_by), 0,
          amount - (
            select coalesce(sum(refund_lines.amount), 0) from refund_lines
            join order_lines on order_lines.order_id = orders.id and order_lines.id = order_line_id
            where refund_id = refunds.id and pass_through), 0
        from refunds join companies using (company_id) left join orders on orders.id = order_id
        where granted_at is not null and (order_id is null or paid_at is not null))
      select kind, store_id, day, salesperson_id, sum(orders) as orders_over, sum(total) as total_over, sum(refunded) as refunded_over
      from (
        select * from ${finest}
        union all
        select kind, store_id, day, salesperson_id, -orders * (kind = 'total')::int, -total, -refunded
        from booked, unnest('{total,product,method}'::text[]) kind
      ) entries
      group by 1, 2, 3, 4
      having sum(orders) <> 0 or sum(total) <> 0 or sum(refunded) <> 0`,
  ),
  noRows(
    "The reports' levels of detail differ from one another",
    sql`
      select kind, month from (
        select kind, date_trunc('month', day) as month, level, sum(gross - discount - refunded) as net, sum(cost) as cost
        from figures group by 1, 2, 3
      ) levels
      group by 1, 2 having count(*) <> 4 or count(distinct (net, cost)) <> 1`,
  ),
];
