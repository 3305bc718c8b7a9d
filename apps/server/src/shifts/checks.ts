import { sql } from 'kysely';
import { noRows } from '../platform';

export const shiftChecks = [
  noRows(
    'A shift does not begin where the one before it ended',
    sql`
      select store_id, number from (
        select store_id, number, opened_at,
          lag(closed_at) over in_order as last_closed_at, row_number() over in_order as place
        from shifts
        window in_order as (partition by store_id order by number)
      ) chain
      where number <> place or opened_at is distinct from last_closed_at`,
  ),
  noRows(
    'A closed shift has no count',
    sql`
      select store_id, number from shifts
      where not exists (select from shift_counts where shift_id = shifts.id)`,
  ),
  noRows(
    'A drawer entry belongs to a shift that has not begun',
    sql`
      select id from drawer_entries entry
      where shift_number > 1 and not exists (
        select from shifts where store_id = entry.store_id and number = shift_number - 1)`,
  ),
];
