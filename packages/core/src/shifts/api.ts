import * as z from 'zod';
import { Amount, Id, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { ClosedShift, DrawerCount, handedOver, OpenShift } from './shift';

const Reason = requiredText(100);

export const FloatFields = z.object({ amount: Amount });

export const CashMoveFields = z.object({
  kind: z.enum(['cash_in', 'cash_out']),
  amount: Amount.min(1),
  reason: Reason,
});

const CountFields = DrawerCount.extend({ outside: DrawerCount.shape.outside.default(null) }).refine(
  (count) => handedOver(count) >= 0,
  { path: ['leftInDrawer'], error: 'More is left in the drawer than was counted' },
);
export const ClosingFields = CountFields.safeExtend({ note: text(100).default('') });
export const RecountFields = CountFields.safeExtend({ note: Reason });

/** Names the shift that the caller saw, so that a request never lands on the one after it. */
const SeenShift = { storeId: Id, number: z.int().min(1) };

const TOPICS = ['shifts', 'orders', 'refunds'] as const;

export const shiftRoutes = {
  getOpenShift: route({
    method: 'GET',
    path: '/api/open-shift',
    summary: "Read a store's running shift; there always is one",
    access: 'sales.sell',
    scope: 'named-store',
    input: z.object({ storeId: Id }),
    reply: OpenShift,
    topics: TOPICS,
  }),
  setShiftFloat: route({
    method: 'POST',
    path: '/api/open-shift/float',
    summary: 'State the cash that the shift began with; a second time needs sales.correct',
    access: 'sales.sell',
    scope: 'named-store',
    input: FloatFields.extend({ ...SeenShift, id: Id.optional() }),
    reply: OpenShift,
  }),
  moveCash: route({
    method: 'POST',
    path: '/api/open-shift/cash-moves',
    summary: 'Record cash put into or taken out of the drawer',
    access: 'sales.sell',
    scope: 'named-store',
    input: CashMoveFields.extend({ storeId: Id, id: Id.optional() }),
    reply: OpenShift,
  }),
  closeShift: route({
    method: 'POST',
    path: '/api/shifts',
    summary: 'Close the running shift with a count, which begins the next',
    access: 'sales.sell',
    scope: 'named-store',
    input: ClosingFields.safeExtend({
      ...SeenShift,
      id: Id.optional(),
      /** The shift's revision when counting began. The closing is refused if it has moved on. */
      revision: z.int().optional(),
    }),
    reply: ClosedShift,
  }),
  listShifts: route({
    method: 'GET',
    path: '/api/shifts',
    summary: "List a store's closed shifts, newest first; without sales.takings, only one's own",
    access: 'sales.sell',
    scope: 'named-store',
    input: PageQuery.extend({ storeId: Id }),
    reply: pageOf(ClosedShift),
    topics: TOPICS,
  }),
  getShift: route({
    method: 'GET',
    path: '/api/shifts/{shiftId}',
    summary: 'Read a closed shift as the books now have it',
    access: 'sales.sell',
    scope: 'own-stores',
    reply: ClosedShift,
    topics: TOPICS,
  }),
  correctShiftCount: route({
    method: 'POST',
    path: '/api/shifts/{shiftId}/counts',
    summary: "Correct a closed shift's count, with the reason in its note; the old count is kept",
    access: 'sales.correct',
    scope: 'own-stores',
    input: RecountFields.safeExtend({ id: Id.optional() }),
    reply: ClosedShift,
  }),
};
