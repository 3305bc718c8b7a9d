import { sql } from 'kysely';
import { noRows } from '../platform';

export const purchasingChecks = [
  noRows(
    'A receipt differs from its lines',
    sql`
      select id, sum(qty) as qty_over, sum(cost) as cost_over
      from (
        select id, qty, total_cost as cost from stock_receipts
        union all
        select receipt_id, -qty, -qty * unit_cost from stock_receipt_lines
      ) entries
      group by id
      having sum(qty) <> 0 or sum(cost) <> 0`,
  ),
  noRows(
    'A receipt differs from its movements',
    sql`
      select id, product_id, sum(qty) as qty_over
      from (
        select receipts.id, product_id, lines.qty * case kind when 'return' then -1 else 1 end as qty
        from stock_receipts receipts join stock_receipt_lines lines on receipt_id = receipts.id
        where reversed_at is null
        union all
        select ref_id, product_id, -qty from stock_movements
        where ref_id in (select id from stock_receipts)
      ) entries
      group by id, product_id
      having sum(qty) <> 0`,
  ),
  noRows(
    'A receipt differs from what its supplier is owed for it',
    sql`
      select id, supplier_id, sum(owed) as owed_over
      from (
        select id, supplier_id, total_cost * case kind when 'return' then -1 else 1 end as owed
        from stock_receipts
        where supplier_id is not null and kind <> 'opening' and reversed_at is null
        union all
        select ref_id, party_id, amount from balance_entries
        where ref_id in (select id from stock_receipts)
      ) entries
      group by id, supplier_id
      having sum(owed) <> 0`,
  ),
];
