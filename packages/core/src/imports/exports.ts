import * as z from 'zod';

/** The list routes that can be exported. The server's tests hold the reason for each other one. */
export const ExportedList = z.enum([
  'listOrders',
  'listRefunds',
  'listFlags',
  'listInvoices',
  'listShifts',
  'listBills',
  'listBillDifferences',
  'listProducts',
  'listUnusedProducts',
  'listPriceChanges',
  'listStock',
  'listUnits',
  'listMovements',
  'listStockReceipts',
  'listStockReceiptLines',
  'listSuppliers',
  'getStatement',
  'listTransfers',
  'listAdjustments',
  'listStocktakes',
  'listStocktakeLines',
  'listCounts',
  'listCustomers',
  'exportCustomers',
  'listPoints',
  'listCampaigns',
  'listCoupons',
  'listThreads',
  'listGrowth',
  'listApprovals',
  'listTasks',
  'listCommissionRules',
  'listEarners',
  'listCommissionLines',
  'listAudit',
  'listUsers',
  'listStores',
  'listDevices',
  'listImports',
]);
export type ExportedList = z.output<typeof ExportedList>;

/** In one sheet. */
export const MAX_EXPORT_ROWS = 500_000;
