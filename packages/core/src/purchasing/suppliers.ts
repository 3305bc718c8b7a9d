import * as z from 'zod';
import { Amount, Id, Instant, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { WithReason } from './receipts';

export const SupplierFields = z.object({
  name: requiredText(60),
  contact: text(40).optional(),
  phone: text(40).optional(),
  note: text(200).optional(),
  active: z.boolean().optional(),
});

export const Supplier = SupplierFields.required().extend({
  id: Id,
  /** What the company owes. Below zero, it has paid in advance. */
  payable: restricted('cost.view', z.int()),
});
export type Supplier = z.output<typeof Supplier>;

export const SupplierPayMethod = z.enum(['transfer', 'wechat', 'alipay', 'cash']);
export type SupplierPayMethod = z.output<typeof SupplierPayMethod>;

/** What is entered by hand: money paid, money paid back, a debt from before, and a rebate. */
export const SettlementKind = z.enum(['payment', 'repayment', 'opening', 'rebate']);
export type SettlementKind = z.output<typeof SettlementKind>;

/** Whether each adds to the debt or takes from it. */
export const SETTLEMENTS = {
  payment: { sign: -1, movesMoney: true },
  repayment: { sign: 1, movesMoney: true },
  opening: { sign: 1, movesMoney: false },
  rebate: { sign: -1, movesMoney: false },
} satisfies Record<SettlementKind, unknown>;

export const isSettlement = ({ kind }: { kind: string }): boolean => kind in SETTLEMENTS;

export const SettlementFields = z.object({
  kind: SettlementKind.default('payment'),
  amount: Amount.min(1),
  method: SupplierPayMethod.optional(),
  note: text(200).optional(),
});

export const StatementEntry = z.object({
  id: Id,
  kind: z.enum([
    ...SettlementKind.options,
    'purchase',
    'return',
    'correction',
    'price_protection',
    'reversal',
  ]),
  /** What it added to the debt, or took off it. */
  amount: z.int(),
  receiptId: Id.nullable(),
  receiptNumber: z.string().nullable(),
  method: SupplierPayMethod.nullable(),
  note: z.string(),
  reversed: z.boolean(),
  recordedBy: Id,
  happenedAt: Instant,
});
export type StatementEntry = z.output<typeof StatementEntry>;

export const supplierRoutes = {
  listSuppliers: route({
    method: 'GET',
    path: '/api/suppliers',
    summary: 'List or search suppliers, for those who receive goods or pay for them',
    access: 'signed-in',
    scope: 'company',
    input: PageQuery.extend({
      q: text(60).optional(),
      only: z.enum(['active', 'unsettled']).optional(),
    }),
    reply: pageOf(Supplier),
    topics: ['suppliers'],
  }),
  getSupplier: route({
    method: 'GET',
    path: '/api/suppliers/{supplierId}',
    summary: 'Read a supplier, for those who receive goods or pay for them',
    access: 'signed-in',
    scope: 'company',
    reply: Supplier,
    topics: ['suppliers'],
  }),
  createSupplier: route({
    method: 'POST',
    path: '/api/suppliers',
    summary: 'Add a supplier',
    access: 'purchasing.manage',
    scope: 'company',
    input: SupplierFields.extend({ id: Id.optional() }),
    reply: Supplier,
  }),
  updateSupplier: route({
    method: 'PATCH',
    path: '/api/suppliers/{supplierId}',
    summary: 'Change a supplier; fields left out stay as they are',
    access: 'purchasing.manage',
    scope: 'company',
    input: SupplierFields.partial(),
    reply: Supplier,
  }),
  getStatement: route({
    method: 'GET',
    path: '/api/suppliers/{supplierId}/entries',
    summary: 'All that changed what a supplier is owed, newest first',
    access: 'cost.view',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(StatementEntry),
    topics: ['suppliers'],
  }),
  settleWithSupplier: route({
    method: 'POST',
    path: '/api/suppliers/{supplierId}/entries',
    summary: 'Record a payment, a repayment, a rebate or a debt from before',
    access: 'purchasing.pay',
    scope: 'company',
    input: SettlementFields.extend({ id: Id.optional() }),
    reply: Supplier,
  }),
  reverseSettlement: route({
    method: 'POST',
    path: '/api/suppliers/{supplierId}/entries/{entryId}/reversal',
    summary: 'Undo an entry that was recorded by hand',
    access: 'purchasing.pay',
    scope: 'company',
    input: WithReason,
    reply: Supplier,
  }),
};
