import { receiptRoutes } from './receipts';
import { supplierRoutes } from './suppliers';

export const purchasingRoutes = { ...receiptRoutes, ...supplierRoutes };
