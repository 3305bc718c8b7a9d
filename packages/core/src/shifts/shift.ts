import * as z from 'zod';
import { Amount, Id, Instant } from '../api/fields';
import { restricted } from '../api/visibility';
import { MAX_FEN, sum, type Fen } from '../money';
import { InHandMethod, isMoney, PaymentMethod } from '../payments/api';

/** A `float` states what the drawer began with. The others move cash that is no sale or refund. */
export const DrawerEntry = z.object({
  id: Id,
  kind: z.enum(['float', 'cash_in', 'cash_out']),
  amount: Amount,
  reason: z.string(),
  madeBy: Id,
  at: Instant,
});
export type DrawerEntry = z.output<typeof DrawerEntry>;

export const DrawerCount = z.object({
  cash: Amount,
  /** The shop's own slips, less refunds. Null if nobody added them up. */
  outside: z.int().min(-MAX_FEN).max(MAX_FEN).nullable(),
  /** The part of `cash` that stays as the next shift's float. */
  leftInDrawer: Amount,
});
export type DrawerCount = z.output<typeof DrawerCount>;

export const ShiftCount = DrawerCount.extend({
  id: Id,
  note: z.string(),
  madeBy: Id,
  at: Instant,
});
export type ShiftCount = z.output<typeof ShiftCount>;

export const MethodTakings = z.object({
  method: PaymentMethod,
  received: z.int(),
  refunded: z.int(),
  /** The part of the net that was booked after the shift closed. */
  late: z.int(),
});
export type MethodTakings = z.output<typeof MethodTakings>;

/** A store's time from one closing to the next. Money belongs to the shift in which it changed hands. */
export const Shift = z.object({
  storeId: Id,
  number: z.int(),
  /** Null for a store's first shift, which covers everything before its closing. */
  openedAt: Instant.nullable(),
  /** What the shift before left in the drawer. */
  carriedOver: Amount,
  entries: z.array(DrawerEntry),
  /** Without these, a person counts blind. */
  takings: restricted('sales.takings', z.array(MethodTakings)),
});
export type Shift = z.output<typeof Shift>;

export const OpenShift = Shift.extend({
  /** Rises whenever money that is counted by hand comes or goes. */
  revision: z.int(),
  pendingPayments: z.int(),
});
export type OpenShift = z.output<typeof OpenShift>;

export const ClosedShift = Shift.extend({
  id: Id,
  closedAt: Instant,
  closedBy: Id,
  /** The count that stands. */
  count: ShiftCount,
  /** The counts that corrections replaced, oldest first. */
  earlierCounts: z.array(ShiftCount),
});
export type ClosedShift = z.output<typeof ClosedShift>;

export const netOf = ({ received, refunded }: MethodTakings): Fen => received - refunded;

export const netTakings = (takings: readonly MethodTakings[]): Fen =>
  sum(takings.filter(({ method }) => isMoney(method)).map(netOf));

export const handedOver = ({ cash, leftInDrawer }: DrawerCount): Fen => cash - leftInDrawer;

export function drawerOf({ entries, carriedOver }: Shift) {
  const amounts = (wanted: DrawerEntry['kind']) =>
    entries.filter(({ kind }) => kind === wanted).map(({ amount }) => amount);
  const statedFloat = amounts('float').at(-1);
  return {
    float: statedFloat ?? carriedOver,
    isFloatStated: statedFloat !== undefined,
    cashIn: sum(amounts('cash_in')),
    cashOut: sum(amounts('cash_out')),
  };
}

/** What a count of one method should find. Undefined for someone who counts blind. */
export function expectedOf(shift: Shift, method: InHandMethod): Fen | undefined {
  if (!shift.takings) return undefined;
  const taken = sum(shift.takings.filter((row) => row.method === method).map(netOf));
  if (method !== 'cash') return taken;
  const { float, cashIn, cashOut } = drawerOf(shift);
  return float + taken + cashIn - cashOut;
}

/** Expected against counted, for each method that was used or counted. A positive difference is over. */
export function comparisonsOf(shift: ClosedShift) {
  return InHandMethod.options.flatMap((method) => {
    const counted = shift.count[method];
    const expected = expectedOf(shift, method);
    if (counted === null && !expected) return [];
    const difference = counted === null || expected === undefined ? undefined : counted - expected;
    const late = shift.takings?.find((row) => row.method === method)?.late ?? 0;
    return [{ method, expected, counted, difference, late }];
  });
}
