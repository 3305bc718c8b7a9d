import * as z from 'zod';

/** Records that devices hold a copy of, in the order in which a new device loads them. */
export const COLLECTION_NAMES = [
  'stores',
  'colleagues',
  'products',
  'units',
  'stock',
  'printTemplates',
  'printers',
  'tasks',
  'customers',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** What the feed can report as changed. For the rest of these, a screen asks the server again. */
export const Topic = z.enum([
  ...COLLECTION_NAMES,
  'roles',
  'sessions',
  'orders',
  'approvals',
  'flags',
  'refunds',
  'paymentAccounts',
  'prints',
  'devices',
  'invoices',
  'invoiceSettings',
  'shifts',
  'bills',
  'suppliers',
  'receipts',
  'transfers',
  'adjustments',
  'stocktakes',
  'imports',
  'tags',
  'pointsRule',
  'coupons',
  'messages',
  'quickReplies',
  'mall',
  'taskComments',
  'targets',
  'commission',
  'robots',
  'deals',
  'balances',
  'subsidies',
  'deposits',
  'tradeIns',
  'tradeCustomers',
  'carriers',
  'priceProtection',
  'backups',
]);
export type Topic = z.output<typeof Topic>;
