import { sessionRoutes } from '../accounts/sessions';
import { staffRoutes } from '../accounts/staff';
import { approvalRoutes } from '../approvals/api';
import { catalogRoutes } from '../catalog/api';
import { paymentRoutes } from '../payments/api';
import { printingRoutes } from '../printing/api';
import { returnRoutes } from '../returns/api';
import { salesRoutes } from '../sales/api';
import { stockRoutes } from '../stock/api';
import { syncRoutes } from '../sync/api';

/** The route table. The server, its OpenAPI document and every client are built from it. */
export const api = {
  ...sessionRoutes,
  ...staffRoutes,
  ...catalogRoutes,
  ...stockRoutes,
  ...approvalRoutes,
  ...paymentRoutes,
  ...salesRoutes,
  ...returnRoutes,
  ...printingRoutes,
  ...syncRoutes,
};

export type Api = typeof api;

export * from './fields';
export * from './problems';
export * from './route';
export * from './visibility';
