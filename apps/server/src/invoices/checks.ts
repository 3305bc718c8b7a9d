import { sql } from 'kysely';
import { noRows } from '../platform';

export const invoiceChecks = [
  noRows(
    "An order's invoice differs from what was paid and not refunded",
    sql`
      select orders.number, invoices.amount
      from invoices join orders on orders.id = order_id
      where reverses is null and outdated_by is null
        and invoices.amount <> (
          select sum(line.total - (
            select coalesce(sum(refund_lines.amount), 0) from refunds join refund_lines on refund_id = refunds.id
            where refunds.order_id = orders.id and order_line_id = line.id and granted_at is not null))
          from order_lines line where line.order_id = orders.id and not pass_through)`,
  ),
  noRows(
    'An outdated invoice and its red letter disagree',
    sql`
      select blue.order_number, blue.status, red.status as red_status
      from invoices blue left join invoices red on red.reverses = blue.id
      where (red.id is not null) <> (blue.outdated_by is not null and blue.number is not null)
        or (blue.status = 'reversed') <> coalesce(red.status = 'issued', false)
        or red.amount <> -blue.amount`,
  ),
];
