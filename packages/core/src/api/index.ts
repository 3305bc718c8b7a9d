import { deviceRoutes } from '../accounts/devices';
import { sessionRoutes } from '../accounts/sessions';
import { staffRoutes } from '../accounts/staff';
import { approvalRoutes } from '../approvals/api';
import { catalogRoutes } from '../catalog/api';
import { customerRoutes } from '../customers/api';
import { couponRoutes } from '../coupons/api';
import { mallRoutes } from '../mall/api';
import { messageRoutes } from '../messages/api';
import { reportRoutes } from '../reports/api';
import { commissionRoutes } from '../commission/api';
import { taskRoutes } from '../tasks/api';
import { auditRoutes } from '../audit/api';
import { dealRoutes } from '../deals/api';
import { balanceRoutes } from '../balances/api';
import { robotRoutes } from '../approvals/robots';
import { paymentRoutes } from '../payments/api';
import { printingRoutes } from '../printing/api';
import { returnRoutes } from '../returns/api';
import { salesRoutes } from '../sales/api';
import { stockRoutes } from '../stock/api';
import { syncRoutes } from '../sync/api';
import { invoiceRoutes } from '../invoices/api';
import { shiftRoutes } from '../shifts/api';
import { reconciliationRoutes } from '../reconciliation/api';
import { purchasingRoutes } from '../purchasing/api';
import { transferRoutes } from '../transfers/api';
import { adjustmentRoutes } from '../adjustments/api';
import { stocktakeRoutes } from '../stocktakes/api';
import { importRoutes } from '../imports/api';
import { subsidyRoutes } from '../subsidies/api';
import { depositRoutes } from '../deposits/api';
import { tradeInRoutes } from '../trade-ins/api';
import { wholesaleRoutes } from '../wholesale/api';
import { carrierRoutes } from '../carriers/api';
import { priceProtectionRoutes } from '../price-protection/api';
import { backupRoutes } from '../backups/api';

/** The route table. The server, its OpenAPI document and every client are built from it. */
export const api = {
  ...sessionRoutes,
  ...staffRoutes,
  ...deviceRoutes,
  ...catalogRoutes,
  ...stockRoutes,
  ...approvalRoutes,
  ...paymentRoutes,
  ...salesRoutes,
  ...returnRoutes,
  ...printingRoutes,
  ...invoiceRoutes,
  ...shiftRoutes,
  ...reconciliationRoutes,
  ...purchasingRoutes,
  ...transferRoutes,
  ...adjustmentRoutes,
  ...stocktakeRoutes,
  ...importRoutes,
  ...customerRoutes,
  ...couponRoutes,
  ...messageRoutes,
  ...mallRoutes,
  ...reportRoutes,
  ...commissionRoutes,
  ...taskRoutes,
  ...auditRoutes,
  ...robotRoutes,
  ...dealRoutes,
  ...balanceRoutes,
  ...subsidyRoutes,
  ...depositRoutes,
  ...tradeInRoutes,
  ...wholesaleRoutes,
  ...carrierRoutes,
  ...priceProtectionRoutes,
  ...backupRoutes,
  ...syncRoutes,
};

export type Api = typeof api;

export * from './fields';
export * from './problems';
export * from './route';
export * from './visibility';
