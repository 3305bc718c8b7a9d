import * as z from 'zod';
import { Amount, Day, Id, LIMITS, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { Approval } from '../approvals/api';
import { NewMoney, Payment } from '../payments/api';
import { LineRequest, Order } from '../sales/order';
import {
  AccountAdjustment,
  AccountEntry,
  AccountStatement,
  TradeAccount,
  TradeTerms,
} from './account';

export const wholesaleRoutes = {
  listTradeAccounts: route({
    method: 'GET',
    path: '/api/trade-accounts',
    summary: 'List or search trade customers, for those who sell to them, collect or set terms',
    access: 'signed-in',
    scope: 'company',
    input: PageQuery.extend({
      q: text(60).optional(),
      only: z.enum(['owing', 'overdue']).optional(),
    }),
    reply: pageOf(TradeAccount),
    topics: ['tradeCustomers', 'customers'],
  }),
  getTradeAccount: route({
    method: 'GET',
    path: '/api/trade-accounts/{customerId}',
    summary: "A trade customer's terms and debt, split by age",
    access: 'signed-in',
    scope: 'company',
    reply: TradeAccount.extend({
      byAge: z.array(z.int()),
      /** A payment whose outcome is still unknown. */
      pending: Payment.nullable(),
    }),
    topics: ['tradeCustomers', 'customers', 'payments'],
  }),
  saveTradeTerms: route({
    method: 'PUT',
    path: '/api/trade-accounts/{customerId}',
    summary: 'Make a customer a trade customer, or change their terms for sales to come',
    access: 'deals.configure',
    scope: 'company',
    input: TradeTerms,
    reply: TradeAccount,
  }),
  listAccountEntries: route({
    method: 'GET',
    path: '/api/trade-accounts/{customerId}/entries',
    summary: 'All that changed what a trade customer owes, newest first',
    access: 'signed-in',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(AccountEntry),
    topics: ['tradeCustomers'],
  }),
  getAccountStatement: route({
    method: 'GET',
    path: '/api/trade-accounts/{customerId}/statement',
    summary: "A trade customer's entries on some days, after the debt brought forward",
    access: 'signed-in',
    scope: 'company',
    input: z.object({ from: Day, to: Day }),
    reply: AccountStatement,
    topics: ['tradeCustomers'],
  }),
  payOnAccount: route({
    method: 'POST',
    path: '/api/trade-accounts/{customerId}/payments',
    summary: "Take money toward a trade customer's debt, or in advance",
    access: 'wholesale.sell',
    scope: 'named-store',
    input: NewMoney.extend({ storeId: Id }),
    reply: Payment,
  }),
  adjustAccount: route({
    method: 'POST',
    path: '/api/trade-accounts/{customerId}/entries',
    summary: 'Record a debt from before, forgive a debt, or pay back an advance',
    access: 'balances.manage',
    scope: 'named-store',
    input: AccountAdjustment.extend({ id: Id.optional(), storeId: Id }),
    reply: TradeAccount,
  }),
  reverseAccountEntry: route({
    method: 'POST',
    path: '/api/trade-accounts/{customerId}/entries/{entryId}/reversal',
    summary: 'Undo an entry that was recorded by hand, and the money recorded with it',
    access: 'balances.manage',
    scope: 'company',
    input: z.object({ reason: requiredText(200) }),
    reply: TradeAccount,
  }),
  createWholesaleOrder: route({
    method: 'POST',
    path: '/api/wholesale-orders',
    summary: 'Open an order at wholesale prices and hold its goods; a payment on account ships it',
    access: 'wholesale.sell',
    scope: 'named-store',
    input: z.object({
      id: Id.optional(),
      storeId: Id,
      customerId: Id,
      lines: z
        .array(LineRequest.pick({ productId: true, qty: true, imei: true, unitPrice: true }))
        .min(1)
        .max(LIMITS.lines),
      note: text(200).optional(),
    }),
    reply: Order,
  }),
  getOrderCredit: route({
    method: 'GET',
    path: '/api/orders/{orderId}/credit',
    summary: "The account that an order can go on, its request, and when the order's money is due",
    access: 'wholesale.sell',
    scope: 'own-stores',
    reply: z.object({
      account: TradeAccount.nullable(),
      approval: Approval.nullable(),
      dueOn: Day.nullable(),
    }),
    topics: ['tradeCustomers', 'approvals', 'orders'],
  }),
  requestCredit: route({
    method: 'POST',
    path: '/api/orders/{orderId}/credit',
    summary: "Ask to put part or all of an order on account beyond the customer's limit",
    access: 'wholesale.sell',
    scope: 'own-stores',
    input: z.object({ amount: Amount.min(1) }),
    reply: Approval,
  }),
};
