import { sql } from 'kysely';
import { noRows } from '../platform';

export const invoiceChecks = [
  noRows(
    "An order's invoice differs from what was paid and not refunded",
    sql`
      select orders.number, invoices.amount
      from invoices join orders on orders.id = order_id
      where reverses is null and outdated_by is null
        and invoices.amount <> orders.total - (
          select coalesce(sum(refunds.amount), 0) from refunds
          where refunds.order_id = orders.id and granted_at is not null)`,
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
